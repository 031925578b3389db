import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelSession } from '../../api/services/appointments.js';
import { useUser } from '../../store/account.js';
import { showToast } from '../../store/toast.js';
import ChangePolicy from '../booking/ChangePolicy.jsx';
import { Button } from '../ui/index.js';
import CancelSheet from './CancelSheet.jsx';
import SessionHeading from './SessionHeading.jsx';

const CancelButton = ({ session, disabled }) => {
  const { t } = useTranslation();
  const { role } = useUser();
  const cancellation = useCancelSession();
  const [asking, setAsking] = useState(false);

  const cancel = async reason => {
    await cancellation.mutateAsync({ id: session.id, reason });
    showToast(t('booking.cancel.done'));
  };

  return (
    <>
      <Button
        small
        grow
        variant="outline"
        label={t('booking.cancel.open')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <CancelSheet
          title={t('booking.cancel.question')}
          confirmLabel={t('booking.cancel.confirm')}
          keepLabel={t('booking.cancel.keep')}
          onCancel={cancel}
          onClose={() => setAsking(false)}
        >
          <SessionHeading session={session} />
          {role === 'client' && <ChangePolicy session={session} />}
        </CancelSheet>
      )}
    </>
  );
};

export default CancelButton;
