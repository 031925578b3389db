import { radius, space, themedStyles } from '../../theme/index.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** `role` is 'checkbox', 'radio' or, for a chip that opens something, 'button'. */
const Chip = ({ label, selected = false, role = 'checkbox', endIcon, ...props }) => {
  const styles = useStyles();
  const ink = selected ? 'deep' : 'text';
  const checked = role === 'button' ? undefined : selected;
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {checked && <Icon name="checkmark" size={16} color={ink} />}
      <Text variant={selected ? 'smallStrong' : 'small'} color={ink}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={16} color={ink} />}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
}));

export default Chip;
