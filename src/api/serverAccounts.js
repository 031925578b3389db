import { signInSchema } from '@alento/domain/schemas/users.js';
import { api } from './client.js';
import { send } from './transport.js';

const signInAt = (url, data) => send({ method: 'post', url, data, answer: signInSchema });

/** The Accounts port, on our own server. */
export const serverAccounts = {
  login: details => signInAt('/auth/login', details),
  code: details => signInAt('/auth/code', details),
  refresh: refreshToken => signInAt('/auth/refresh', { refreshToken }),
  deleteRequest: () => api.post('/deletion-requests'),
};
