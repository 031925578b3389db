import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCall } from '../../hooks/call/useCall.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { space, themedStyles } from '../../theme/index.js';
import LeaveGuard from '../layout/LeaveGuard.jsx';
import { Sheet } from '../ui/index.js';
import Conversation from './Conversation.jsx';
import DeviceList from './DeviceList.jsx';
import RoomHeader from './RoomHeader.jsx';
import RoomNotices from './RoomNotices.jsx';
import Stage from './Stage.jsx';
import Tray from './Tray.jsx';

const Room = ({ ticket, devices, onEnd }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWideWindow();
  const call = useCall(ticket, devices, onEnd);
  const [chatting, setChatting] = useState(false);
  const [draft, setDraft] = useState('');
  const [adjusting, setAdjusting] = useState(false);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.room}>
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.column}>
        <RoomHeader ticket={ticket} />
        <RoomNotices
          ticket={ticket}
          call={call}
          devices={devices}
          onMend={() => setAdjusting(true)}
        />
        <View style={[styles.middle, wide && styles.sideBySide]}>
          <Stage peer={ticket.peer} call={call} devices={devices} compact={chatting && !wide} />
          {chatting && (
            <Conversation
              call={call}
              peer={ticket.peer}
              draft={draft}
              onDraft={setDraft}
              onClose={() => setChatting(false)}
              style={wide ? styles.chatBeside : styles.chatBelow}
            />
          )}
        </View>
        <Tray
          call={call}
          devices={devices}
          chatting={chatting}
          onChat={() => setChatting(!chatting)}
          onAdjust={() => setAdjusting(true)}
          onLeave={() => onEnd('left')}
        />
      </SafeAreaView>
      {adjusting && (
        <Sheet title={t('call.check.title')} onClose={() => setAdjusting(false)}>
          <DeviceList devices={devices} />
        </Sheet>
      )}
      {/* A stray swipe or press of Back must not hang up. */}
      <LeaveGuard
        title={t('call.leaveQuestion')}
        confirmLabel={t('call.leave')}
        keepLabel={t('call.stay')}
      />
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(colors => ({
  room: { flex: 1, backgroundColor: colors.stage },
  column: { flex: 1, gap: space.sm, padding: space.md },
  middle: { flex: 1, gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  chatBeside: { width: 340 },
  // With the keyboard up, it is the picture that gives way.
  chatBelow: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
}));

export default Room;
