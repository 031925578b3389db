import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { useSendTestReminder } from '../../api/services/notificationSettings.js';
import { usePushPermission, useRequestPushPermission } from '../../api/services/push.js';
import { ports } from '../../ports/index.js';
import Offer from '../layout/Offer.jsx';
import { Button, Callout } from '../ui/index.js';

const LOOKS = {
  granted: { icon: 'notifications-outline', tone: 'success' },
  denied: { icon: 'notifications-outline', tone: 'info' },
  blocked: { icon: 'notifications-off-outline', tone: 'warning' },
  unavailable: { icon: 'notifications-off-outline', tone: 'neutral' },
};

/** Whether this device lets the app notify, the way to change that, and a test. */
const DevicePermission = () => {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const request = useRequestPushPermission();
  const test = useSendTestReminder();
  if (!permission) return null;
  return (
    <>
      <Offer
        {...LOOKS[permission]}
        title={t(`notifications.permission.${permission}`)}
        message={t(`notifications.permissionHint.${permission}`)}
      >
        {permission === 'denied' && (
          <Button
            small
            grow
            label={t('notifications.allow')}
            busy={request.isPending}
            onPress={request.mutate}
          />
        )}
        {permission === 'blocked' && ports.push.openSettings && (
          <Button
            small
            grow
            label={t('notifications.openSettings')}
            onPress={() => ports.push.openSettings().catch(showError)}
          />
        )}
        <Button
          small
          grow
          variant="tinted"
          label={t('notifications.sendTest')}
          busy={test.isPending}
          onPress={test.mutate}
        />
      </Offer>
      {test.isSuccess && <Callout tone="success" message={t('notifications.testSent')} />}
    </>
  );
};

export default DevicePermission;
