import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { useSignOutDevice } from '../../api/services/devices.js';
import { useFormat } from '../../hooks/useFormat.js';
import { showToast } from '../../store/toast.js';
import { Button, Card, IconDisc, Row, Stack, Tag, Text } from '../ui/index.js';

const PHONE_SYSTEMS = ['Android', 'iOS'];

const nameOf = (t, { system, browser }) => {
  if (!system) return browser ?? t('accounts.devices.unknown');
  return browser
    ? t('accounts.devices.browserOn', { browser, system })
    : t('accounts.devices.appOn', { system });
};

const DeviceCard = ({ device }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const signOut = useSignOutDevice();
  const name = nameOf(t, device);
  const onSuccess = () => showToast(t('accounts.devices.signedOut'));
  return (
    <Card compact>
      <Row align="flex-start">
        <IconDisc
          square
          icon={PHONE_SYSTEMS.includes(device.system) ? 'phone-portrait-outline' : 'laptop-outline'}
        />
        <Stack gap="xs" align="flex-start" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="small" color="secondary">
            {t('accounts.devices.since', { date: format.dayOf(device.signedInAt, 'withYear') })}
          </Text>
          {device.current ? (
            <Tag tone="success" icon="checkmark" label={t('accounts.devices.current')} />
          ) : (
            <Text variant="small" color="secondary">
              {t('accounts.devices.lastSeen', {
                when: format.instant(device.lastSeenAt, 'dayMonth'),
              })}
            </Text>
          )}
        </Stack>
      </Row>
      {!device.current && (
        <Button
          small
          variant="danger"
          label={t('accounts.signOut.action')}
          aria-label={`${t('accounts.signOut.action')}: ${name}`}
          busy={signOut.isPending}
          onPress={() => signOut.mutate(device.id, { onSuccess, onError: showError })}
        />
      )}
    </Card>
  );
};

export default DeviceCard;
