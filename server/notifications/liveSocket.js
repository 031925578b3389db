// The app sends one frame, `{ type: 'listen', token }`. It is sent its latest notices, to catch up
// on what it missed, and from then on each new one.
import { LIVE_SOCKET } from '@alento/domain/liveSocket.js';
import { SECOND } from '@alento/domain/time.js';
import * as z from 'zod';
import { identifyCaller } from '../auth/identifyCaller.js';
import { signedOutTopic } from '../auth/signOutDevices.js';
import { parsed } from '../http/contract.js';
import { Refusal } from '../http/errors.js';
import { BUS_RESTORED } from '../infrastructure/bus.js';
import { readInbox } from './inbox.js';

const TRY_AGAIN = 1013;
const TOKEN_WITHIN = 10 * SECOND;

const openingSchema = z.object({ type: z.literal('listen'), token: z.string() });

const follow = async (services, socket, frame) => {
  const { token } = parsed(openingSchema, JSON.parse(frame));
  const { account } = await identifyCaller(services, token);
  if (socket.readyState !== socket.OPEN) return;

  const send = message => socket.send(JSON.stringify(message));
  const beat = setInterval(send, LIVE_SOCKET.beatEvery, { type: 'beat' });
  const stops = [
    () => clearInterval(beat),
    services.push.listen(account.id, send),
    services.bus.subscribe(signedOutTopic(account.deviceId), () =>
      socket.close(LIVE_SOCKET.refused),
    ),
    // Messages were lost in the gap; connecting again catches up on them.
    services.bus.subscribe(BUS_RESTORED, () => socket.close(TRY_AGAIN)),
  ];
  socket.once('close', () => stops.forEach(stop => stop()));

  // A sign-out just before the subscription would have gone unheard.
  await identifyCaller(services, token);
  send({ type: 'latest', notices: (await readInbox(services, account.id)).items });
};

const connect = (services, socket) => {
  const deadline = setTimeout(() => socket.close(TRY_AGAIN), TOKEN_WITHIN);
  socket.once('close', () => clearTimeout(deadline));
  socket.once('message', frame => {
    clearTimeout(deadline);
    follow(services, socket, frame).catch(err => {
      const refused = err instanceof Refusal || err instanceof SyntaxError;
      if (!refused) services.log.warn({ err }, 'live socket failed');
      socket.close(refused ? LIVE_SOCKET.refused : TRY_AGAIN);
    });
  });
};

export const liveSocket = { path: new RegExp(`^${LIVE_SOCKET.path}$`), maxPayload: 1024, connect };
