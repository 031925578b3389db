import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { canChoose } from '../../call/devices.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Row } from '../ui/index.js';
import DeviceControls from './DeviceControls.jsx';
import RoundButton from './RoundButton.jsx';

const useUnreadCount = (call, reading) => {
  const received = useStore(call.store, state => state.messages.filter(({ mine }) => !mine).length);
  const [read, setRead] = useState(0);
  if (reading && read !== received) setRead(received);
  return received - read;
};

const Tray = ({ call, devices, chatting, onChat, onAdjust, onLeave }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const adjustable = useStore(devices.store, state => Object.values(state).some(canChoose));
  const unread = useUnreadCount(call, chatting);
  const news = unread > 0 && t('call.chat.unread', { count: unread });
  useAnnouncement(news);
  return (
    <Row justify="space-evenly" gap="xs" style={styles.tray}>
      <DeviceControls devices={devices} />
      <RoundButton
        icon="chatbubble"
        look={chatting ? 'active' : 'idle'}
        label={news || t('call.chat.title')}
        badge={news && String(unread)}
        aria-expanded={chatting}
        onPress={onChat}
      />
      {adjustable && (
        <RoundButton icon="options" label={t('call.check.title')} onPress={onAdjust} />
      )}
      <RoundButton icon="call" look="leave" label={t('call.leave')} onPress={onLeave} />
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  tray: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 406,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.stageCard,
  },
}));

export default Tray;
