import { isUpcoming } from '@alento/domain/policy.js';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/services/appointments.js';
import ChangePolicy from '../components/booking/ChangePolicy.jsx';
import Columns from '../components/layout/Columns.jsx';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import KeepThisTime from '../components/series/KeepThisTime.jsx';
import AbsenceButton from '../components/sessions/AbsenceButton.jsx';
import BookAgain from '../components/sessions/BookAgain.jsx';
import Preparation from '../components/sessions/Preparation.jsx';
import SessionActions from '../components/sessions/SessionActions.jsx';
import SessionRecord from '../components/sessions/SessionRecord.jsx';
import { useByClock } from '../hooks/useNow.js';
import { useUser } from '../store/account.js';

const NextSteps = ({ session }) => {
  const isClient = useUser().role === 'client';
  const upcoming = useByClock(now => isUpcoming(session, now));
  if (!upcoming) return isClient && <BookAgain session={session} />;
  return (
    <>
      <SessionActions session={session} />
      {isClient && <ChangePolicy session={session} />}
      {isClient && <AbsenceButton session={session} />}
      <Preparation session={session} />
      {isClient && <KeepThisTime session={session} />}
    </>
  );
};

const SessionDetails = ({ route }) => {
  const { t } = useTranslation();
  return (
    <Screen width="wide" title={t('booking.details.title')}>
      <Loaded query={useSession(route.params.id)}>
        {session => (
          <Columns
            first={<SessionRecord session={session} />}
            second={<NextSteps session={session} />}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default SessionDetails;
