import { describeProblem } from '../../api/errors.js';
import { radius, space, typography, useColors } from '../../theme/index.js';
import { Stack, Text } from '../ui/index.js';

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

/** A label above an input, and its problem or hint below. */
const Field = ({ label, hint, problem, grow, children }) => (
  <Stack gap="sm" grow={grow}>
    {label && <Text variant="smallStrong">{label}</Text>}
    {children}
    {problem && (
      <Text role="alert" variant="small" color="danger">
        {describeProblem(problem)}
      </Text>
    )}
    {hint && !problem && (
      <Text variant="small" color="secondary">
        {hint}
      </Text>
    )}
  </Stack>
);

export default Field;
