import { useTranslation } from 'react-i18next';
import { Bar } from 'react-native-progress';
import { useColors } from '../../theme/index.js';
import { Button, Row, Stack, Text } from '../ui/index.js';

const UploadProgress = ({ upload: { progress, stop } }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = Math.round(progress * 100);
  const label = t('content.editor.uploading', { percent });
  return (
    <Row>
      <Stack
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="sm"
        grow
      >
        <Text variant="smallStrong">{label}</Text>
        <Bar
          progress={progress}
          width={null}
          borderWidth={0}
          animated={false}
          color={colors.primary}
          unfilledColor={colors.track}
        />
      </Stack>
      <Button small variant="outline" label={t('content.editor.stopUpload')} onPress={stop} />
    </Row>
  );
};

export default UploadProgress;
