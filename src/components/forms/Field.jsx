import { describeProblem } from '../../api/errors.js';
import { radius, space, typography, useColors } from '../../theme/index.js';
import { Row, Stack, Text } from '../ui/index.js';

/** The look that every kind of input shares, as plain objects. */
export const useInputLook = problem => {
  const colors = useColors();
  const { fontFamily, fontSize } = typography.body;
  return {
    boxStyle: {
      minHeight: 52,
      paddingHorizontal: space.lg,
      borderRadius: radius.md,
      borderWidth: 1.5,
      borderColor: problem ? colors.danger : colors.fieldBorder,
      backgroundColor: colors.muted,
    },
    textStyle: { fontFamily, fontSize, color: colors.text },
  };
};

/** A label above an input, and its problem or hint below, with a `counter` beside them. */
const Field = ({ label, hint, problem, counter, grow, children }) => (
  <Stack gap="sm" grow={grow}>
    {label && <Text variant="smallStrong">{label}</Text>}
    {children}
    {(problem || hint || counter) && (
      <Row align="flex-start" justify="flex-end">
        {problem && (
          <Text role="alert" variant="small" color="danger" grow>
            {describeProblem(problem)}
          </Text>
        )}
        {hint && !problem && (
          <Text variant="small" color="secondary" grow>
            {hint}
          </Text>
        )}
        {counter}
      </Row>
    )}
  </Stack>
);

export default Field;
