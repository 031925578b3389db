import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/index.js';
import Icon from './Icon.jsx';
import IconDisc from './IconDisc.jsx';
import Stack from './Stack.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** `end` replaces the chevron. */
const MenuRow = ({ icon, label, hint, danger, end, ...props }) => (
  <Tappable style={styles.row} {...props}>
    {icon && <IconDisc icon={icon} size={36} tone={danger ? 'danger' : 'info'} square />}
    <Stack gap="none" grow>
      <Text color={danger ? 'danger' : 'text'}>{label}</Text>
      {hint && (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      )}
    </Stack>
    {end ?? <Icon name="chevron-forward" size={18} color="secondary" />}
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
});

export default MenuRow;
