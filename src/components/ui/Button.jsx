import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, useColors } from '../../theme/index.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

const INKS = {
  primary: 'onPrimary',
  outline: 'link',
  tinted: 'deep',
  plain: 'link',
  danger: 'danger',
  destructive: 'onPrimary',
  resting: 'secondary',
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  small,
  grow,
  busy,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const look = variant === 'primary' && props.disabled ? 'resting' : variant;
  const ink = INKS[look];
  return (
    <Tappable
      aria-busy={busy}
      // Not `disabled`, which would drop the keyboard's focus.
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        small ? styles.small : styles.regular,
        styles[look],
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={small ? 18 : 20} color={ink} />}
      <Text variant={small ? 'smallStrong' : 'strong'} color={ink} center>
        {label}
      </Text>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  regular: { minHeight: 50, paddingHorizontal: space.xl },
  small: { paddingHorizontal: space.md },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1.5, borderColor: colors.primary },
  tinted: { backgroundColor: colors.tint },
  plain: { paddingHorizontal: space.sm },
  danger: { borderWidth: 1.5, borderColor: colors.danger },
  destructive: { backgroundColor: colors.danger },
  // Join is off for days on end, so it stays legible instead of fading.
  resting: {
    opacity: 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.track,
  },
}));

export default Button;
