import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DeviceSetup from '../../components/call/DeviceSetup.jsx';
import { Button, Callout } from '../../components/ui/index.js';
import { useDevices } from '../../hooks/call/useDevices.js';
import { useGoBack } from '../../hooks/useRoutes.js';

const DeviceCheck = () => {
  const { t } = useTranslation();
  const devices = useDevices({ wanted: useIsFocused() });
  const goBack = useGoBack();
  return (
    <DeviceSetup
      title={t('call.check.title')}
      devices={devices}
      action={<Button label={t('common.done')} onPress={goBack} />}
    >
      <Callout icon="lock-closed" message={t('call.check.private')} />
    </DeviceSetup>
  );
};

export default DeviceCheck;
