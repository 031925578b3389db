import { wallTime } from '@alento/domain/schemas/fields.js';
import TextField from '../forms/TextField.jsx';

/** Tidies "9" or "9h" into 09:00 when the field is left, to show how it was understood. */
const TimeField = ({ value, onChange, ...field }) => (
  <TextField
    grow
    keyboardType="numbers-and-punctuation"
    autoCorrect={false}
    value={value}
    onChange={onChange}
    onBlur={() => onChange(wallTime.safeParse(value).data ?? value)}
    {...field}
  />
);

export default TimeField;
