import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { ports } from '../../ports/index.js';
import { Button, Callout, Row, Stack, Text } from '../ui/index.js';

/** Says why a device did not open, how to mend that, and that the call can go on without it. */
const DeviceProblem = ({ kind, problem, onRetry }) => {
  const { t } = useTranslation();
  const { openSettings } = ports.media;
  const denied = problem === 'denied';
  return (
    <Stack gap="sm" role="alert">
      <Callout
        tone="warning"
        title={t(`call.problem.${kind}.${problem}`)}
        message={t(`call.without.${kind}`)}
      >
        <Text variant="small">
          {denied && !openSettings
            ? t('call.browserSteps', { device: t(`call.device.${kind}`) })
            : t(`call.remedy.${problem}`)}
        </Text>
      </Callout>
      <Row gap="sm" wrap>
        {denied && openSettings && (
          <Button
            small
            grow
            variant="outline"
            label={t('call.openSettings')}
            onPress={() => openSettings().catch(showError)}
          />
        )}
        <Button small grow variant="tinted" label={t('common.retry')} onPress={onRetry} />
      </Row>
    </Stack>
  );
};

export default DeviceProblem;
