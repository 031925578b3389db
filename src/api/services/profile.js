import { userSchema } from '@alento/domain/schemas/users.js';
import { useMutation } from '@tanstack/react-query';
import { keepUser } from '../../store/account.js';
import { api } from '../client.js';

/** Takes any of displayName, birthDate, timeZone, language and remindersEnabled. */
export const useSaveProfile = () =>
  useMutation({
    mutationFn: changes => api.patch('/me', changes, { answer: userSchema }),
    onSuccess: keepUser,
  });
