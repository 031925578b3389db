import { localDate } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { capitalize, useFormat, useToday } from '../../hooks/useFormat.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { Placeholder, Section, Tag } from '../ui/index.js';
import AgendaEntry from './AgendaEntry.jsx';
import WeekBoard from './WeekBoard.jsx';

/** The sessions of each date that has any. A moved session shows only at its new time. */
const AgendaDays = ({ dates, sessions }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const wide = useWideWindow();
  const days = dates.map(date => ({
    date,
    sessions: sessions.filter(
      session => !session.rescheduledToId && localDate(session.startsAt, format.timeZone) === date,
    ),
  }));
  const busyDays = days.filter(day => day.sessions.length > 0);

  if (busyDays.length === 0) {
    return (
      <Placeholder
        icon="cafe-outline"
        title={t('practice.agenda.empty')}
        hint={t('practice.agenda.emptyHint')}
      />
    );
  }
  return (
    <>
      {wide && days.length > 1 && <WeekBoard days={days} />}
      {busyDays.map(day => (
        <Section
          key={day.date}
          title={capitalize(format.date(day.date))}
          action={day.date === today && <Tag tone="info" label={t('practice.agenda.today')} />}
        >
          {day.sessions.map(session => (
            <AgendaEntry key={session.id} session={session} />
          ))}
        </Section>
      ))}
    </>
  );
};

export default AgendaDays;
