import { ports } from '../ports/index.js';
import { endSignIn, keepTokens, storedTokens, useAccount } from '../store/account.js';
import { showToast } from '../store/toast.js';
import { ApiError, describeError } from './errors.js';

const signedOut = () => new ApiError({ code: 'unauthorized', status: 401 });

const renew = async refusedAccessToken => {
  const tokens = await storedTokens();
  if (!tokens) throw signedOut();
  // Another call, or another tab, was here first.
  if (tokens.accessToken !== refusedAccessToken) return tokens.accessToken;

  const stillHoldsDevice = async () =>
    useAccount.getState().tokens && (await storedTokens())?.refreshToken === tokens.refreshToken;
  const renewed = await ports.accounts.refresh(tokens.refreshToken).catch(async error => {
    // Only a refusal signs the user out, never a network error.
    if (error.status === 401 && (await stillHoldsDevice())) {
      await endSignIn({ keepUnsent: error.code === 'sign_in_expired' });
      showToast(describeError(error), { tone: 'info' });
    }
    throw error;
  });
  if (!(await stillHoldsDevice())) throw signedOut();
  await keepTokens(renewed);
  return renewed.accessToken;
};

let renewal = null;

/** Gives an access token in place of a refused one. Callers that ask together share one refresh. */
export const renewAccessToken = refusedAccessToken => {
  renewal ??= ports.secureStore
    .exclusively(() => renew(refusedAccessToken))
    .finally(() => (renewal = null));
  return renewal;
};
