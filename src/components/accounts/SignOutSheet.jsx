import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/services/signOut.js';
import { useUnsentMoodCount } from '../../store/unsentMood.js';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import { Callout } from '../ui/index.js';

const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsent = useUnsentMoodCount();
  return (
    <ConfirmSheet
      destructive={unsent > 0}
      title={t('accounts.signOut.title')}
      message={t('accounts.signOut.message')}
      confirmLabel={t('accounts.signOut.action')}
      keepLabel={t('accounts.signOut.stay')}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {unsent > 0 && (
        <Callout tone="warning" message={t('accounts.signOut.unsent', { count: unsent })} />
      )}
    </ConfirmSheet>
  );
};

export default SignOutSheet;
