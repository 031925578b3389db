import { useTranslation } from 'react-i18next';
import { useSessions } from '../api/services/appointments.js';
import List from '../components/layout/List.jsx';
import Screen from '../components/layout/Screen.jsx';
import PermissionInvite from '../components/notifications/PermissionInvite.jsx';
import SeriesList from '../components/series/SeriesList.jsx';
import BookAgain from '../components/sessions/BookAgain.jsx';
import NothingBooked from '../components/sessions/NothingBooked.jsx';
import SessionCard from '../components/sessions/SessionCard.jsx';
import { Grid, Placeholder, Segments, Skeleton } from '../components/ui/index.js';
import { useWideWindow } from '../hooks/useWideWindow.js';

const Sessions = ({ route, navigation }) => {
  const { t } = useTranslation();
  const when = route.params?.when === 'past' ? 'past' : 'upcoming';
  const upcoming = when === 'upcoming';
  const sessions = useSessions(when);
  const columns = useWideWindow() ? 2 : 1;
  const last = upcoming && sessions.data?.at(-1);
  const lists = [
    { value: 'upcoming', label: t('booking.sessions.upcoming') },
    { value: 'past', label: t('booking.sessions.past') },
  ];

  return (
    <Screen title={t('common.tabs.Sessions')} width="wide" scroll={false}>
      <List
        width="wide"
        columns={columns}
        query={sessions}
        header={
          <>
            <Segments
              label={t('common.tabs.Sessions')}
              options={lists}
              value={when}
              onChange={list => navigation.setParams({ when: list })}
            />
            {last && <PermissionInvite />}
          </>
        }
        renderItem={session => <SessionCard session={session} />}
        skeleton={<Skeleton height={180} />}
        empty={
          upcoming ? (
            <Grid columns={columns} gap="md">
              <NothingBooked />
            </Grid>
          ) : (
            <Placeholder
              icon="time-outline"
              title={t('booking.sessions.noPast')}
              hint={t('booking.sessions.noPastHint')}
            />
          )
        }
        after={
          upcoming && (
            <>
              {last && (
                <Grid columns={columns} gap="md">
                  <BookAgain session={last} />
                </Grid>
              )}
              <SeriesList columns={columns} title={t('booking.series.title')} />
            </>
          )
        }
      />
    </Screen>
  );
};

export default Sessions;
