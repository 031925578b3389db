import { useAccount } from '../store/account.js';
import { renewAccessToken } from './renewTokens.js';
import { send } from './transport.js';

const sendWith = (accessToken, request) =>
  send({
    ...request,
    headers: { Authorization: accessToken && `Bearer ${accessToken}`, ...request.headers },
  });

const sendAsUser = async request => {
  const { tokens, user } = useAccount.getState();
  try {
    return await sendWith(tokens?.accessToken, request);
  } catch (error) {
    if (error.status !== 401 || !tokens) throw error;
    const accessToken = await renewAccessToken(tokens.accessToken);
    // One person's request must never be repeated in the next person's name.
    if (useAccount.getState().user?.id !== user?.id) throw error;
    return sendWith(accessToken, request);
  }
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
