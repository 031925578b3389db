import { SECOND } from './time.js';

/** What both ends of the socket that carries notices agree on. */
export const LIVE_SOCKET = {
  path: '/notifications/live',
  // Apps cannot see the protocol's own pings, so a beat tells them that the line is alive.
  beatEvery: 25 * SECOND,
  // The close code for a bad token, or a device that was signed out.
  refused: 4401,
};
