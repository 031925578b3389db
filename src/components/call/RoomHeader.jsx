import { MINUTE, SECOND, toMs } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow.js';
import { useTitleFocus } from '../../hooks/useTitleFocus.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Icon, Row, Text } from '../ui/index.js';

const twoDigits = number => String(Math.floor(number)).padStart(2, '0');
const asStopwatch = ms => `${twoDigits(ms / MINUTE)}:${twoDigits((ms % MINUTE) / SECOND)}`;

/** The timer counts from the booked start, so both people read the same, also after a reload. */
const RoomHeader = ({ ticket: { startsAt, endsAt } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const elapsed = useNow(SECOND) - toMs(startsAt);
  return (
    <Row gap="sm" style={styles.header}>
      <Icon name="lock-closed" size={14} color="secondary" />
      <Text
        ref={useTitleFocus()}
        tabIndex={-1}
        variant="label"
        color="secondary"
        heading={1}
        numberOfLines={1}
        grow
      >
        {t('call.privateRoom')}
      </Text>
      <Text role="timer" variant="smallStrong" color="onStage" style={styles.timer}>
        {elapsed < 0
          ? t('call.startsIn', { time: asStopwatch(-elapsed) })
          : `${asStopwatch(elapsed)} / ${asStopwatch(toMs(endsAt) - toMs(startsAt))}`}
      </Text>
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  header: { paddingLeft: space.xs },
  timer: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: colors.stageCard,
    fontVariant: ['tabular-nums'],
  },
}));

export default RoomHeader;
