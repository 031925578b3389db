import { useMutation, useQuery } from '@tanstack/react-query';
import { ports } from '../../ports/index.js';
import { endSignIn, useAccount } from '../../store/account.js';
import { showError } from '../errors.js';
import { refresh } from '../queryClient.js';
import { send } from '../transport.js';

const UNTOLD = 'signed-out/';

/** Needs no connection: it leaves a note, which `useTellSignOuts` takes to the server. */
export const useSignOut = ({ keepUnsent } = {}) =>
  useMutation({
    mutationFn: async () => {
      // This part of a refresh token can end the sign-in, but not continue it.
      const [deviceId] = useAccount.getState().tokens.refreshToken.split('.');
      await ports.storage
        .setItem(UNTOLD + deviceId, 'untold')
        .finally(() => endSignIn({ keepUnsent }));
    },
    onSuccess: () => refresh('signOuts'),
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
