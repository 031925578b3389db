import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme/index.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** `badge` is a short text at its corner, which `label` must also say. */
const IconButton = ({ icon, label, color, plain, badge, style, ...props }) => {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.button, !plain && styles.filled, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
      {badge && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {badge}
          </Text>
        </View>
      )}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  filled: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.muted },
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));

export default IconButton;
