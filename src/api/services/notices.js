import { noticeSchema, pendingRemindersSchema } from '@alento/domain/schemas/notifications.js';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { keptOffline } from '../offlineCache.js';
import { pagesOf } from '../pages.js';
import { refresh } from '../queryClient.js';

export const useNotices = () =>
  useInfiniteQuery({
    queryKey: ['notices'],
    ...pagesOf('/notifications', noticeSchema),
    ...keptOffline,
  });

export const useMarkRead = () =>
  useMutation({
    mutationFn: throughId => api.post('/notifications/read', { throughId }),
    onSuccess: () => refresh('notices'),
  });

// Keyed under 'appointments', so that whatever refreshes the sessions refreshes their reminders.
export const usePendingReminders = ({ enabled }) =>
  useQuery({
    queryKey: ['appointments', 'reminders'],
    queryFn: async ({ signal }) =>
      (await api.get('/reminders', { answer: pendingRemindersSchema, signal })).items,
    enabled,
    // A browser's schedule ends with its page, and has to be made again with no connection too.
    ...keptOffline,
  });
