import { useNavigation } from '@react-navigation/native';
import { useFormat, useToday } from '../../hooks/useFormat.js';
import { useOtherPerson } from '../../hooks/sessions/useOtherPerson.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Card, Row, Stack, Tappable, Text } from '../ui/index.js';

const Block = ({ session }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const { name } = useOtherPerson(session);
  return (
    <Tappable
      aria-label={`${format.instant(session.startsAt)} ${name}`}
      onPress={() => navigation.navigate('SessionDetails', { id: session.id })}
      style={styles.block}
    >
      <Text variant="label" color="deep">
        {format.time(session.startsAt)}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {name}
      </Text>
    </Tappable>
  );
};

/** The week at a glance, for a wide window. */
const WeekBoard = ({ days }) => {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  return (
    <Card style={styles.board}>
      <Row gap="none" align="stretch">
        {days.map(({ date, sessions }, index) => (
          <Stack key={date} gap="xs" grow style={[styles.day, index > 0 && styles.divided]}>
            <Stack
              gap="none"
              align="center"
              style={[styles.heading, date === today && styles.today]}
            >
              <Text variant="caption" color={date === today ? 'onPrimary' : 'secondary'}>
                {format.date(date, 'weekdayShort')}
              </Text>
              <Text variant="subheading" color={date === today ? 'onPrimary' : 'text'}>
                {format.date(date, 'day')}
              </Text>
            </Stack>
            {sessions
              .filter(session => !session.status.startsWith('cancelled'))
              .map(session => (
                <Block key={session.id} session={session} />
              ))}
          </Stack>
        ))}
      </Row>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  board: { padding: 0 },
  day: { minHeight: 160, padding: space.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  heading: { marginBottom: space.xs, paddingVertical: space.xs, borderRadius: radius.md },
  today: { backgroundColor: colors.primary },
  block: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.tint,
  },
}));

export default WeekBoard;
