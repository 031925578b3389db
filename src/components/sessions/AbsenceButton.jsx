import { mayAnnounceAbsence } from '@alento/domain/policy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounceAbsence } from '../../api/services/appointments.js';
import { useByClock } from '../../hooks/useNow.js';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import { Button } from '../ui/index.js';

const AbsenceButton = ({ session }) => {
  const { t } = useTranslation();
  const announcement = useAnnounceAbsence();
  const [asking, setAsking] = useState(false);
  const offered = useByClock(now => mayAnnounceAbsence(session, now));
  if (!offered || session.absenceAnnouncedAt) return null;
  return (
    <>
      <Button variant="tinted" label={t('booking.absence.open')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('booking.absence.question')}
          message={t('booking.absence.meaning')}
          confirmLabel={t('booking.absence.confirm')}
          mutation={announcement}
          onConfirm={() => announcement.mutate({ id: session.id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default AbsenceButton;
