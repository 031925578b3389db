import { clientMayChange } from '@alento/domain/policy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRescheduleSession, useSession } from '../api/services/appointments.js';
import ChangePolicy from '../components/booking/ChangePolicy.jsx';
import MoveSheet from '../components/booking/MoveSheet.jsx';
import TimePicker from '../components/booking/TimePicker.jsx';
import ActionFailure from '../components/layout/ActionFailure.jsx';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import DetailsLink from '../components/sessions/DetailsLink.jsx';
import SessionHeading from '../components/sessions/SessionHeading.jsx';
import SessionOutcome from '../components/sessions/SessionOutcome.jsx';
import { Card, Text } from '../components/ui/index.js';
import { useRetryKey } from '../hooks/sessions/useRetryKey.js';
import { useByClock } from '../hooks/useNow.js';
import { useOpenTab } from '../hooks/useRoutes.js';
import { showToast } from '../store/toast.js';

const Unmovable = ({ session }) => (
  <>
    <Card compact>
      <SessionHeading session={session} />
    </Card>
    {session.status === 'booked' ? (
      <ChangePolicy session={session} />
    ) : (
      <SessionOutcome session={session} />
    )}
    <DetailsLink id={session.id} variant="tinted" />
  </>
);

const Reschedule = ({ route: { params } }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const move = useRescheduleSession();
  const [slot, setSlot] = useState(null);
  const retryKey = useRetryKey(slot?.startsAt);
  const query = useSession(params.id);
  const locked = useByClock(now => Boolean(query.data) && !clientMayChange(query.data, now));
  const lostSlot = move.error?.code === 'slot_taken';

  const pick = picked => {
    move.reset();
    setSlot(picked);
  };

  const onSuccess = () => {
    showToast(t('booking.move.done'));
    openTab('Sessions', { when: 'upcoming' });
  };
  const confirm = () =>
    move.mutate({ id: params.id, startsAt: slot.startsAt, retryKey }, { onSuccess });

  return (
    <Screen width="form" title={t('booking.move.title')}>
      <Loaded query={query}>
        {session =>
          locked ? (
            <Unmovable session={session} />
          ) : (
            <>
              <Card tinted compact>
                <SessionHeading session={session} />
                <Text variant="small">{t('booking.move.keptUntilConfirmed')}</Text>
              </Card>
              {lostSlot && <ActionFailure error={move.error} />}
              <TimePicker psychologistId={session.psychologistId} onPick={pick} />
            </>
          )
        }
      </Loaded>
      {slot && !lostSlot && (
        <MoveSheet slot={slot} mutation={move} onConfirm={confirm} onClose={() => setSlot(null)} />
      )}
    </Screen>
  );
};

export default Reschedule;
