import {
  addressChangeSchema,
  CODE_MINUTES,
  codeSchema,
} from '@alento/domain/schemas/credentials.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangeAddress,
  useRequestAddressChange,
  useSecurity,
} from '../../api/services/security.js';
import CodeField from '../../components/accounts/CodeField.jsx';
import EmailField from '../../components/accounts/EmailField.jsx';
import ProofFields, { emptyProof } from '../../components/accounts/ProofFields.jsx';
import SubmitButton from '../../components/forms/SubmitButton.jsx';
import Intro from '../../components/layout/Intro.jsx';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Button, Card, Fact } from '../../components/ui/index.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useRoutes.js';
import { useUser } from '../../store/account.js';
import { showToast } from '../../store/toast.js';

const AddressStep = ({ security, onCodeSent }) => {
  const { t } = useTranslation();
  const user = useUser();
  const requestChange = useRequestAddressChange();
  const form = useForm({
    schema: addressChangeSchema,
    initialValues: { ...emptyProof(security), email: '' },
    onSubmit: change => requestChange.mutateAsync(change).then(() => onCodeSent(change.email)),
  });
  return (
    <>
      <Card gap="lg">
        <Fact icon="mail-outline" label={t('accounts.address.current')} value={user.email} />
        <EmailField
          {...form.field('email')}
          label={t('accounts.address.next')}
          hint={t('accounts.address.nextHint')}
        />
        <ProofFields form={form} />
      </Card>
      <SubmitButton form={form} label={t('common.continue')} />
    </>
  );
};

const CodeStep = ({ email, onStartOver }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const changeAddress = useChangeAddress();
  const form = useForm({
    schema: codeSchema,
    initialValues: { code: '' },
    onSubmit: async ({ code }) => {
      await changeAddress.mutateAsync({ email, code });
      showToast(t('accounts.address.saved'));
      goBack();
    },
  });
  return (
    <>
      <Intro
        icon="mail-unread-outline"
        title={t('accounts.code.heading')}
        message={t('accounts.code.sentTo', { email })}
      />
      <Card gap="lg">
        <CodeField
          {...form.field('code')}
          autoFocus
          label={t('accounts.fields.code')}
          hint={t('accounts.code.lifetime', { minutes: CODE_MINUTES })}
          onFilled={form.submitForm}
        />
        <SubmitButton form={form} label={t('accounts.address.save')} />
      </Card>
      <Button small variant="plain" label={t('accounts.address.startOver')} onPress={onStartOver} />
    </>
  );
};

const ChangeEmail = () => {
  const { t } = useTranslation();
  const query = useSecurity();
  const [newAddress, setNewAddress] = useState(null);
  return (
    <Screen width="form" title={t('accounts.rows.ChangeEmail')}>
      {newAddress ? (
        <CodeStep email={newAddress} onStartOver={() => setNewAddress(null)} />
      ) : (
        <Loaded query={query}>
          {security => <AddressStep security={security} onCodeSent={setNewAddress} />}
        </Loaded>
      )}
    </Screen>
  );
};

export default ChangeEmail;
