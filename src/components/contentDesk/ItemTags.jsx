import { useTranslation } from 'react-i18next';
import { Row, Tag } from '../ui/index.js';

const ItemTags = ({ item: { status, modelWritten } }) => {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      <Tag
        tone={status === 'published' ? 'success' : 'warning'}
        label={t(`content.status.${status}`)}
      />
      {modelWritten && <Tag tone="neutral" label={t('content.desk.modelWritten')} />}
    </Row>
  );
};

export default ItemTags;
