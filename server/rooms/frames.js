import { RateLimiterMemory } from 'rate-limiter-flexible';
import { brokeProtocol } from './dismissals.js';

export const MAX_FRAME_BYTES = 128 * 1024;

const BYTES_PER_POINT = 2048;
const allowance = new RateLimiterMemory({ points: 300, duration: 10 });

/** Rejects once the socket has sent too much. A long frame counts as several. */
export const countFrame = (socketId, bytes) =>
  allowance.consume(socketId, 1 + Math.floor(bytes.length / BYTES_PER_POINT));

export const readFrame = (schema, bytes) => {
  try {
    return schema.parse(JSON.parse(bytes));
  } catch {
    throw brokeProtocol('invalid_frame');
  }
};

const BASIC_FRAMES = ['offer', 'answer', 'ice', 'peer-left'];

/** A client asks for the frames beyond the basic ones by naming its visit as it joins. */
export const isUnderstood = (frame, join) =>
  Boolean(join.visit) || BASIC_FRAMES.includes(frame.type);
