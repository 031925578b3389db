import { useTranslation } from 'react-i18next';
import { useSessions } from '../api/services/appointments.js';
import List from '../components/layout/List.jsx';
import Screen from '../components/layout/Screen.jsx';
import PermissionInvite from '../components/notifications/PermissionInvite.jsx';
import SeriesList from '../components/series/SeriesList.jsx';
import NothingBooked from '../components/sessions/NothingBooked.jsx';
import SessionCard from '../components/sessions/SessionCard.jsx';
import { Placeholder, Segments, Skeleton } from '../components/ui/index.js';

const Sessions = ({ route, navigation }) => {
  const { t } = useTranslation();
  const when = route.params?.when === 'past' ? 'past' : 'upcoming';
  const upcoming = when === 'upcoming';
  const sessions = useSessions(when);
  const lists = [
    { value: 'upcoming', label: t('booking.sessions.upcoming') },
    { value: 'past', label: t('booking.sessions.past') },
  ];

  return (
    <Screen title={t('common.tabs.Sessions')} scroll={false}>
      <List
        query={sessions}
        header={
          <>
            <Segments
              label={t('common.tabs.Sessions')}
              options={lists}
              value={when}
              onChange={list => navigation.setParams({ when: list })}
            />
            {upcoming && sessions.data?.length > 0 && <PermissionInvite />}
          </>
        }
        renderItem={session => <SessionCard session={session} />}
        skeleton={<Skeleton height={180} />}
        empty={
          upcoming ? (
            <NothingBooked />
          ) : (
            <Placeholder
              icon="time-outline"
              title={t('booking.sessions.noPast')}
              hint={t('booking.sessions.noPastHint')}
            />
          )
        }
        after={upcoming && <SeriesList title={t('booking.series.title')} />}
      />
    </Screen>
  );
};

export default Sessions;
