import { useToday } from '../../hooks/useFormat.js';
import { ports } from '../../ports/index.js';
import Field, { useInputLook } from './Field.jsx';

const DateField = ({ label, hint, problem, grow, ...input }) => (
  <Field label={label} hint={hint} problem={problem} grow={grow}>
    <ports.DateInput
      label={label}
      invalid={Boolean(problem)}
      opensAt={useToday()}
      {...useInputLook(problem)}
      {...input}
    />
  </Field>
);

export default DateField;
