import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, space } from '../../theme/index.js';
import { Chip, Row } from '../ui/index.js';

/** A row of choices that scrolls from edge to edge. The `all` chip empties `value`. */
const FilterChips = ({ label, all, options, value, onChange }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
  >
    <Row role="radiogroup" aria-label={label} gap="sm" style={styles.chips}>
      {[{ value: '', label: all }, ...options].map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER, marginVertical: -space.xs },
  chips: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
});

export default FilterChips;
