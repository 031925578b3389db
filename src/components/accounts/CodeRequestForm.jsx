import { addressSchema } from '@alento/domain/schemas/credentials.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../../api/services/signIn.js';
import { useForm } from '../../hooks/useForm.js';
import { carried, useTypedAddress } from '../../store/typedAddress.js';
import SubmitButton from '../forms/SubmitButton.jsx';
import EmailField from './EmailField.jsx';

/** Mails a code and opens EnterCode for the `purpose`. */
const CodeRequestForm = ({ purpose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const form = useForm({
    schema: addressSchema,
    initialValues: useTypedAddress(),
    onSubmit: async ({ email }) => {
      await requestCode.mutateAsync(email);
      navigation.navigate('EnterCode', { purpose });
    },
  });
  return (
    <>
      <EmailField
        {...carried(form.field('email'))}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('accounts.code.send')} />
    </>
  );
};

export default CodeRequestForm;
