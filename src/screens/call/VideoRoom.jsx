import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoomEntry } from '../../api/services/rooms.js';
import CallEnded, { isEnding } from '../../components/call/CallEnded.jsx';
import Lobby from '../../components/call/Lobby.jsx';
import Room from '../../components/call/Room.jsx';
import LoadFailure from '../../components/layout/LoadFailure.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Skeleton } from '../../components/ui/index.js';
import { useDevices } from '../../hooks/call/useDevices.js';
import { useCurtain } from '../../store/curtain.js';
import { ColorScheme } from '../../theme/index.js';

const Attendance = ({ ticket, switches }) => {
  // 'lobby', 'room', or the reason that the call ended. Nobody rejoins from behind the app's lock.
  const [place, setPlace] = useState(switches && !useCurtain.getState().drawn ? 'room' : 'lobby');
  const shown = useIsFocused();
  const devices = useDevices({
    wanted: place === 'room' || (place === 'lobby' && shown),
    switches,
  });

  if (place === 'lobby')
    return <Lobby ticket={ticket} devices={devices} onEnter={() => setPlace('room')} />;
  if (place !== 'room') return <CallEnded reason={place} onRejoin={() => setPlace('lobby')} />;
  return (
    <ColorScheme value="dark">
      <Room ticket={ticket} devices={devices} onEnd={setPlace} />
    </ColorScheme>
  );
};

const VideoRoom = ({ route }) => {
  const { t } = useTranslation();
  const entry = useRoomEntry(route.params.id);

  if (entry.data) return <Attendance key={entry.data.ticket.roomId} {...entry.data} />;
  if (isEnding(entry.error?.code)) return <CallEnded reason={entry.error.code} />;
  return (
    <Screen title={t('call.room')}>
      {entry.error ? <LoadFailure query={entry} /> : <Skeleton rows={2} height={220} />}
    </Screen>
  );
};

export default VideoRoom;
