import { useTranslation } from 'react-i18next';
import {
  useAnswerInvite,
  useInviteUnanswered,
  usePushPermission,
  useRequestPushPermission,
} from '../../api/services/push.js';
import Offer from '../layout/Offer.jsx';
import { Button } from '../ui/index.js';

/** Gives the reason before the system asks, since the system may ask only once. */
const PermissionInvite = () => {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const unanswered = useInviteUnanswered();
  const request = useRequestPushPermission();
  const answer = useAnswerInvite();
  if (permission !== 'denied' || !unanswered) return null;

  const accept = () => {
    request.mutate();
    answer.mutate();
  };

  return (
    <Offer
      icon="alarm-outline"
      title={t('notifications.invite.title')}
      message={t('notifications.invite.reason')}
    >
      <Button small grow variant="tinted" label={t('notifications.allow')} onPress={accept} />
      <Button small grow variant="plain" label={t('common.notNow')} onPress={answer.mutate} />
    </Offer>
  );
};

export default PermissionInvite;
