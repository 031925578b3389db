import { TURNED_AWAY } from '@alento/domain/schemas/rooms.js';
import { SECOND } from '@alento/domain/time.js';
import { v4 as newId } from 'uuid';
import { backoff } from '../config/backoff.js';

const BEAT = 2 * SECOND;
const MOST_SILENT_BEATS = { joined: 3, joining: 8 };

const pauseAfter = backoff(SECOND / 2, 5 * SECOND);

/** Keeps a line to the room open, on one token, until `leave` or a refusal. */
export const openSignalling = (room, { roomId, token }, { onFrame, onDrop, onRefusal }) => {
  const visit = newId();
  let line;
  let state = 'joining';
  let resume = false;
  let failures = 0;
  let silentBeats = 0;
  let heartbeat;
  let retry;

  const hangUp = () => {
    clearInterval(heartbeat);
    clearTimeout(retry);
    state = 'joining';
    line.close();
  };

  const redialAfter = delay => {
    hangUp();
    retry = setTimeout(dial, delay);
    onDrop();
  };

  const fail = () => redialAfter(pauseAfter(failures++));

  // A socket whose network has gone stays open for minutes. Only silence gives it away.
  const beat = () => {
    silentBeats += 1;
    if (silentBeats > MOST_SILENT_BEATS[state]) fail();
    else if (state === 'joined') line.send({ type: 'ping' });
  };

  const hear = frame => {
    silentBeats = 0;
    if (frame.type === 'joined') {
      state = 'joined';
      resume = true;
      failures = 0;
    }
    onFrame(frame);
  };

  const dial = () => {
    silentBeats = 0;
    heartbeat = setInterval(beat, BEAT);
    line = room.connect(roomId, {
      onOpen: () => line.send({ type: 'join', token, visit, resume }),
      onFrame: hear,
      onClose: ({ code, reason }) => {
        if (code !== TURNED_AWAY) return fail();
        hangUp();
        return onRefusal(reason);
      },
    });
  };

  /** While the line is down a frame is dropped: what matters is said again when the two next meet. */
  const send = frame => {
    if (state === 'joined') line.send(frame);
  };

  dial();
  return {
    send,
    redial: () => redialAfter(0),
    leave: () => {
      send({ type: 'leave' });
      hangUp();
    },
  };
};
