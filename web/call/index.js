import { serverRoom } from '../../src/api/serverRoom.js';
import { listSources, open, watchLevel } from './capture.js';
import { keepScreenAwake } from './keepScreenAwake.js';
import { Picture, Sound } from './players.jsx';

export const callPorts = {
  room: serverRoom,
  media: {
    open,
    listSources,
    watchLevel,
    openSettings: null,
    createConnection: configuration => new RTCPeerConnection(configuration),
    createStream: () => new MediaStream(),
    startCallMode: keepScreenAwake,
    keepMicrophoneInBackground: null,
    Picture,
    Sound,
  },
};
