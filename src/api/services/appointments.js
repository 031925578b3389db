import { appointmentSchema } from '@alento/domain/schemas/appointments.js';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { keptOffline } from '../offlineCache.js';
import { itemsOf, pagesOf } from '../pages.js';
import { queryClient, refresh } from '../queryClient.js';

/** Refetches everything that a change to somebody's calendar can make untrue. */
export const refreshCalendars = () =>
  refresh('appointments', 'slots', 'series', 'availability', 'psychologists');

export const useSessions = when =>
  useInfiniteQuery({
    queryKey: ['appointments', when],
    ...pagesOf('/appointments', appointmentSchema, { when }),
    ...keptOffline,
  });

const listedSession = id =>
  queryClient
    .getQueriesData({ queryKey: ['appointments'] })
    .flatMap(([, list]) => (list?.pages ? itemsOf(list) : (list?.sessions ?? [])))
    .find(session => session.id === id);

/** Starts from the copy in a list, so that details open at once, and offline. */
export const useSession = id =>
  useQuery({
    queryKey: ['appointments', 'one', id],
    queryFn: () =>
      api.get(`/appointments/${encodeURIComponent(id)}`, { answer: appointmentSchema }),
    initialData: () => listedSession(id),
    staleTime: 0,
  });

// A refusal usually means that what the screen shows is out of date, so it refreshes too.
const useSessionChange = requestFor =>
  useMutation({
    mutationFn: ({ retryKey, ...change }) => {
      const [path, body] = requestFor(change);
      return api.post(path, body, {
        headers: { 'Idempotency-Key': retryKey },
        answer: appointmentSchema,
      });
    },
    onSuccess: session => queryClient.setQueryData(['appointments', 'one', session.id], session),
    onSettled: refreshCalendars,
  });

export const useBookSession = () => useSessionChange(booking => ['/appointments', booking]);

export const useRescheduleSession = () =>
  useSessionChange(({ id, startsAt }) => [`/appointments/${id}/reschedule`, { startsAt }]);

export const useCancelSession = () =>
  useSessionChange(({ id, reason }) => [`/appointments/${id}/cancel`, { reason }]);

export const useAnnounceAbsence = () =>
  useSessionChange(({ id }) => [`/appointments/${id}/absence`]);

export const useCancelSessions = () =>
  useMutation({
    mutationFn: cancellation => api.post('/me/cancellations', cancellation),
    onSettled: refreshCalendars,
  });
