import { daysLeft, WARNING_DAYS } from '@alento/domain/erasure.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useByClock } from '../../hooks/useNow.js';
import { Avatar, Button, Card, Row, Stack, Tag, Text } from '../ui/index.js';

const TimeLeft = ({ request }) => {
  const { t } = useTranslation();
  const count = useByClock(now => daysLeft(request, now));
  if (count <= 0)
    return <Tag tone="danger" icon="alert-circle" label={t('privacy.queue.overdue')} />;
  return (
    <Tag
      tone={count <= Math.max(...WARNING_DAYS) ? 'warning' : 'info'}
      icon="hourglass-outline"
      label={t('privacy.queue.daysLeft', { count })}
    />
  );
};

const DeletionCard = ({ request, onComplete }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, email, role, requestedAt, dueAt } = request;
  return (
    <Card compact grow role="group" aria-label={displayName}>
      <Row>
        <Avatar name={displayName} size={44} />
        <Stack gap="none" grow>
          <Text variant="strong">{displayName}</Text>
          <Text variant="small" color="secondary" selectable>
            {email}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm" wrap>
        <TimeLeft request={request} />
        <Tag label={t(`common.roles.${role}`)} />
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="small" color="secondary">
          {t('privacy.queue.dates', {
            asked: format.dayOf(requestedAt, 'dayMonth'),
            due: format.dayOf(dueAt, 'dayMonth'),
          })}
        </Text>
        <Button small variant="danger" label={t('privacy.queue.complete')} onPress={onComplete} />
      </Row>
    </Card>
  );
};

export default DeletionCard;
