import { useFormat } from '../../hooks/useFormat.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Tappable, Text } from '../ui/index.js';

/** `summary` tells a screen reader what the day holds; `filled` shows that it holds something. */
const DayTile = ({ date, summary, filled, selected, ...props }) => {
  const styles = useStyles();
  const format = useFormat();
  const restingInk = filled ? 'deep' : 'secondary';
  const ink = selected ? 'onPrimary' : restingInk;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={`${format.date(date)}, ${summary}`}
      style={[styles.tile, filled && styles.filled, selected && styles.selected]}
      {...props}
    >
      <Text variant="caption" color={ink}>
        {format.date(date, 'weekdayShort')}
      </Text>
      <Text variant="subheading" color={ink}>
        {format.date(date, 'day')}
      </Text>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  // The border is the gap between days, and still part of the target.
  tile: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  filled: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.primary },
}));

export default DayTile;
