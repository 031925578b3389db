import ActionFailure from '../layout/ActionFailure.jsx';
import { Button, Stack } from '../ui/index.js';

export const failureOf = ({ failure, errors, submitCount }) => {
  const fieldsAreWrong = submitCount > 0 && Object.keys(errors).length > 0;
  if (fieldsAreWrong) return { code: 'invalid_input' };
  return failure?.fields ? null : failure;
};

/** Submits a form from useForm, and says why the last try failed. */
const SubmitButton = ({ form, ...button }) => (
  <Stack>
    <ActionFailure error={failureOf(form)} />
    <Button busy={form.isSubmitting} onPress={form.submitForm} {...button} />
  </Stack>
);

export default SubmitButton;
