import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, useColors } from '../../theme/index.js';
import Icon from './Icon.jsx';
import IconDisc from './IconDisc.jsx';
import Stack from './Stack.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** `end` takes the place of the icon at the row's end. */
const MenuRow = ({
  icon,
  label,
  hint,
  danger,
  busy,
  endIcon = 'chevron-forward',
  end,
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const mark = busy ? (
    <ActivityIndicator aria-hidden color={colors.link} />
  ) : (
    <Icon name={endIcon} size={18} color="secondary" />
  );
  return (
    <Tappable aria-busy={busy} onPress={() => !busy && onPress()} style={styles.row} {...props}>
      {icon && <IconDisc icon={icon} size={36} tone={danger ? 'danger' : 'info'} square />}
      <Stack gap="none" atLeast={108}>
        <Text color={danger ? 'danger' : 'text'}>{label}</Text>
        {hint && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )}
      </Stack>
      {end ?? mark}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));

export default MenuRow;
