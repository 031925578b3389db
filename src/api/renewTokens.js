import { ports } from '../ports/index.js';
import { deviceIdOf, endSignIn, keepTokens, loadSignIn, storedTokens } from '../store/account.js';
import { showToast } from '../store/toast.js';
import { describeError, signedOutMeanwhile } from './errors.js';

/** The newest tokens of the same sign-in, unless it has left the device. */
const latestOf = async tokens => {
  const stored = await storedTokens();
  if (deviceIdOf(stored) === deviceIdOf(tokens)) return stored;
  // A browser's storage can be cleared under an open tab, and no message says so.
  await loadSignIn();
  throw signedOutMeanwhile();
};

const renew = async refused => {
  const tokens = await latestOf(refused);
  // Another call, or another tab, was here first.
  if (tokens.accessToken !== refused.accessToken) return tokens.accessToken;

  const renewed = await ports.accounts
    .refresh(tokens.refreshToken)
    .finally(() => latestOf(tokens))
    .catch(async error => {
      // Only a refusal signs the user out, never a network error.
      if (error.status === 401) {
        await endSignIn({ keepUnsent: error.code === 'sign_in_expired' });
        showToast(describeError(error), { tone: 'info' });
      }
      throw error;
    });
  await keepTokens(renewed);
  return renewed.accessToken;
};

const renewals = new Map();

/** Gives an access token in place of refused tokens. Callers that ask together share one refresh. */
export const renewAccessToken = refused => {
  const deviceId = deviceIdOf(refused);
  if (!renewals.has(deviceId)) {
    const renewal = ports.secureStore.exclusively(() => renew(refused));
    renewals.set(
      deviceId,
      renewal.finally(() => renewals.delete(deviceId)),
    );
  }
  return renewals.get(deviceId);
};
