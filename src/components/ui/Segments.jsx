import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme/index.js';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** `options` is a list of `{ value, label }`. */
const Segments = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const active = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={active}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth: `${90 / options.length}%` },
              active && styles.active,
            ]}
          >
            <Text variant="smallStrong" color={active ? 'onPrimary' : 'secondary'} center>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  active: { backgroundColor: colors.primary },
}));

export default Segments;
