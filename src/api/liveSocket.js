import { LIVE_SOCKET } from '@alento/domain/liveSocket.js';
import { SECOND } from '@alento/domain/time.js';
import { useAccount } from '../store/account.js';
import { onReconnect } from '../store/connection.js';
import { renewAccessToken } from './renewTokens.js';
import { socketAddress } from './transport.js';

const LONGEST_PAUSE = 30 * SECOND;

// The random part keeps every app from returning at once after a restart.
const pauseAfter = failures =>
  Math.min(2 ** failures * SECOND, LONGEST_PAUSE) * (0.5 + Math.random() / 2);

/** Hands the listener each PushMessage from our server, and reconnects until it is stopped. */
export const listenLive = listener => {
  let socket = null;
  let timer;
  let failures = 0;
  let stopped = false;

  const after = (delay, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  };

  const hangUp = () => {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  };

  const retry = refusedToken => {
    hangUp();
    after(pauseAfter(failures), async () => {
      // A refused renewal signs the user out, which stops this. Any other failure is tried again.
      if (refusedToken) await Promise.allSettled([renewAccessToken(refusedToken)]);
      connect();
    });
    failures += 1;
  };

  const connect = () => {
    hangUp();
    const token = useAccount.getState().tokens?.accessToken;
    if (stopped || !token) return;
    const expectFrame = () => after(2 * LIVE_SOCKET.beatEvery, () => retry());
    socket = Object.assign(new WebSocket(socketAddress(LIVE_SOCKET.path)), {
      onopen: () => socket.send(JSON.stringify({ type: 'listen', token })),
      onclose: ({ code }) => retry(code === LIVE_SOCKET.refused && token),
      onmessage: ({ data }) => {
        failures = 0;
        expectFrame();
        const message = JSON.parse(data);
        if (message.notices) listener(message);
      },
    });
    expectFrame();
  };

  const stopWatching = onReconnect(connect);
  connect();
  return () => {
    stopped = true;
    stopWatching();
    hangUp();
  };
};
