import { passwordSignInSchema } from '@alento/domain/schemas/credentials.js';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInForm } from '../../hooks/accounts/useSignInForm.js';
import { carried, useTypedAddress } from '../../store/typedAddress.js';
import SubmitButton from '../forms/SubmitButton.jsx';
import TextField from '../forms/TextField.jsx';
import { Button } from '../ui/index.js';
import EmailField from './EmailField.jsx';
import SecondStepSheet from './SecondStepSheet.jsx';

const PasswordForm = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passwordInput = useRef(null);
  const { form, secondStep } = useSignInForm('login', {
    schema: passwordSignInSchema,
    initialValues: { email: useTypedAddress().email, password: '' },
  });
  return (
    <>
      <EmailField
        {...carried(form.field('email'))}
        autoComplete="username"
        enterKeyHint="next"
        blurOnSubmit={false}

        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <TextField
        {...form.field('password')}
        ref={passwordInput}
        secret
        label={t('accounts.fields.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('accounts.signIn.title')} />
      <Button
        small
        variant="plain"
        label={t('accounts.forgot.link')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
      {secondStep && <SecondStepSheet {...secondStep} />}
    </>
  );
};

export default PasswordForm;
