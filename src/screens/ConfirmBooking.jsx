import { bookingSchema, MAX_NOTE_LENGTH } from '@alento/domain/schemas/appointments.js';
import { useTranslation } from 'react-i18next';
import { useBookSession } from '../api/services/appointments.js';
import { usePsychologist } from '../api/services/psychologists.js';
import BookingSummary from '../components/booking/BookingSummary.jsx';
import TimePicker from '../components/booking/TimePicker.jsx';
import DiscardGuard from '../components/forms/DiscardGuard.jsx';
import SubmitButton from '../components/forms/SubmitButton.jsx';
import TextField from '../components/forms/TextField.jsx';
import ActionFailure from '../components/layout/ActionFailure.jsx';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Card } from '../components/ui/index.js';
import { useRetryKey } from '../hooks/sessions/useRetryKey.js';
import { useForm } from '../hooks/useForm.js';
import { useOpenTab } from '../hooks/useRoutes.js';
import { showToast } from '../store/toast.js';

const noteSchema = bookingSchema.pick({ clientNote: true });

const ConfirmBooking = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const psychologist = usePsychologist(params.id);
  const booking = useBookSession();
  const { data: startsAt } = bookingSchema.shape.startsAt.safeParse(params.startsAt);
  const retryKey = useRetryKey(startsAt);

  const form = useForm({
    schema: noteSchema,
    initialValues: { clientNote: '' },
    onSubmit: async ({ clientNote }) => {
      await booking.mutateAsync({ psychologistId: params.id, startsAt, clientNote, retryKey });
      showToast(t('booking.confirm.done'));
      openTab('Sessions', { when: 'upcoming' });
    },
  });

  // Another time is chosen right here, so that the note is kept.
  const needsTime = !startsAt || form.failure?.code === 'slot_taken';
  const pick = slot => {
    form.setStatus(undefined);
    navigation.setParams({ startsAt: slot.startsAt });
  };

  return (
    <Screen
      width="form"
      title={t('booking.confirm.title')}
      footer={
        psychologist.data &&
        !needsTime && <SubmitButton form={form} label={t('booking.confirm.title')} />
      }
    >
      {needsTime ? (
        <>
          <ActionFailure error={form.failure} />
          <TimePicker psychologistId={params.id} onPick={pick} />
        </>
      ) : (
        <Loaded query={psychologist}>
          {details => <BookingSummary psychologist={details} startsAt={startsAt} />}
        </Loaded>
      )}
      <Card>
        <TextField
          multiline
          label={t('booking.confirm.note')}
          hint={t('booking.confirm.noteHint')}
          limit={MAX_NOTE_LENGTH}
          {...form.field('clientNote')}
        />
      </Card>
      <DiscardGuard form={form} />
    </Screen>
  );
};

export default ConfirmBooking;
