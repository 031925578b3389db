import { useTranslation } from 'react-i18next';
import {
  useAnswerInvite,
  useInviteUnanswered,
  usePushPermission,
  useRequestPushPermission,
} from '../../api/services/push.js';
import { Button, Card, IconDisc, Row, Stack, Text } from '../ui/index.js';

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
    <Card compact>
      <Row align="flex-start">
        <IconDisc icon="alarm-outline" />
        <Stack gap="xs" grow>
          <Text variant="strong" heading={2}>
            {t('notifications.invite.title')}
          </Text>
          <Text variant="small" color="secondary">
            {t('notifications.invite.reason')}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm" justify="flex-end" wrap>
        <Button small variant="plain" label={t('common.notNow')} onPress={answer.mutate} />
        <Button small variant="tinted" label={t('notifications.allow')} onPress={accept} />
      </Row>
    </Card>
  );
};

export default PermissionInvite;
