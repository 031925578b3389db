import { Text as NativeText, StyleSheet } from 'react-native';
import { themedStyles, typography } from '../../theme/index.js';

/** `variant` is a key of typography, `color` a colour's name, `heading` a level from 1. */
const Text = ({ variant = 'body', color = 'text', center, grow, heading, style, ...props }) => {
  const inks = useInks();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      maxFontSizeMultiplier={2}
      style={[
        styles.base,
        styles[variant],
        inks[color],
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});

const useInks = themedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export default Text;
