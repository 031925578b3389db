import {
  cancellationSchema,
  explainedCancellationSchema,
  MAX_NOTE_LENGTH,
} from '@alento/domain/schemas/appointments.js';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm.js';
import { useUser } from '../../store/account.js';
import SubmitButton from '../forms/SubmitButton.jsx';
import TextField from '../forms/TextField.jsx';
import { Button, Sheet } from '../ui/index.js';

/** Asks for the reason, which a psychologist must give, and hands it to `onCancel`. */
const CancelSheet = ({ title, confirmLabel, keepLabel, onCancel, onClose, children }) => {
  const { t } = useTranslation();
  const { role } = useUser();
  const form = useForm({
    schema: role === 'client' ? cancellationSchema : explainedCancellationSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => onCancel(reason).then(onClose),
  });
  const footer = (
    <>
      <SubmitButton form={form} variant="destructive" label={confirmLabel} />
      <Button variant="plain" label={keepLabel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <TextField
        multiline
        label={t('booking.cancel.reason')}
        hint={t(`booking.cancel.reasonHint.${role}`)}
        limit={MAX_NOTE_LENGTH}
        {...form.field('reason')}
      />
    </Sheet>
  );
};

export default CancelSheet;
