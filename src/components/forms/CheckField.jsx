import { StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import { Icon, Tappable, Text } from '../ui/index.js';
import Field from './Field.jsx';

const CheckField = ({ label, hint, problem, value, onChange }) => (
  <Field hint={hint} problem={problem}>
    <Tappable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={26}
        color={value ? 'primary' : 'secondary'}
      />
      <Text variant="small" grow>
        {label}
      </Text>
    </Tappable>
  </Field>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});

export default CheckField;
