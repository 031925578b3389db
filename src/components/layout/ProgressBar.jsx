import { Bar } from 'react-native-progress';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useColors } from '../../theme/index.js';
import { Stack, Text } from '../ui/index.js';

/** `label` says in words how far `value` is on its way to `max`. */
const ProgressBar = ({ label, value, max }) => {
  const colors = useColors();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      gap="sm"
    >
      <Text variant="label" color="deep">
        {label}
      </Text>
      <Bar
        progress={value / max}
        animated={!useReducedMotion()}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.track}
      />
    </Stack>
  );
};

export default ProgressBar;
