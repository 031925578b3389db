import { useTranslation } from 'react-i18next';
import { useOtherPerson } from '../../hooks/sessions/useOtherPerson.js';
import { Avatar, Card, Fact, Row, Stack, Text } from '../ui/index.js';
import DetailsLink from './DetailsLink.jsx';
import SessionFacts from './SessionFacts.jsx';
import SessionOutcome from './SessionOutcome.jsx';
import SessionStatus from './SessionStatus.jsx';

const SessionRecord = ({ session }) => {
  const { t } = useTranslation();
  const { name, photoUrl, erased } = useOtherPerson(session);
  const { clientNote, cancelReason, rescheduledFromId, rescheduledToId } = session;
  return (
    <Card gap="lg">
      <Row>
        <Avatar name={erased ? null : name} photoUrl={photoUrl} size={64} />
        <Stack gap="xs" align="flex-start" grow>
          <Text variant="subheading" heading={2}>
            {name}
          </Text>
          <SessionStatus session={session} />
        </Stack>
      </Row>
      <SessionOutcome session={session} />
      <SessionFacts session={session} />
      {clientNote && (
        <Fact icon="document-text-outline" label={t('booking.details.note')} value={clientNote} />
      )}
      {cancelReason && (
        <Fact icon="chatbox-outline" label={t('booking.cancel.reason')} value={cancelReason} />
      )}
      {rescheduledToId && (
        <DetailsLink id={rescheduledToId} variant="tinted" label={t('booking.details.seeNew')} />
      )}
      {rescheduledFromId && (
        <DetailsLink id={rescheduledFromId} label={t('booking.details.seeOriginal')} />
      )}
    </Card>
  );
};

export default SessionRecord;
