import { errors, jwtVerify, SignJWT } from 'jose';
import { digestOf } from '../infrastructure/digest.js';
import { turnedAway } from './dismissals.js';

// A key of their own, so that nothing else we sign can pass for a join token.
const keyFrom = settings => digestOf(settings, 'key for join tokens');

/** `holder` is `{ userId, role, deviceId }`. */
export const signJoinToken = ({ settings }, roomId, holder, expiresAt) =>
  new SignJWT(holder)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(roomId)
    .setExpirationTime(expiresAt)
    .sign(keyFrom(settings));

/** Gives the token's holder, or throws a Dismissal. */
export const readJoinToken = async ({ settings, clock }, roomId, token) => {
  try {
    const { payload } = await jwtVerify(token, keyFrom(settings), {
      algorithms: ['HS256'],
      audience: roomId,
      currentDate: clock.now(),
    });
    return { userId: payload.userId, role: payload.role, deviceId: payload.deviceId };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw turnedAway(error instanceof errors.JWTExpired ? 'room_expired' : 'token_refused');
  }
};
