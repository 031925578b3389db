import { userSchema } from '@alento/domain/schemas/users.js';
import { replaceEqualDeep, useMutation, useQuery } from '@tanstack/react-query';
import { keepUser, useAccount, useUser } from '../../store/account.js';
import { api } from '../client.js';
import { queryClient } from '../queryClient.js';

const syncUser = async ({ signal } = {}) => {
  const before = useAccount.getState().user;
  const user = replaceEqualDeep(before, await api.get('/me', { answer: userSchema, signal }));
  // What was saved while this answer travelled is newer than the answer.
  if (user !== before && useAccount.getState().user === before) await keepUser(user);
  return user;
};

/** Brings changes made on other devices into the stored user. */
export const useFreshUser = () =>
  useQuery({ queryKey: ['me'], queryFn: syncUser, gcTime: 0, enabled: Boolean(useUser()) });

export const useCreateProfile = () =>
  useMutation({
    mutationFn: details =>
      api.post('/me', details, { answer: userSchema }).then(keepUser, error => {
        // An earlier try arrived, and only its answer was lost.
        if (error.code === 'profile_exists') return syncUser();
        throw error;
      }),
  });

/** Takes any of displayName, birthDate, timeZone, language and remindersEnabled. */
export const useSaveProfile = () =>
  useMutation({
    mutationFn: changes => api.patch('/me', changes, { answer: userSchema }),
    onSuccess: async user => {
      await keepUser(user);
      // The name, zone and language shape much of what the server answers.
      queryClient.invalidateQueries();
    },
  });
