import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, textWidth } from '../../theme/index.js';

/** Shows fewer `columns` when a cell would be narrower than `atLeast`, scaled with the text. */
const Grid = ({ columns, atLeast = 0, gap = 'sm', style, children, ...props }) => (
  <View style={[styles.grid, { margin: -space[gap] / 2 }, style]} {...props}>
    {Children.toArray(children).map(child => (
      <View
        key={child.key}
        style={{
          width: `${Math.floor(10000 / columns) / 100}%`,
          minWidth: textWidth(atLeast),
          padding: space[gap] / 2,
        }}
      >
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });

export default Grid;
