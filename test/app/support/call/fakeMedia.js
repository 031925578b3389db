import { View } from 'react-native';
import { FakeConnection } from './FakeConnection.js';

const fakeCapture = (kind, sourceId = 'user') => {
  const track = {
    kind,
    enabled: true,
    addEventListener: (event, listener) => (track.unplug = listener),
  };
  const capture = { track, stream: {}, sourceId, live: true, stop: () => (capture.live = false) };
  return capture;
};

/** A phone's media. Set `problems[kind]` to refuse a device, or `reachable` to block the link. */
export const createFakeMedia = () => {
  const whileRunning = name => () => {
    media.running.add(name);
    return () => media.running.delete(name);
  };
  const media = {
    problems: {},
    reachable: true,
    captures: [],
    connections: [],
    running: new Set(),
    liveKinds: () => media.captures.filter(({ live }) => live).map(({ track }) => track.kind),

    open: async (kind, sourceId) => {
      if (media.problems[kind]) return { problem: media.problems[kind] };
      media.captures.push(fakeCapture(kind, sourceId));
      return { capture: media.captures.at(-1) };
    },
    listSources: async kind => (kind === 'video' ? [{ id: 'user' }, { id: 'environment' }] : []),
    openSettings: jest.fn(async () => {}),
    watchLevel: whileRunning('level'),
    createConnection: () => {
      media.connections.push(new FakeConnection(() => media.reachable));
      return media.connections.at(-1);
    },
    createStream: () => ({}),
    startCallMode: whileRunning('call mode'),
    keepMicrophoneInBackground: whileRunning('background microphone'),
    Picture: View,
    Sound: null,
  };
  return media;
};
