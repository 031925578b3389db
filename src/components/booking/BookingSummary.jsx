import { MINUTE, toMs } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import SessionFacts from '../sessions/SessionFacts.jsx';
import { Avatar, Card, Row, Stack, Text } from '../ui/index.js';
import ChangePolicy from './ChangePolicy.jsx';

const BookingSummary = ({ psychologist, startsAt }) => {
  const { t } = useTranslation();
  const { displayName, photoUrl, sessionMinutes, priceCents, currency } = psychologist;
  const session = {
    startsAt,
    endsAt: toMs(startsAt) + sessionMinutes * MINUTE,
    priceCents,
    currency,
  };
  return (
    <>
      <Card gap="lg">
        <Row>
          <Avatar name={displayName} photoUrl={photoUrl} />
          <Stack gap="none" grow>
            <Text variant="subheading">{displayName}</Text>
            <Text variant="small" color="secondary">
              {t('booking.confirm.videoSession', { minutes: sessionMinutes })}
            </Text>
          </Stack>
        </Row>
        <SessionFacts session={session} />
      </Card>
      <ChangePolicy session={session} />
    </>
  );
};

export default BookingSummary;
