import { passwordChangeSchema } from '@alento/domain/schemas/credentials.js';
import { useTranslation } from 'react-i18next';
import { useChangePassword, useSecurity } from '../../api/services/security.js';
import NewPasswordField from '../../components/accounts/NewPasswordField.jsx';
import ProofFields, { emptyProof } from '../../components/accounts/ProofFields.jsx';
import SubmitButton from '../../components/forms/SubmitButton.jsx';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Callout, Card } from '../../components/ui/index.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useRoutes.js';
import { showToast } from '../../store/toast.js';

const PasswordChange = ({ security }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const changePassword = useChangePassword();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { ...emptyProof(security), password: '' },
    onSubmit: async change => {
      await changePassword.mutateAsync(change);
      showToast(t('accounts.password.saved'));
      goBack();
    },
  });
  return (
    <>
      <Card gap="lg">
        <ProofFields form={form} />
        <NewPasswordField {...form.field('password')} onSubmitEditing={form.submitForm} />
      </Card>
      <Callout message={t('accounts.password.signsOut')} />
      <SubmitButton form={form} label={t('accounts.password.save')} />
    </>
  );
};

const ChangePassword = () => {
  const { t } = useTranslation();
  return (
    <Screen width="form" title={t('accounts.rows.ChangePassword')}>
      <Loaded query={useSecurity()}>{security => <PasswordChange security={security} />}</Loaded>
    </Screen>
  );
};

export default ChangePassword;
