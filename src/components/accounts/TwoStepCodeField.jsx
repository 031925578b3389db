import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField.jsx';

/** Plain text, because it also takes a recovery code. */
const TwoStepCodeField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.fields.twoStepCode')}
      hint={t('accounts.fields.twoStepCodeHint')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
};

export default TwoStepCodeField;
