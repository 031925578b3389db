import { MIN_PASSWORD_LENGTH } from '@alento/domain/schemas/credentials.js';
import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField.jsx';

const NewPasswordField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      secret
      label={t('accounts.fields.newPassword')}
      hint={t('accounts.fields.newPasswordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
};

export default NewPasswordField;
