import { mayJoin, roomClosesAt } from '@alento/domain/policy.js';
import { turnedAway } from './dismissals.js';
import { claimSeat, findRoom, markJoined } from './queries.js';

// Past the end, the room is only for someone who was already in the call.
const isOpen = (room, now) => (room.joinedAt ? now < roomClosesAt(room) : mayJoin(room, now));

/** Seats the holder of a token and records that they came. Gives their turn, or throws a Dismissal. */
export const takeSeat = async ({ db, clock }, entrant) => {
  const now = clock.now();
  const room = await findRoom(db, entrant);
  if (!room) throw turnedAway('token_refused');
  if (!room.signedIn) throw turnedAway('signed_out');
  if (room.calledOff) throw turnedAway('room_closed');
  if (!isOpen(room, now)) throw turnedAway('room_expired');

  const seat = await claimSeat(db, { ...entrant, closesAt: new Date(roomClosesAt(room)) });
  if (!seat) throw turnedAway('replaced');
  if (!room.joinedAt) await markJoined(db, entrant, now);
  return seat.turn;
};
