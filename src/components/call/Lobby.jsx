import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOffline } from '../../store/connection.js';
import { Avatar, Button, Icon, Row, Stack, Text } from '../ui/index.js';
import DeviceSetup from './DeviceSetup.jsx';

const TIPS = {
  quiet: 'leaf-outline',
  headphones: 'headset-outline',
  private: 'lock-closed-outline',
};

const Lobby = ({ ticket, devices, onEnter }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();

  const intro = (
    <Row>
      <Avatar name={ticket.peer.displayName} photoUrl={ticket.peer.photoUrl} size={44} />
      <Stack gap="none" grow>
        <Text variant="strong">{t('call.with', { name: ticket.peer.displayName })}</Text>
        <Text variant="small" color="secondary">
          {`${format.timeRange(ticket)} · ${format.zone(ticket.startsAt)}`}
        </Text>
      </Stack>
    </Row>
  );
  const enter = (
    <Button
      icon="enter-outline"
      label={t('call.lobby.enter')}
      onPress={() => (offline ? showError({ code: 'offline' }) : onEnter())}
    />
  );

  return (
    <DeviceSetup title={t('call.lobby.title')} intro={intro} devices={devices} action={enter}>
      <Stack gap="sm">
        {Object.entries(TIPS).map(([tip, icon]) => (
          <Row key={tip} align="flex-start">
            <Icon name={icon} size={18} color="link" />
            <Text variant="small" color="secondary">
              {t(`call.tips.${tip}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </DeviceSetup>
  );
};

export default Lobby;
