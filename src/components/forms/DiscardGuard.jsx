import { useTranslation } from 'react-i18next';
import LeaveGuard from '../layout/LeaveGuard.jsx';

/** Asks before leaving a screen whose form has unsaved changes. Submitting may leave freely. */
const DiscardGuard = ({ form }) => {
  const { t } = useTranslation();
  return (
    <LeaveGuard
      active={form.dirty && !form.isSubmitting}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      keepLabel={t('common.keepEditing')}
    />
  );
};

export default DiscardGuard;
