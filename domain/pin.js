import { MINUTE } from './time.js';

export const PIN_LENGTH = 4;
export const PIN_TRIES = 5;
/** The choices for how long the app may be out of sight before it locks. */
export const LOCK_DELAYS = [0, MINUTE, 5 * MINUTE, 15 * MINUTE];
export const DEFAULT_LOCK_DELAY = MINUTE;

/** 0000, 1234, 9876 and the like: what anyone would spend their few tries on. */
export const isObviousPin = pin =>
  new Set(pin).size === 1 || ['01234567890', '09876543210'].some(run => run.includes(pin));
