import { View } from 'react-native';
import { Icon, MenuRow } from '../ui/index.js';

/** Chooses one of `options` (`{ value, label, hint? }`), each on a row of its own. */
const OptionList = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label}>
    {options.map(option => (
      <MenuRow
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        hint={option.hint}
        end={option.value === value && <Icon name="checkmark-circle" size={22} color="primary" />}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

export default OptionList;
