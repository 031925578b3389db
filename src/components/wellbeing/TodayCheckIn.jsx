import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCheckInForm } from '../../hooks/wellbeing/useCheckInForm.js';
import { useToday } from '../../hooks/useFormat.js';
import SubmitButton from '../forms/SubmitButton.jsx';
import { Button, Card, Row, Section, Skeleton, Stack, Text } from '../ui/index.js';
import CheckInFields from './CheckInFields.jsx';
import MoodFace from './MoodFace.jsx';

const CheckedIn = ({ entry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row>
        <MoodFace score={entry.score} size={56} />
        <Stack gap="none" grow>
          <Text variant="small" color="secondary">
            {t('wellbeing.mood.todaysCheckIn')}
          </Text>
          <Text variant="subheading">{t(`wellbeing.scores.${entry.score}`)}</Text>
        </Stack>
        <Button
          small
          variant="tinted"
          label={t('common.edit')}
          aria-label={t('wellbeing.mood.editToday')}
          onPress={() => navigation.navigate('CheckIn', { date: entry.date })}
        />
      </Row>
    </Card>
  );
};

const TodayCheckIn = ({ mood }) => {
  const { t } = useTranslation();
  const today = useToday();
  const entry = mood.entryOn(today);
  const form = useCheckInForm({
    save: checkIn => mood.save(today, checkIn),
    onSaved: ({ resetForm }) => resetForm(),
  });

  // An entry that arrives from another device must not sweep away what is being typed.
  const card =
    entry && !form.dirty ? (
      <CheckedIn entry={entry} />
    ) : (
      <Card gap="lg">
        <CheckInFields form={form} question={t('wellbeing.mood.askToday')} />
        {form.dirty && <SubmitButton form={form} label={t('wellbeing.mood.save')} />}
      </Card>
    );

  return (
    <Section title={t('wellbeing.mood.title')} hint={t('wellbeing.mood.hint')}>
      {mood.ready ? card : <Skeleton rows={1} height={160} />}
    </Section>
  );
};

export default TodayCheckIn;
