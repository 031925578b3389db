import { View } from 'react-native';
import { radius, themedStyles } from '../../theme/index.js';
import MenuRow from './MenuRow.jsx';

/** The whole row is the switch: the platform's own is too small a target. */
const SwitchRow = ({ value, onChange, ...props }) => {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={toggle}
      {...props}
    />
  );
};

const useStyles = themedStyles(colors => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));

export default SwitchRow;
