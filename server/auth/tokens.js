import { randomBytes } from 'node:crypto';
import { digestOf } from '../infrastructure/digest.js';
import { insertTokens } from './deviceQueries.js';

const TOKEN_BYTES = 32;

// A refresh token starts with its device's id, which is all that signing out needs.
const issueTokens = async (settings, tx, { deviceId, generation, secret }) => {
  const accessToken = randomBytes(TOKEN_BYTES).toString('base64url');
  const refreshToken = `${deviceId}.${secret.toString('base64url')}`;
  await insertTokens(tx, deviceId, {
    accessDigest: digestOf(settings, accessToken),
    refreshDigest: digestOf(settings, refreshToken),
    generation,
  });
  return { accessToken, refreshToken };
};

export const issueFirstTokens = ({ settings }, tx, deviceId) =>
  issueTokens(settings, tx, { deviceId, generation: 0, secret: randomBytes(TOKEN_BYTES) });

/** A refresh token always has the same successor, so repeating a refresh cannot fork the chain. */
export const issueNextTokens = ({ settings }, tx, { deviceId, generation }, refreshToken) =>
  issueTokens(settings, tx, {
    deviceId,
    generation: generation + 1,
    secret: digestOf(settings, `successor of ${refreshToken}`),
  });
