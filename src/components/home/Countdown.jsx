import { DAY, HOUR, MINUTE, toMs } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { useByClock } from '../../hooks/useNow.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Row, Stack, Text } from '../ui/index.js';

/** Counts in minutes: ticking seconds would not calm anyone. Then it shows its children. */
const Countdown = ({ to, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const left = useByClock(now => Math.ceil((toMs(to) - now) / MINUTE) * MINUTE);
  if (left <= 0) return children;

  const parts = Object.entries({
    days: Math.floor(left / DAY),
    hours: Math.floor((left % DAY) / HOUR),
    minutes: (left % HOUR) / MINUTE,
  }).map(([unit, count]) => ({ unit, count, name: t(`booking.countdown.${unit}`, { count }) }));
  const spoken = parts.map(({ count, name }) => `${count} ${name}`).join(', ');

  return (
    <Row accessible role="timer" aria-label={t('booking.home.startsIn', { time: spoken })} gap="sm">
      {parts.map(({ unit, count, name }) => (
        <Stack key={unit} gap="none" align="center" grow style={styles.tile}>
          <Text variant="title" color="deep">
            {count}
          </Text>
          <Text variant="caption" color="secondary">
            {name}
          </Text>
        </Stack>
      ))}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  tile: { paddingVertical: space.sm, borderRadius: radius.lg, backgroundColor: colors.card },
}));

export default Countdown;
