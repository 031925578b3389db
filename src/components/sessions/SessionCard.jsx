import { isPastChangeDeadline, isUpcoming } from '@alento/domain/policy.js';
import { useTranslation } from 'react-i18next';
import { useByClock } from '../../hooks/useNow.js';
import { Card, Row, Tag, Text } from '../ui/index.js';
import DetailsLink from './DetailsLink.jsx';
import SessionActions from './SessionActions.jsx';
import SessionHeading from './SessionHeading.jsx';
import SessionStatus from './SessionStatus.jsx';

const SessionCard = ({ session }) => {
  const { t } = useTranslation();
  const upcoming = useByClock(now => isUpcoming(session, now));
  const locked = useByClock(now => isPastChangeDeadline(session, now));
  return (
    <Card compact gap="sm" grow>
      <SessionHeading session={session} />
      <Row gap="xs" wrap>
        <Row gap="sm" atLeast={96} wrap>
          <SessionStatus session={session} />
          {session.rescheduledToId && (
            <Tag icon="swap-horizontal" label={t('booking.status.moved')} />
          )}
        </Row>
        <DetailsLink id={session.id} />
      </Row>
      {upcoming && <SessionActions key={session.id} session={session} />}
      {upcoming && locked && (
        <Text variant="small" color="secondary">
          {t('errors.too_late')}
        </Text>
      )}
    </Card>
  );
};

export default SessionCard;
