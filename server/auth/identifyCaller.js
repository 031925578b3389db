import { unauthorized } from '../http/errors.js';
import { digestOf } from '../infrastructure/digest.js';
import { findCaller } from './queries.js';

/** Gives `{ account: { id, email, deviceId }, user }` for a live access token, or throws a 401. */
export const identifyCaller = async ({ db, settings }, accessToken) => {
  const caller = accessToken && (await findCaller(db, digestOf(settings, accessToken)));
  if (!caller) throw unauthorized('unauthorized', 'Sign in to continue.');
  const { deviceId, ...user } = caller;
  return { account: { id: user.id, email: user.email, deviceId }, user: user.role ? user : null };
};
