import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { Card, IconDisc, Row, Stack, Text } from '../ui/index.js';

const APPROVED = { icon: 'checkmark', tone: 'success' };
const REJECTED = { icon: 'close', tone: 'warning' };
const DELETED = { icon: 'trash-outline', tone: 'danger' };

const LOOKS = {
  application_approved: APPROVED,
  application_rejected: REJECTED,
  revision_approved: APPROVED,
  revision_rejected: REJECTED,
  psychologist_suspended: { icon: 'pause-outline', tone: 'warning' },
  psychologist_reinstated: { icon: 'play-outline', tone: 'success' },
  credential_viewed: { icon: 'eye-outline', tone: 'info' },
  content_published: { icon: 'book-outline', tone: 'lavender' },
  content_unpublished: { icon: 'eye-off-outline', tone: 'lavender' },
  content_edited: { icon: 'create-outline', tone: 'lavender' },
  content_deleted: DELETED,
  deletion_completed: DELETED,
  reviewer_added: { icon: 'person-add-outline', tone: 'info' },
};

const StaffActionCard = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, actedAt, reviewerId, reviewerName, subjectId, subjectName } = entry;
  // The start of the id is enough to follow one deleted subject through the record.
  const nameOr = (name, id) => name ?? t('privacy.staff.gone', { id: id.slice(0, 8) });
  return (
    <Card compact>
      <Row align="flex-start">
        <IconDisc {...LOOKS[action]} size={36} square />
        <Stack gap="none" grow>
          <Text variant="strong">{t(`privacy.staff.actions.${action}`)}</Text>
          <Text variant="small">{nameOr(subjectName, subjectId)}</Text>
          <Text variant="small" color="secondary">
            {t('privacy.staff.byAndWhen', {
              reviewer: reviewerId ? nameOr(reviewerName, reviewerId) : t('privacy.staff.command'),
              when: format.instant(actedAt, 'withYear'),
            })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
};

export default StaffActionCard;
