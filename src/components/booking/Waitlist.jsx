import { useTranslation } from 'react-i18next';
import { useSetWaiting } from '../../api/services/slots.js';
import ActionFailure from '../layout/ActionFailure.jsx';
import { Button, Callout } from '../ui/index.js';

const Waitlist = ({ psychologistId, waiting }) => {
  const { t } = useTranslation();
  const setWaiting = useSetWaiting(psychologistId);
  return (
    <>
      {waiting && <Callout tone="success" message={t('booking.waitlist.waiting')} />}
      <ActionFailure error={setWaiting.error} />
      <Button
        small
        variant="plain"
        icon={waiting ? 'notifications-off-outline' : 'notifications-outline'}
        label={t(waiting ? 'booking.waitlist.leave' : 'booking.waitlist.join')}
        busy={setWaiting.isPending}
        onPress={() => setWaiting.mutate(!waiting)}
      />
    </>
  );
};

export default Waitlist;
