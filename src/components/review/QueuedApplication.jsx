import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { Avatar, Card, Icon, Row, Stack, Text } from '../ui/index.js';
import ApplicationTags from './ApplicationTags.jsx';

/** In a wide window its details line up in columns, like a table's row. */
const QueuedApplication = ({ application, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWideWindow();
  const { displayName, photoUrl, registrationNumber, submittedAt, status, hasRevision } =
    application;
  const Details = wide ? Row : Stack;

  return (
    <Card compact onPress={onPress}>
      <Row gap="lg">
        <Avatar name={displayName} photoUrl={photoUrl} size={48} />
        <Details gap={wide ? 'lg' : 'xs'} grow>
          <Text variant="strong" grow={wide}>
            {displayName}
          </Text>
          <Text variant="small" color="secondary" grow={wide}>
            {registrationNumber}
          </Text>
          <Text variant="small" color="secondary" grow={wide}>
            {t('psychologists.review.sentOn', { date: format.dayOf(submittedAt, 'withYear') })}
          </Text>
          <ApplicationTags status={status} hasRevision={hasRevision} grow={wide} />
        </Details>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Card>
  );
};

export default QueuedApplication;
