import { useAccount, watchSignIn } from '../store/account.js';
import { signedOutMeanwhile } from './errors.js';
import { renewAccessToken } from './renewTokens.js';
import { send } from './transport.js';

const sendWith = (accessToken, request) =>
  send({
    ...request,
    headers: { Authorization: accessToken && `Bearer ${accessToken}`, ...request.headers },
  });

const sendAsUser = async request => {
  const { tokens } = useAccount.getState();
  const sameSignIn = watchSignIn();
  const body = await sendWith(tokens?.accessToken, request).catch(async error => {
    if (error.status !== 401 || !tokens || !sameSignIn()) throw error;
    return sendWith(await renewAccessToken(tokens), request);
  });
  // One person's answer must never reach the next person's screen, cache or downloads.
  if (!sameSignIn()) throw signedOutMeanwhile();
  return body;
};

const withBody = method => (url, data, options) => sendAsUser({ method, url, data, ...options });

/** Each call resolves with the answer's body or rejects with an ApiError. Options: see `send`. */
export const api = {
  get: (url, options) => sendAsUser({ method: 'get', url, ...options }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  delete: withBody('delete'),
};
