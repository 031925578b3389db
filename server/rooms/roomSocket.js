import { randomUUID } from 'node:crypto';
import { joinFrameSchema, roomFrameSchema } from '@alento/domain/schemas/rooms.js';
import { SECOND } from '@alento/domain/time.js';
import { brokeProtocol, Dismissal, noLongerNeeded } from './dismissals.js';
import { countFrame, isUnderstood, MAX_FRAME_BYTES, readFrame } from './frames.js';
import { Occupant } from './Occupant.js';

const JOIN_WITHIN = 10 * SECOND;
const MAX_UNREAD_BYTES = 8 * MAX_FRAME_BYTES;
const OUR_FAULT = { closeCode: 1011, reason: 'server_error' };

const connect = (services, socket, { roomId }) => {
  const socketId = randomUUID();
  const subscriptions = [];
  let join = null;
  let over = false;
  let steps = Promise.resolve();

  const finish = departure => {
    if (over) return;
    over = true;
    clearTimeout(joinDeadline);
    // The step in progress may yet subscribe or take a seat.
    steps
      .then(() => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        return occupant.depart(departure);
      })
      .catch(err => services.log.warn({ err }, 'departure from a room not announced'));
  };

  const dismiss = error => {
    const expected = error instanceof Dismissal;
    if (!expected) services.log.error({ err: error }, 'room socket failed');
    const { closeCode, reason } = expected ? error : OUR_FAULT;
    socket.close(closeCode, reason);
    finish({ dropped: !['left', 'signed_out'].includes(reason) });
  };

  // One step at a time: frames keep their order, and those that follow `join` wait for its outcome.
  const inTurn = step => {
    steps = steps.then(() => (over ? undefined : step())).catch(dismiss);
  };

  const send = frame => {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) throw brokeProtocol('not_reading');
    if (isUnderstood(frame, join)) socket.send(JSON.stringify(frame));
  };

  const follow = (topic, step) =>
    subscriptions.push(services.bus.subscribe(topic, news => inTurn(() => step(news))));

  const receive = bytes => {
    if (!join) {
      join = readFrame(joinFrameSchema, bytes);
      clearTimeout(joinDeadline);
      return occupant.join(join);
    }
    const frame = readFrame(roomFrameSchema, bytes);
    if (frame.type === 'leave') throw noLongerNeeded('left');
    return frame.type === 'ping' ? send({ type: 'pong' }) : occupant.relay(frame);
  };

  const occupant = new Occupant(services, roomId.toLowerCase(), { send, follow });
  const joinDeadline = setTimeout(() => dismiss(brokeProtocol('join_expected')), JOIN_WITHIN);

  socket.on('message', bytes => {
    if (over) return;
    countFrame(socketId, bytes).catch(() => dismiss(brokeProtocol('too_many_frames')));
    inTurn(() => receive(bytes));
  });
  socket.on('close', () => inTurn(() => finish({ dropped: true })));
};

export const roomSocket = {
  path: /^\/rooms\/(?<roomId>[^/]+)$/,
  maxPayload: MAX_FRAME_BYTES,
  connect,
};
