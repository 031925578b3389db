import { isUpcoming, mayJoin } from '@alento/domain/policy.js';
import { toMs } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { useByClock } from '../../hooks/useNow.js';
import { Tag } from '../ui/index.js';

const TONE_OF_STAGE = {
  booked: 'info',
  open: 'success',
  live: 'success',
  completed: 'success',
  absent: 'warning',
  no_show: 'warning',
};

const stageOf = (session, now) => {
  if (session.status.startsWith('cancelled')) return 'cancelled';
  if (session.status !== 'booked') return session.status;
  if (!isUpcoming(session, now)) return 'ended';
  if (session.absenceAnnouncedAt) return 'absent';
  if (now >= toMs(session.startsAt)) return 'live';
  return mayJoin(session, now) ? 'open' : 'booked';
};

const SessionStatus = ({ session }) => {
  const { t } = useTranslation();
  const stage = useByClock(now => stageOf(session, now));
  return <Tag tone={TONE_OF_STAGE[stage] ?? 'neutral'} label={t(`booking.status.${stage}`)} />;
};

export default SessionStatus;
