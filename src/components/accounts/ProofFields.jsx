import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/account.js';
import TextField from '../forms/TextField.jsx';
import { Button, Stack } from '../ui/index.js';
import CodeField from './CodeField.jsx';
import SendCodeButton from './SendCodeButton.jsx';
import TwoStepCodeField from './TwoStepCodeField.jsx';

/** The form values that this account must fill in to show who is asking. */
export const emptyProof = ({ hasPassword, twoStepOn }) => ({
  ...(hasPassword ? { currentPassword: '' } : { mailedCode: '' }),
  ...(twoStepOn && { twoStepCode: '' }),
});

/** The fields for a form whose values began with `emptyProof`. */
const ProofFields = ({ form }) => {
  const { t } = useTranslation();
  const { email } = useUser();
  const { currentPassword, ...otherValues } = form.values;
  return (
    <>
      {currentPassword === undefined ? (
        <Stack>
          <CodeField
            {...form.field('mailedCode')}
            label={t('accounts.fields.mailedCode')}
            hint={t('accounts.proof.codeHint', { email })}
            onSubmitEditing={form.submitForm}
          />
          <SendCodeButton email={email} />
        </Stack>
      ) : (
        <Stack gap="xs">
          <TextField
            {...form.field('currentPassword')}
            secret
            label={t('accounts.fields.currentPassword')}
            autoComplete="current-password"
            onSubmitEditing={form.submitForm}
          />
          <Button
            small
            variant="plain"
            label={t('accounts.proof.useCode')}
            onPress={() => form.resetForm({ values: { ...otherValues, mailedCode: '' } })}
          />
        </Stack>
      )}
      {'twoStepCode' in form.values && (
        <TwoStepCodeField {...form.field('twoStepCode')} onSubmitEditing={form.submitForm} />
      )}
    </>
  );
};

export default ProofFields;
