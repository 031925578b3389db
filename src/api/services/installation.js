import { useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { keptOffline } from '../offlineCache.js';

export const useInstallation = () =>
  useQuery({
    queryKey: ['installation'],
    queryFn: () => api.get('/installation'),
    staleTime: Infinity,
    ...keptOffline,
  });
