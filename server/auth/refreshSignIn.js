import { unauthorized } from '../http/errors.js';
import { digestOf } from '../infrastructure/digest.js';
import { findLapsedToken, lockRefreshToken, markDeviceSeen } from './deviceQueries.js';
import { findUser } from './queries.js';
import { signOutDevice } from './signOutDevices.js';
import { issueNextTokens } from './tokens.js';

const signedOut = () => unauthorized('unauthorized', 'This device was signed out.');
const expired = () => unauthorized('sign_in_expired', 'The sign-in has expired. Sign in again.');

// A refusal is returned, not thrown, so that the sign-out which goes with it is committed.
const rotate = async (services, tx, refreshToken) => {
  const digest = digestOf(services.settings, refreshToken);
  const held = (await lockRefreshToken(tx, digest)) ?? (await findLapsedToken(tx, digest));
  if (!held) return { refusal: signedOut() };
  if (held.spent) {
    // Its successor was used, so two parties hold this device's tokens.
    await signOutDevice(services, tx, held);
    return { refusal: signedOut() };
  }
  if (held.expired) return { refusal: expired() };

  await markDeviceSeen(tx, held.deviceId, held.generation);
  const tokens = await issueNextTokens(services, tx, held, refreshToken);
  return { signIn: { ...tokens, user: await findUser(tx, held.accountId) } };
};

/** A refresh token works until its successor is used, because an answer can be lost on the way. */
export const refreshSignIn = async (services, refreshToken) => {
  const { refusal, signIn } = await services.db.transaction(tx =>
    rotate(services, tx, refreshToken),
  );
  if (refusal) throw refusal;
  return signIn;
};
