import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { useSendTestReminder } from '../../api/services/notificationSettings.js';
import { usePushPermission, useRequestPushPermission } from '../../api/services/push.js';
import { ports } from '../../ports/index.js';
import { Button, Card, IconDisc, Row, Stack, Text } from '../ui/index.js';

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
    <Card compact>
      <Row align="flex-start">
        <IconDisc {...LOOKS[permission]} size={36} square />
        <Stack gap="xs" grow>
          <Text variant="strong" heading={2}>
            {t(`notifications.permission.${permission}`)}
          </Text>
          <Text variant="small" color="secondary">
            {t(`notifications.permissionHint.${permission}`)}
          </Text>
        </Stack>
      </Row>
      {permission === 'denied' && (
        <Button
          label={t('notifications.allow')}
          busy={request.isPending}
          onPress={request.mutate}
        />
      )}
      {permission === 'blocked' && ports.push.openSettings && (
        <Button
          label={t('notifications.openSettings')}
          onPress={() => ports.push.openSettings().catch(showError)}
        />
      )}
      <Button
        variant="tinted"
        label={t('notifications.sendTest')}
        busy={test.isPending}
        onPress={test.mutate}
      />
      {test.isSuccess && (
        <Text variant="small" color="secondary" center>
          {t('notifications.testSent')}
        </Text>
      )}
    </Card>
  );
};

export default DevicePermission;
