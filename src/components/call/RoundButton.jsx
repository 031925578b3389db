import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme/index.js';
import { IconButton, Text } from '../ui/index.js';

const INKS = { idle: 'onStage', active: 'onPrimary', off: 'danger', leave: 'onPrimary' };

/** A control on the dark stage. `badge` is a short text at its corner. */
const RoundButton = ({ look = 'idle', badge, ...props }) => {
  const styles = useStyles();
  return (
    <IconButton plain color={INKS[look]} style={[styles.button, styles[look]]} {...props}>
      {badge && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tab" color="stage" allowFontScaling={false} center>
            {badge}
          </Text>
        </View>
      )}
    </IconButton>
  );
};

const useStyles = themedStyles(colors => ({
  button: { width: 48, height: 48, borderRadius: radius.pill },
  idle: { backgroundColor: colors.stageControl },
  active: { backgroundColor: colors.primary },
  off: { borderWidth: 1.5, borderColor: colors.danger, backgroundColor: colors.dangerTint },
  // Ionicons has no hung-up receiver, so the raised one is turned over.
  leave: { backgroundColor: colors.danger, transform: [{ rotate: '135deg' }] },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));

export default RoundButton;
