import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ports } from '../../ports/index.js';
import { unlock } from '../../store/pin.js';
import { Text } from '../ui/index.js';
import PinKey from './PinKey.jsx';

/** Asks for a face or a finger as it appears, and again when pressed. */
const BiometricKey = () => {
  const { t } = useTranslation();
  const prompt = t('privacy.lock.biometricPrompt');
  const cancel = t('privacy.lock.usePin');
  const { mutate: ask, isError } = useMutation({
    mutationFn: async () => (await ports.biometrics.confirm({ prompt, cancel })) && unlock(),
  });

  useEffect(() => {
    ask();
  }, [ask]);

  return isError ? (
    <Text role="alert" variant="caption" color="secondary" center>
      {cancel}
    </Text>
  ) : (
    <PinKey icon="finger-print" label={prompt} onPress={ask} />
  );
};

export default BiometricKey;
