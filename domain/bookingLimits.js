import { MAX_FUTURE_SESSIONS } from './policy.js';
import { overlaps } from './slots.js';
import { toMs } from './time.js';

/** Why a client who holds these booked sessions cannot take the slot, or null. */
export const clientObstacle = (sessions, slot, now) => {
  if (sessions.some(session => overlaps(session, slot))) return 'client_overlap';
  const future = sessions.filter(session => toMs(session.startsAt) > toMs(now));
  return future.length >= MAX_FUTURE_SESSIONS ? 'booking_limit' : null;
};
