import { availabilitySchema } from '@alento/domain/schemas/availability.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { keptOffline } from '../offlineCache.js';
import { queryClient, refresh } from '../queryClient.js';

export const useAvailability = () =>
  useQuery({
    queryKey: ['availability'],
    queryFn: () => api.get('/me/availability', { answer: availabilitySchema }),
    ...keptOffline,
  });

export const useSaveAvailability = () =>
  useMutation({
    mutationFn: hours => api.put('/me/availability', hours, { answer: availabilitySchema }),
    onSuccess: availability => {
      queryClient.setQueryData(['availability'], availability);
      refresh('series');
    },
  });
