import { TURNED_AWAY } from '@alento/domain/schemas/rooms.js';

const NORMAL_CLOSURE = 1000;
const POLICY_VIOLATION = 1008;

/** Thrown to close a room's socket. Any other error is logged and closes it as our own fault. */
export class Dismissal extends Error {
  constructor(closeCode, reason) {
    super(reason);
    Object.assign(this, { closeCode, reason });
  }
}

export const turnedAway = reason => new Dismissal(TURNED_AWAY, reason);
export const brokeProtocol = reason => new Dismissal(POLICY_VIOLATION, reason);
export const noLongerNeeded = reason => new Dismissal(NORMAL_CLOSURE, reason);
