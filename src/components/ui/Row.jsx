import { StyleSheet } from 'react-native';
import Stack from './Stack.jsx';

const Row = ({ align = 'center', wrap, style, ...props }) => (
  <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

export default Row;
