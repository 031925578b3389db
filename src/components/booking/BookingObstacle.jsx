import { clientObstacle } from '@alento/domain/bookingLimits.js';
import { useTranslation } from 'react-i18next';
import { useSessions } from '../../api/services/appointments.js';
import { useGrid } from '../../api/services/slots.js';
import { useUser } from '../../store/account.js';
import { now } from '../../store/clock.js';
import { Callout } from '../ui/index.js';

/** Says why a booking would be refused, before a time is chosen and a note written in vain. */
const BookingObstacle = ({ psychologistId }) => {
  const { t } = useTranslation();
  const { deletionRequestedAt } = useUser();
  const { data: sessions = [] } = useSessions('upcoming');
  const slots = useGrid(psychologistId).data?.items ?? [];
  const atLimit = slots.some(slot => clientObstacle(sessions, slot, now()) === 'booking_limit');
  if (!deletionRequestedAt && !atLimit) return null;
  return (
    <Callout
      tone="warning"
      message={t(deletionRequestedAt ? 'errors.deletion_pending' : 'errors.booking_limit')}
    />
  );
};

export default BookingObstacle;
