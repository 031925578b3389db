import { Chip, Row } from '../ui/index.js';
import Field from './Field.jsx';

export const toggled = (values, value) =>
  values.includes(value) ? values.filter(other => other !== value) : [...values, value];

/** Chooses one of `options` (`{ value, label }`), or several when `value` is an array. */
const ChipsField = ({ label, hint, problem, options, value, onChange, groupLabel = label }) => {
  const several = Array.isArray(value);
  return (
    <Field label={label} hint={hint} problem={problem}>
      <Row role={several ? 'group' : 'radiogroup'} aria-label={groupLabel} gap="sm" wrap>
        {options.map(option => (
          <Chip
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            label={option.label}
            selected={several ? value.includes(option.value) : value === option.value}
            onPress={() => onChange(several ? toggled(value, option.value) : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
};

export default ChipsField;
