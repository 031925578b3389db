import { useTranslation } from 'react-i18next';
import { Bar } from 'react-native-progress';
import { useColors } from '../../theme/index.js';
import { Stack, Text } from '../ui/index.js';

const SendingBar = ({ progress }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = Math.round(progress * 100);
  const label = t('psychologists.form.sending', { percent });
  return (
    <Stack accessible role="progressbar" aria-label={label} aria-valuenow={percent} gap="sm">
      <Bar
        progress={progress}
        animated={false}
        width={null}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.track}
      />
      <Text variant="small" color="secondary">
        {label}
      </Text>
    </Stack>
  );
};

export default SendingBar;
