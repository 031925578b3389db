import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/services/signOut.js';
import { showToast } from '../../store/toast.js';

/** Signs out whoever could not give the PIN. It may not be the owner, so unsent entries are kept. */
export const useLockOut = () => {
  const { t } = useTranslation();
  const signOut = useSignOut({ keepUnsent: true });
  return useMutation({
    mutationFn: () => signOut.mutateAsync(),
    onSuccess: () => showToast(t('privacy.lock.signedOut'), { tone: 'info' }),
  });
};
