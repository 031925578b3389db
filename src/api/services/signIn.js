import { useMutation } from '@tanstack/react-query';
import { ports } from '../../ports/index.js';
import { beginSignIn } from '../../store/account.js';
import { api } from '../client.js';
import { throwStorageFailure } from '../errors.js';

export const useRequestCode = () =>
  useMutation({ mutationFn: email => api.post('/auth/code/request', { email }) });

/** `method` is 'login' or 'code': see ports/accounts.js. */
export const useSignIn = method =>
  useMutation({
    mutationFn: async details =>
      beginSignIn(await ports.accounts[method](details)).catch(throwStorageFailure),
  });
