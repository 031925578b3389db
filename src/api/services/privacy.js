import { queuedDeletionSchema, staffActionSchema } from '@alento/domain/schemas/privacy.js';
import { MINUTE } from '@alento/domain/time.js';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { ports } from '../../ports/index.js';
import { keepUser, useUser } from '../../store/account.js';
import { api } from '../client.js';
import { showError } from '../errors.js';
import { pagesOf } from '../pages.js';
import { refresh } from '../queryClient.js';

export const useRequestDeletion = () => {
  const user = useUser();
  return useMutation({
    mutationFn: () => ports.accounts.deleteRequest(),
    onSuccess: ({ requestedAt }) => {
      refresh('devices');
      return keepUser({ ...user, deletionRequestedAt: requestedAt });
    },
  });
};

export const useWithdrawDeletion = () => {
  const user = useUser();
  return useMutation({
    mutationFn: () => api.delete('/deletion-requests'),
    onSuccess: () => keepUser({ ...user, deletionRequestedAt: null }),
  });
};

export const useDeletionQueue = () =>
  useInfiniteQuery({
    queryKey: ['deletions'],
    ...pagesOf('/review/deletion-requests', queuedDeletionSchema),
  });

export const useCompleteDeletion = () =>
  useMutation({
    mutationFn: id => api.post(`/review/deletion-requests/${id}/complete`),
    // A refusal means that the request was withdrawn, which changes the queue too.
    onSettled: () => refresh('deletions', 'applications'),
  });

export const useStaffActions = () =>
  useInfiniteQuery({
    queryKey: ['staffActions'],
    staleTime: 0,
    ...pagesOf('/review/staff-actions', staffActionSchema),
  });

const EXPORTS = {
  everything: { path: '/me/export', name: 'alento-data.json', type: 'application/json' },
  mood: { path: '/me/export/mood.csv', name: 'alento-check-ins.csv', type: 'text/csv' },
  scores: { path: '/me/export/scores.csv', name: 'alento-scores.csv', type: 'text/csv' },
};

/** `kind` is a key of EXPORTS. */
export const useExport = kind =>
  useMutation({
    mutationFn: async () => {
      const { path, name, type } = EXPORTS[kind];
      const bytes = await api.get(path, { responseType: 'arraybuffer', timeout: 2 * MINUTE });
      await ports.saveFile({ name, type, bytes });
    },
    onError: showError,
  });
