import { StyleSheet, View } from 'react-native';
import { space, textWidth } from '../../theme/index.js';

/**
 * A column. `gap` is a key of `space`, or 'none'. In a Row that wraps, it keeps the width
 * `atLeast`, scaled with the text, and pushes its neighbours to the next line.
 */
const Stack = ({ gap = 'md', align, justify, grow, atLeast, style, ...props }) => (
  <View
    style={[
      { gap: space[gap], alignItems: align, justifyContent: justify },
      grow && styles.grow,
      atLeast && [styles.flexible, { flexBasis: textWidth(atLeast) }],
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({ grow: { flex: 1 }, flexible: { flexGrow: 1, flexShrink: 1 } });

export default Stack;
