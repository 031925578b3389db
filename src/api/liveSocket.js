import { LIVE_SOCKET } from '@alento/domain/liveSocket.js';
import { SECOND } from '@alento/domain/time.js';
import { backoff } from '../config/backoff.js';
import { useAccount } from '../store/account.js';
import { onReconnect } from '../store/connection.js';
import { renewAccessToken } from './renewTokens.js';
import { socketAddress } from './transport.js';

const pauseAfter = backoff(SECOND, 30 * SECOND);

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

  const retry = refusedTokens => {
    hangUp();
    after(pauseAfter(failures), async () => {
      // A refused renewal signs the user out, which stops this. Any other failure is tried again.
      if (refusedTokens) await Promise.allSettled([renewAccessToken(refusedTokens)]);
      connect();
    });
    failures += 1;
  };

  const connect = () => {
    hangUp();
    const { tokens } = useAccount.getState();
    if (stopped || !tokens) return;
    const expectFrame = () => after(2 * LIVE_SOCKET.beatEvery, () => retry());
    socket = Object.assign(new WebSocket(socketAddress(LIVE_SOCKET.path)), {
      onopen: () => socket.send(JSON.stringify({ type: 'listen', token: tokens.accessToken })),
      onclose: ({ code }) => retry(code === LIVE_SOCKET.refused && tokens),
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
