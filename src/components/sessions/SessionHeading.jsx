import { capitalize, useFormat } from '../../hooks/useFormat.js';
import { useOtherPerson } from '../../hooks/sessions/useOtherPerson.js';
import { Avatar, Row, Stack, Text } from '../ui/index.js';

/** With whom and when. */
const SessionHeading = ({ session }) => {
  const format = useFormat();
  const { name, photoUrl, erased } = useOtherPerson(session);
  return (
    <Row>
      <Avatar name={erased ? null : name} photoUrl={photoUrl} />
      <Stack gap="none" grow>
        <Text variant="strong">{name}</Text>
        <Text variant="smallStrong" color="deep">
          {capitalize(format.instant(session.startsAt))}
        </Text>
        <Text variant="caption" color="secondary">
          {format.zone(session.startsAt)}
        </Text>
      </Stack>
    </Row>
  );
};

export default SessionHeading;
