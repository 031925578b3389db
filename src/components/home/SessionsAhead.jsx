import { isUpcoming } from '@alento/domain/policy.js';
import { useSessions } from '../../api/services/appointments.js';
import { useByClock } from '../../hooks/useNow.js';
import Loaded from '../layout/Loaded.jsx';
import BookAgain from '../sessions/BookAgain.jsx';
import NothingBooked from '../sessions/NothingBooked.jsx';
import { Card, Skeleton, Stack } from '../ui/index.js';
import NextSession from './NextSession.jsx';

const SessionsAhead = () => {
  const upcoming = useSessions('upcoming');
  const { data: past = [] } = useSessions('past');
  const sessions = upcoming.data ?? [];
  const next = sessions[useByClock(now => sessions.findIndex(session => isUpcoming(session, now)))];
  const latest = next ?? past.find(session => session.status === 'completed') ?? past[0];
  const bookAgain = latest && <BookAgain session={latest} />;

  return (
    <Loaded query={upcoming} skeleton={<Skeleton rows={1} height={280} />}>
      {() =>
        next ? (
          <Stack>
            <NextSession session={next} />
            {bookAgain}
          </Stack>
        ) : (
          <Stack>
            {bookAgain}
            <Card>
              <NothingBooked />
            </Card>
          </Stack>
        )
      }
    </Loaded>
  );
};

export default SessionsAhead;
