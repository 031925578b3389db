import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';

const Grid = ({ columns, gap = 'sm', children, ...props }) => (
  <View style={[styles.grid, { margin: -space[gap] / 2 }]} {...props}>
    {Children.toArray(children).map(child => (
      <View
        key={child.key}
        style={{ width: `${Math.floor(10000 / columns) / 100}%`, padding: space[gap] / 2 }}
      >
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });

export default Grid;
