import { createCall, situationOf } from '../../../../src/call/call.js';
import { createDevices } from '../../../../src/call/devices.js';
import { createFakeMedia } from './fakeMedia.js';

const TICKET = { roomId: 'a room', token: 'a token', iceServers: [] };

/** Someone in a memory room, with the real call logic and no screen. */
export const joinAsFakePeer = async (room, media = createFakeMedia()) => {
  const devices = createDevices(media);
  await devices.start();
  const call = createCall({ room, media, devices, ticket: TICKET });
  call.join();
  const state = call.store.getState;
  return { ...call, room, media, devices, state, situation: () => situationOf(state()) };
};
