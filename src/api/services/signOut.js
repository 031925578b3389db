import { useMutation, useQuery } from '@tanstack/react-query';
import { ports } from '../../ports/index.js';
import { deviceIdOf, endSignIn, useAccount } from '../../store/account.js';
import { showError, throwStorageFailure } from '../errors.js';
import { refresh } from '../queryClient.js';
import { send } from '../transport.js';

const UNTOLD = 'signed-out/';

/** Needs no connection: it leaves a note, which `useTellSignOuts` takes to the server. */
export const useSignOut = ({ keepUnsent } = {}) =>
  useMutation({
    mutationFn: async () => {
      const deviceId = deviceIdOf(useAccount.getState().tokens);
      await ports.storage
        .setItem(UNTOLD + deviceId, 'untold')
        .finally(() => endSignIn({ keepUnsent }))
        .catch(throwStorageFailure);
    },
    onSettled: () => refresh('signOuts'),
    onError: showError,
  });

const tellSignOuts = async () => {
  const notes = (await ports.storage.getAllKeys()).filter(key => key.startsWith(UNTOLD));
  for (const note of notes) {
    const data = { deviceId: note.slice(UNTOLD.length) };
    await send({ method: 'post', url: '/auth/sign-out', data });
    await ports.storage.removeItem(note);
  }
  return notes.length;
};

/** A query, so that it runs again on reconnection and on return to the app. */
export const useTellSignOuts = () =>
  useQuery({ queryKey: ['signOuts'], queryFn: tellSignOuts, staleTime: 0, gcTime: 0 });
