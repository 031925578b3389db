import { isUpcoming } from '@alento/domain/policy.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useByClock } from '../../hooks/useNow.js';
import { useOtherPerson } from '../../hooks/sessions/useOtherPerson.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import JoinButton from '../call/JoinButton.jsx';
import CancelButton from '../sessions/CancelButton.jsx';
import DetailsLink from '../sessions/DetailsLink.jsx';
import SessionStatus from '../sessions/SessionStatus.jsx';
import { Card, Row, Stack, Text } from '../ui/index.js';

const AgendaEntry = ({ session }) => {
  const styles = useStyles();
  const { time } = useFormat();
  const { name } = useOtherPerson(session);
  const upcoming = useByClock(now => isUpcoming(session, now));
  return (
    <Card compact>
      <Row>
        <Stack gap="none" align="center" style={styles.times}>
          <Text variant="strong" color="deep">
            {time(session.startsAt)}
          </Text>
          <Text variant="caption" color="secondary">
            {time(session.endsAt)}
          </Text>
        </Stack>
        <Stack gap="xs" align="flex-start" grow>
          <Text variant="strong">{name}</Text>
          <SessionStatus session={session} />
        </Stack>
        <DetailsLink id={session.id} />
      </Row>
      {session.clientNote && (
        <Text variant="small" numberOfLines={4} style={styles.note}>
          {session.clientNote}
        </Text>
      )}
      {upcoming && (
        <Row gap="sm" align="flex-start">
          <Stack grow>
            <JoinButton small session={session} />
          </Stack>
          <Row grow>
            <CancelButton session={session} />
          </Row>
        </Row>
      )}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  times: { minWidth: 68, padding: space.sm, borderRadius: radius.md, backgroundColor: colors.tint },
  note: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));

export default AgendaEntry;
