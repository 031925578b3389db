import { useTranslation } from 'react-i18next';
import { Row, Tag } from '../ui/index.js';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'neutral',
  suspended: 'danger',
};

const ApplicationTags = ({ status, hasRevision, ...row }) => {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap {...row}>
      <Tag tone={STATUS_TONES[status]} label={t(`psychologists.statuses.${status}`)} />
      {hasRevision && <Tag tone="warning" label={t('psychologists.review.revision')} />}
    </Row>
  );
};

export default ApplicationTags;
