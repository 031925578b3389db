import { secondStepSchema } from '@alento/domain/schemas/credentials.js';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm.js';
import SubmitButton from '../forms/SubmitButton.jsx';
import { Sheet, Text } from '../ui/index.js';
import TwoStepCodeField from './TwoStepCodeField.jsx';

const SecondStepSheet = ({ onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ schema: secondStepSchema, initialValues: { twoStepCode: '' }, onSubmit });
  return (
    <Sheet
      title={t('accounts.signIn.secondStepTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <Text color="secondary">{t('accounts.signIn.secondStepMessage')}</Text>
      <TwoStepCodeField
        {...form.field('twoStepCode')}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
};

export default SecondStepSheet;
