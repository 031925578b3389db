import { PERIODS } from '@alento/domain/mood.js';
import { addDays } from '@alento/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useFormat.js';
import Loaded from '../layout/Loaded.jsx';
import { Button, Section, Segments, Skeleton } from '../ui/index.js';
import FrequentEmotions from './FrequentEmotions.jsx';
import MoodTrend from './MoodTrend.jsx';

const Period = ({ days, allEntries }) => {
  const today = useToday();
  // After a flight west, the newest entry can be dated tomorrow.
  const last = allEntries[0]?.date > today ? allEntries[0].date : today;
  const first = addDays(last, 1 - days);
  const entries = allEntries.filter(({ date }) => date >= first);
  return (
    <>
      <MoodTrend first={first} last={last} entries={entries} />
      <FrequentEmotions entries={entries} />
    </>
  );
};

const MoodProgress = ({ mood }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [days, setDays] = useState(PERIODS[0]);
  const seeList = (
    <Button
      small
      variant="plain"
      label={t('wellbeing.diary.title')}
      onPress={() => navigation.navigate('MoodDiary')}
    />
  );
  return (
    <Section title={t('wellbeing.progress.title')} action={seeList}>
      <Segments
        label={t('wellbeing.progress.period')}
        options={PERIODS.map(count => ({
          value: count,
          label: t('wellbeing.progress.days', { count }),
        }))}
        value={days}
        onChange={setDays}
      />
      <Loaded query={mood.query} skeleton={<Skeleton rows={1} height={400} />}>
        {entries => <Period days={days} allEntries={entries} />}
      </Loaded>
    </Section>
  );
};

export default MoodProgress;
