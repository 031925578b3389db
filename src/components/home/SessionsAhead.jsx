import { isUpcoming } from '@alento/domain/policy.js';
import { useSessions } from '../../api/services/appointments.js';
import { useByClock } from '../../hooks/useNow.js';
import Loaded from '../layout/Loaded.jsx';
import BookAgain from '../sessions/BookAgain.jsx';
import NothingBooked from '../sessions/NothingBooked.jsx';
import { Skeleton, Stack } from '../ui/index.js';
import NextSession from './NextSession.jsx';

const SessionsAhead = () => {
  const upcoming = useSessions('upcoming');
  // Loaded here, so that the list is on the device before a connection is lost.
  useSessions('past');
  const sessions = upcoming.data ?? [];
  const next = sessions[useByClock(now => sessions.findIndex(session => isUpcoming(session, now)))];
  return (
    <Loaded query={upcoming} skeleton={<Skeleton rows={1} height={280} />}>
      {() =>
        next ? (
          <Stack>
            <NextSession session={next} />
            <BookAgain session={next} />
          </Stack>
        ) : (
          <NothingBooked />
        )
      }
    </Loaded>
  );
};

export default SessionsAhead;
