import { listOf } from '@alento/domain/schemas/fields.js';
import { seriesSchema } from '@alento/domain/schemas/series.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { keptOffline } from '../offlineCache.js';
import { refreshCalendars } from './appointments.js';

export const useOpenSeries = () =>
  useQuery({
    queryKey: ['series'],
    queryFn: async () => (await api.get('/series', { answer: listOf(seriesSchema) })).items,
    ...keptOffline,
  });

export const useRequestSeries = appointmentId =>
  useMutation({
    mutationFn: everyWeeks => api.post(`/appointments/${appointmentId}/series`, { everyWeeks }),
    onSettled: refreshCalendars,
  });

/** The mutation takes 'accept', 'decline' or 'end'. */
export const useDecideSeries = id =>
  useMutation({
    mutationFn: decision => api.post(`/series/${id}/${decision}`),
    onSettled: refreshCalendars,
  });
