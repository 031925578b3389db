import { notificationSettingsSchema } from '@alento/domain/schemas/notifications.js';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { showError } from '../errors.js';
import { keptOffline } from '../offlineCache.js';
import { queryClient, refresh } from '../queryClient.js';

const PATH = '/me/notification-settings';
const SETTINGS = ['notificationSettings'];
const ANSWER = { answer: notificationSettingsSchema };

export const useNotificationSettings = () =>
  useQuery({ queryKey: SETTINGS, queryFn: () => api.get(PATH, ANSWER), ...keptOffline });

export const useChangeNotificationSettings = () =>
  useMutation({
    mutationKey: SETTINGS,
    // One at a time, so that the last tap wins.
    scope: { id: PATH },
    mutationFn: changes => api.patch(PATH, changes, ANSWER),
    onSuccess: settings => {
      queryClient.setQueryData(SETTINGS, settings);
      refresh('appointments');
    },
    onError: showError,
  });

/** The changes that are on their way to the server. */
export const useUnsavedNotificationSettings = () =>
  Object.assign(
    {},
    ...useMutationState({
      filters: { mutationKey: SETTINGS, status: 'pending' },
      select: mutation => mutation.state.variables,
    }),
  );

export const useSendTestReminder = () =>
  useMutation({ mutationFn: () => api.post('/notifications/test'), onError: showError });
