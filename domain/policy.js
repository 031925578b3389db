import { ageOn, DAY, HOUR, localDate, MINUTE, toMs } from './time.js';

export const ADULT_AGE = 18;
export const BOOKING_NOTICE = 12 * HOUR;
export const BOOKING_HORIZON = 14 * DAY;
const CHANGE_NOTICE = 24 * HOUR;
export const MAX_FUTURE_SESSIONS = 3;
export const JOIN_EARLY = 10 * MINUTE;
/** How long a call may run past its end. The session is settled then. */
export const OVERRUN = 15 * MINUTE;

export const isAdult = (birthDate, timeZone, now) =>
  ageOn(birthDate, localDate(now, timeZone)) >= ADULT_AGE;

export const isUpcoming = (session, now) =>
  session.status === 'booked' && toMs(now) < toMs(session.endsAt);

/** The last instant at which a client may cancel or reschedule. */
export const changeDeadline = ({ startsAt }) => toMs(startsAt) - CHANGE_NOTICE;
export const isPastChangeDeadline = (session, now) => toMs(now) > changeDeadline(session);
export const clientMayChange = (session, now) =>
  session.status === 'booked' && !isPastChangeDeadline(session, now);

export const mayAnnounceAbsence = (session, now) =>
  isUpcoming(session, now) && isPastChangeDeadline(session, now);

export const joinOpensAt = ({ startsAt }) => toMs(startsAt) - JOIN_EARLY;
export const mayJoin = (session, now) =>
  isUpcoming(session, now) && toMs(now) >= joinOpensAt(session);
export const roomClosesAt = ({ endsAt }) => toMs(endsAt) + OVERRUN;
