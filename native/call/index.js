import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { openSettings } from 'react-native-permissions';
import { MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import { serverRoom } from '../../src/api/serverRoom.js';
import { listSources, open } from './capture.js';
import { runMicrophoneService } from './microphoneService.js';
import { Picture } from './Picture.jsx';
import { watchLevel } from './watchLevel.js';

// Its video mode keeps the screen on, and picks the loudspeaker unless there are headphones.
const startCallMode = () => {
  InCallManager.start({ media: 'video' });
  return () => InCallManager.stop();
};

export const callPorts = {
  room: serverRoom,
  media: {
    open,
    listSources,
    watchLevel,
    openSettings: () => openSettings('application'),
    createConnection: configuration => new RTCPeerConnection(configuration),
    createStream: () => new MediaStream(),
    startCallMode,
    // On iOS the audio background mode in Info.plist does this.
    keepMicrophoneInBackground: Platform.OS === 'android' ? runMicrophoneService : null,
    Picture,
    Sound: null,
  },
};
