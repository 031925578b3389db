import { calendarDate } from '@alento/domain/schemas/fields.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import DiscardGuard from '../components/forms/DiscardGuard.jsx';
import SubmitButton from '../components/forms/SubmitButton.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Card, Skeleton } from '../components/ui/index.js';
import CheckInFields from '../components/wellbeing/CheckInFields.jsx';
import DeleteRecord from '../components/wellbeing/DeleteRecord.jsx';
import PrivateNote from '../components/wellbeing/PrivateNote.jsx';
import WrongAddress from '../components/wellbeing/WrongAddress.jsx';
import { useCheckInForm } from '../hooks/wellbeing/useCheckInForm.js';
import { capitalize, useFormat, useToday } from '../hooks/useFormat.js';
import { useMood } from '../hooks/wellbeing/useMood.js';
import { useGoBack } from '../hooks/useRoutes.js';

const Editor = ({ mood, date, ...header }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isToday = date === useToday();
  const entry = mood.entryOn(date);
  const form = useCheckInForm({
    entry,
    save: checkIn => mood.save(date, checkIn),
    onSaved: goBack,
  });
  const deletion = useMutation({ mutationFn: () => mood.remove(date) });
  const deleting = deletion.isPending || deletion.isSuccess;

  const bin = (
    <DeleteRecord
      label={t('wellbeing.mood.delete')}
      question={t('wellbeing.mood.deleteQuestion')}
      mutation={deletion}
      onDeleted={goBack}
    />
  );
  const save = (
    <SubmitButton
      form={form}
      label={t('wellbeing.mood.save')}
      disabled={form.values.score === null}
    />
  );

  return (
    <Screen {...header} actions={(entry || deleting) && bin} footer={save}>
      <Card gap="lg">
        <CheckInFields
          form={form}
          question={t(isToday ? 'wellbeing.mood.askToday' : 'wellbeing.mood.askThatDay')}
        />
      </Card>
      <PrivateNote />
      {!deleting && <DiscardGuard form={form} />}
    </Screen>
  );
};

const CheckIn = ({ route }) => {
  const format = useFormat();
  const mood = useMood();
  const { data: date } = calendarDate.safeParse(route.params.date);
  if (!date) return <WrongAddress />;

  const header = { title: capitalize(format.date(date)), width: 'form' };
  return mood.ready ? (
    <Editor key={date} mood={mood} date={date} {...header} />
  ) : (
    <Screen {...header}>
      <Skeleton rows={1} height={160} />
    </Screen>
  );
};

export default CheckIn;
