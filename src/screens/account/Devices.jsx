import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedInDevices, useSignOutOtherDevices } from '../../api/services/devices.js';
import DeviceCard from '../../components/accounts/DeviceCard.jsx';
import ConfirmSheet from '../../components/layout/ConfirmSheet.jsx';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Button, Stack, Text } from '../../components/ui/index.js';

const Devices = () => {
  const { t } = useTranslation();
  const query = useSignedInDevices();
  const signOutOthers = useSignOutOtherDevices();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  return (
    <Screen width="form" title={t('accounts.rows.Devices')}>
      <Text color="secondary">{t('accounts.devices.message')}</Text>
      <Loaded query={query}>
        {devices => (
          <Stack>
            {devices.map(device => (
              <DeviceCard key={device.id} device={device} />
            ))}
            {devices.length > 2 && (
              <Button
                variant="plain"
                label={t('accounts.devices.signOutOthers')}
                onPress={() => setAsking(true)}
              />
            )}
          </Stack>
        )}
      </Loaded>
      {asking && (
        <ConfirmSheet
          destructive
          title={t('accounts.devices.signOutOthers')}
          message={t('accounts.devices.othersMessage')}
          confirmLabel={t('accounts.signOut.action')}
          mutation={signOutOthers}
          onConfirm={() => signOutOthers.mutate(undefined, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Screen>
  );
};

export default Devices;
