import { isUpcoming } from '@alento/domain/policy.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOtherPerson } from '../../hooks/sessions/useOtherPerson.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useByClock } from '../../hooks/useNow.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import JoinButton from '../call/JoinButton.jsx';
import CancelButton from '../sessions/CancelButton.jsx';
import SessionStatus from '../sessions/SessionStatus.jsx';
import { Card, IconButton, Row, Stack, Text } from '../ui/index.js';

const AgendaEntry = ({ session }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWideWindow();
  const { time } = useFormat();
  const { name } = useOtherPerson(session);
  const upcoming = useByClock(now => isUpcoming(session, now));

  const note = session.clientNote && (
    <Text variant="small" numberOfLines={4} style={styles.note}>
      {session.clientNote}
    </Text>
  );
  const actions = upcoming && (
    <Row gap="sm" wrap>
      <JoinButton small grow session={session} />
      <CancelButton session={session} />
    </Row>
  );

  return (
    <Card compact>
      <Row wrap>
        <Stack gap="none" align="center" style={styles.times}>
          <Text variant="strong" color="deep">
            {time(session.startsAt)}
          </Text>
          <Text variant="caption" color="secondary">
            {time(session.endsAt)}
          </Text>
        </Stack>
        <Stack gap="sm" atLeast={104}>
          <Row gap="sm" wrap>
            <Text variant="strong">{name}</Text>
            <SessionStatus session={session} />
          </Row>
          {wide && note}
        </Stack>
        {wide && actions}
        <IconButton
          plain
          icon="chevron-forward"
          color="secondary"
          label={t('booking.details.open')}
          onPress={() => navigation.navigate('SessionDetails', { id: session.id })}
          style={styles.details}
        />
      </Row>
      {!wide && note}
      {!wide && actions}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  times: { minWidth: 68, padding: space.sm, borderRadius: radius.md, backgroundColor: colors.tint },
  details: { marginHorizontal: -space.md },
  note: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));

export default AgendaEntry;
