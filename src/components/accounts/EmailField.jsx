import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField.jsx';

const EmailField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
