import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';

/** A column. `gap` is a key of `space`, or 'none'. */
const Stack = ({ gap = 'md', align, justify, grow, style, ...props }) => (
  <View
    style={[
      { gap: space[gap], alignItems: align, justifyContent: justify },
      grow && styles.grow,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({ grow: { flex: 1 } });

export default Stack;
