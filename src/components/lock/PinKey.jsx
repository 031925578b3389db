import { radius, shadows, themedStyles } from '../../theme/index.js';
import { Icon, Tappable, Text } from '../ui/index.js';

export const KEY_SIZE = 64;

const PinKey = ({ label, icon, onPress }) => {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.key, !icon && styles.raised]}>
      {icon ? (
        <Icon name={icon} size={28} color="link" />
      ) : (
        <Text variant="title" maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
      )}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    width: KEY_SIZE,
    height: KEY_SIZE,
    borderRadius: radius.pill,
  },
  raised: {
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
    ...shadows.small,
  },
}));

export default PinKey;
