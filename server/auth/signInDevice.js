import { randomBytes } from 'node:crypto';
import { digestOf } from '../infrastructure/digest.js';
import { findUser, insertDevice, insertTokens } from './queries.js';

const newToken = () => randomBytes(32).toString('base64url');

/** Opens the account on a new device. The caller has already proved who is asking. */
export const signInDevice = async ({ settings }, tx, accountId) => {
  const device = await insertDevice(tx, accountId);
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await insertTokens(tx, device.id, {
    accessDigest: digestOf(settings, accessToken),
    refreshDigest: digestOf(settings, refreshToken),
  });
  return { accessToken, refreshToken, user: await findUser(tx, accountId) };
};
