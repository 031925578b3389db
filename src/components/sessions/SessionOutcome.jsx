import { useTranslation } from 'react-i18next';
import { useOtherPerson } from '../../hooks/sessions/useOtherPerson.js';
import { useUser } from '../../store/account.js';
import { Callout } from '../ui/index.js';

/** What became of the session, and by which role's doing. */
const outcomeOf = session => {
  const { status, rescheduledToId, clientJoinedAt, psychologistJoinedAt } = session;
  if (rescheduledToId) return { event: 'moved', by: 'client' };
  if (status.startsWith('cancelled_'))
    return { event: 'cancelled', by: status.replace('cancelled_', '') };
  if (status !== 'completed' && session.absenceAnnouncedAt && !clientJoinedAt)
    return { event: 'announced', by: 'client' };
  if (status !== 'no_show') return null;
  if (!clientJoinedAt && !psychologistJoinedAt) return { event: 'absent', by: null };
  return { event: 'absent', by: clientJoinedAt ? 'psychologist' : 'client' };
};

const SessionOutcome = ({ session }) => {
  const { t } = useTranslation();
  const { role } = useUser();
  const { name } = useOtherPerson(session);
  const outcome = outcomeOf(session);
  if (!outcome) return null;
  const side = outcome.by === role ? 'you' : 'other';
  return (
    <Callout
      tone="neutral"
      message={t(`booking.outcome.${outcome.event}.${outcome.by ? side : 'both'}`, { name })}
    />
  );
};

export default SessionOutcome;
