import { checkInSchema } from '@alento/domain/schemas/mood.js';
import { showToast } from '../../store/toast.js';
import { useForm } from '../useForm.js';
import { useSavedMessage } from './useMood.js';

/** The form for a check-in, filled in from `entry` if there is one. */
export const useCheckInForm = ({ entry, save, onSaved }) => {
  const savedMessage = useSavedMessage();
  return useForm({
    schema: checkInSchema,
    initialValues: {
      score: entry?.score ?? null,
      tags: entry?.tags ?? [],
      note: entry?.note ?? '',
    },
    onSubmit: async (checkIn, helpers) => {
      await save(checkIn);
      showToast(savedMessage);
      onSaved(helpers);
    },
  });
};
