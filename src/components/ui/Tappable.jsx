import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/index.js';

/** The base of everything that can be tapped: thumb-sized, and shows that it was pressed. */
const Tappable = ({ role = 'button', disabled, style, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed, hovered }) => [
      styles.target,
      disabled && styles.disabled,
      style,
      hovered && styles.hovered,
      pressed && styles.pressed,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
});

export default Tappable;
