import { radius, themedStyles } from '../../theme/index.js';
import { IconButton } from '../ui/index.js';

const INKS = { idle: 'onStage', active: 'onPrimary', off: 'danger', leave: 'onPrimary' };

/** A control on the dark stage. */
const RoundButton = ({ look = 'idle', ...props }) => {
  const styles = useStyles();
  return <IconButton plain color={INKS[look]} style={[styles.button, styles[look]]} {...props} />;
};

const useStyles = themedStyles(colors => ({
  button: { width: 48, height: 48, borderRadius: radius.pill },
  idle: { backgroundColor: colors.stageControl },
  active: { backgroundColor: colors.primary },
  off: { borderWidth: 1.5, borderColor: colors.danger, backgroundColor: colors.dangerTint },
  // Ionicons has no hung-up receiver, so the raised one is turned over.
  leave: { backgroundColor: colors.danger, transform: [{ rotate: '135deg' }] },
}));

export default RoundButton;
