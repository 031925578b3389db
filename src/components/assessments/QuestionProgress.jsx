import { useTranslation } from 'react-i18next';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useColors } from '../../theme/index.js';
import { Stack, Text } from '../ui/index.js';

const QuestionProgress = ({ number, total }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('wellbeing.runner.position', { number, total });
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={number}
      gap="sm"
    >
      <Text variant="label" color="deep">
        {label}
      </Text>
      <Bar
        progress={number / total}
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

export default QuestionProgress;
