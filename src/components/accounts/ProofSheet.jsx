import { proofSchema } from '@alento/domain/schemas/credentials.js';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm.js';
import SubmitButton from '../forms/SubmitButton.jsx';
import { Sheet, Text } from '../ui/index.js';
import ProofFields, { emptyProof } from './ProofFields.jsx';

/** Asks who is there, hands the proof to `action`, and closes when that succeeds. */
const ProofSheet = ({ security, message, label, action, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({
    schema: proofSchema,
    initialValues: emptyProof(security),
    onSubmit: proof => action(proof).then(onClose),
  });
  return (
    <Sheet
      title={t('accounts.proof.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={label} />}
    >
      <Text color="secondary">{message}</Text>
      <ProofFields form={form} />
    </Sheet>
  );
};

export default ProofSheet;
