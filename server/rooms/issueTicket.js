import { mayJoin, roomClosesAt } from '@alento/domain/policy.js';
import { againstRule, conflict, notFound } from '../http/errors.js';
import { photoUrl } from '../psychologists/photoUrl.js';
import { signJoinToken } from './joinTokens.js';
import { findRoom } from './queries.js';
import { relayAccess } from './relayAccess.js';

/** Everything that one device needs to hold the call. Taking it does not count as attending. */
export const issueTicket = async (services, { id: userId, role }, deviceId, roomId) => {
  const now = services.clock.now();
  const room = await findRoom(services.db, { roomId, userId, deviceId });
  if (!room) throw notFound();
  if (room.calledOff) throw conflict('room_closed', 'This session is no longer booked.');
  if (!mayJoin(room, now)) {
    throw againstRule(
      'outside_join_window',
      'The room is open from 10 minutes before the session until its end.',
    );
  }

  const expiresAt = new Date(roomClosesAt(room));
  return {
    token: await signJoinToken(services, roomId, { userId, role, deviceId }, expiresAt),
    roomId,
    expiresAt,
    ...relayAccess(services.settings, `${role} in ${roomId}`, expiresAt - now),
    startsAt: room.startsAt,
    endsAt: room.endsAt,
    peer: { displayName: room.peerName, photoUrl: photoUrl(room.peerPhotoId) },
  };
};
