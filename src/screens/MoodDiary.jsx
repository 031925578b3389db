import { PERIODS } from '@alento/domain/mood.js';
import { addDays, datesFromTo } from '@alento/domain/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../components/forms/OptionSheet.jsx';
import List from '../components/layout/List.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Button, Card, Icon, Placeholder } from '../components/ui/index.js';
import EntrySummary from '../components/wellbeing/EntrySummary.jsx';
import { capitalize, useFormat, useToday } from '../hooks/useFormat.js';
import { useMood } from '../hooks/wellbeing/useMood.js';

/** Every check-in as text, which is also the chart's equivalent for a screen reader. */
const MoodDiary = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const mood = useMood();
  const [choosingDay, setChoosingDay] = useState(false);

  const open = date => navigation.navigate('CheckIn', { date });
  const nameOf = date => {
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return capitalize(format.date(date, isThisYear ? 'long' : 'withYear'));
  };
  const skippedDays = () =>
    datesFromTo(addDays(today, 1 - Math.max(...PERIODS)), today)
      .filter(date => !mood.entryOn(date))
      .reverse()
      .map(date => ({ value: date, label: nameOf(date) }));

  const renderEntry = entry => (
    <Card compact onPress={() => open(entry.date)}>
      <EntrySummary
        entry={entry}
        overline={nameOf(entry.date)}
        end={<Icon name="chevron-forward" size={18} color="secondary" />}
      />
    </Card>
  );

  return (
    <Screen title={t('wellbeing.diary.title')} scroll={false}>
      <List
        query={mood.query}
        renderItem={renderEntry}
        header={
          <Button
            variant="outline"
            icon="add"
            label={t('wellbeing.diary.fillIn')}
            onPress={() => setChoosingDay(true)}
          />
        }
        empty={
          <Placeholder
            icon="happy-outline"
            title={t('wellbeing.diary.emptyTitle')}
            hint={t('wellbeing.diary.emptyHint')}
          />
        }
      />
      {choosingDay && (
        <OptionSheet
          title={t('wellbeing.diary.whichDay')}
          options={skippedDays()}
          onChange={open}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </Screen>
  );
};

export default MoodDiary;
