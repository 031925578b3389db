import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/account.js';

/** Who the user meets in a session: `{ name, photoUrl, erased }`. */
export const useOtherPerson = session => {
  const { t } = useTranslation();
  const { displayName, photoUrl } =
    useUser().role === 'client' ? session.psychologist : session.client;
  return { name: displayName ?? t('common.erasedPerson'), photoUrl, erased: displayName === null };
};
