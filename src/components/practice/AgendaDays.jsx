import { localDate } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { capitalize, useFormat, useToday } from '../../hooks/useFormat.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { Grid, Placeholder, Section, Tag } from '../ui/index.js';
import AgendaEntry from './AgendaEntry.jsx';

/** The sessions of each date that has any. A moved session shows only at its new time. */
const AgendaDays = ({ dates, sessions }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const columns = useWideWindow() ? 2 : 1;
  const sessionsOn = date =>
    sessions.filter(
      session => !session.rescheduledToId && localDate(session.startsAt, format.timeZone) === date,
    );
  const busyDates = dates.filter(date => sessionsOn(date).length > 0);

  if (busyDates.length === 0) {
    return (
      <Placeholder
        icon="cafe-outline"
        title={t('practice.agenda.empty')}
        hint={t('practice.agenda.emptyHint')}
      />
    );
  }
  return busyDates.map(date => (
    <Section
      key={date}
      title={capitalize(format.date(date))}
      action={date === today && <Tag tone="info" label={t('practice.agenda.today')} />}
    >
      <Grid columns={columns} gap="md">
        {sessionsOn(date).map(session => (
          <AgendaEntry key={session.id} session={session} />
        ))}
      </Grid>
    </Section>
  ));
};

export default AgendaDays;
