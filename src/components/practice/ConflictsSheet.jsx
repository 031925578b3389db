import { useTranslation } from 'react-i18next';
import { useCancelSessions } from '../../api/services/appointments.js';
import { showToast } from '../../store/toast.js';
import CancelSheet from '../sessions/CancelSheet.jsx';
import SessionHeading from '../sessions/SessionHeading.jsx';
import { Text } from '../ui/index.js';

const ConflictsSheet = ({ sessions, onClose }) => {
  const { t } = useTranslation();
  const cancellation = useCancelSessions();
  const count = sessions.length;

  const cancelAll = async reason => {
    await cancellation.mutateAsync({ appointmentIds: sessions.map(session => session.id), reason });
    showToast(t('practice.conflicts.done', { count }));
  };

  return (
    <CancelSheet
      title={t('practice.conflicts.title', { count })}
      confirmLabel={t('practice.conflicts.confirm', { count })}
      keepLabel={t('practice.conflicts.keep')}
      onCancel={cancelAll}
      onClose={onClose}
    >
      <Text color="secondary">{t('practice.conflicts.meaning')}</Text>
      {sessions.map(session => (
        <SessionHeading key={session.id} session={session} />
      ))}
    </CancelSheet>
  );
};

export default ConflictsSheet;
