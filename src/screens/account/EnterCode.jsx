import { CODE_MINUTES, codeSignInSchema } from '@alento/domain/schemas/credentials.js';
import { useTranslation } from 'react-i18next';
import CodeField from '../../components/accounts/CodeField.jsx';
import EmailField from '../../components/accounts/EmailField.jsx';
import NewPasswordField from '../../components/accounts/NewPasswordField.jsx';
import SecondStepSheet from '../../components/accounts/SecondStepSheet.jsx';
import SendCodeButton from '../../components/accounts/SendCodeButton.jsx';
import SubmitButton from '../../components/forms/SubmitButton.jsx';
import Intro from '../../components/layout/Intro.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Card, Stack, Text } from '../../components/ui/index.js';
import { useSignInForm } from '../../hooks/accounts/useSignInForm.js';
import { useTypedAddress } from '../../store/typedAddress.js';

/** With the purpose 'sign-in' the code is enough; 'create' and 'reset' also set a password. */
const EnterCode = ({ route }) => {
  const { t } = useTranslation();
  // Empty after a reload, which a phone's browser often does while the mail app is open.
  const { email } = useTypedAddress();
  const setsPassword = route.params.purpose !== 'sign-in';
  const { form, secondStep } = useSignInForm('code', {
    schema: codeSignInSchema,
    initialValues: { email, code: '', ...(setsPassword && { password: '' }) },
  });

  return (
    <Screen width="form" title={t('accounts.code.title')}>
      <Intro
        icon="mail-unread-outline"
        title={t('accounts.code.heading')}
        message={
          email
            ? t('accounts.code.sentTo', { email: email.trim() })
            : t('accounts.code.addressAgain')
        }
      />
      <Card gap="lg">
        {email === '' && <EmailField {...form.field('email')} />}
        <CodeField
          {...form.field('code')}
          label={t('accounts.fields.code')}
          hint={t('accounts.code.lifetime', { minutes: CODE_MINUTES })}
          onFilled={setsPassword ? undefined : form.submitForm}
        />
        {setsPassword && (
          <NewPasswordField {...form.field('password')} onSubmitEditing={form.submitForm} />
        )}
        <SubmitButton form={form} label={t('common.continue')} />
      </Card>
      {form.values.email !== '' && (
        <Stack gap="sm" align="center">
          <Text variant="small" color="secondary" center>
            {t('accounts.code.nothingYet')}
          </Text>
          <SendCodeButton email={form.values.email} justSent={email !== ''} />
        </Stack>
      )}
      {secondStep && <SecondStepSheet {...secondStep} />}
    </Screen>
  );
};

export default EnterCode;
