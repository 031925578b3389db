import { deviceSchema } from '@alento/domain/schemas/credentials.js';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { api } from '../client.js';
import { pagesOf } from '../pages.js';
import { refresh } from '../queryClient.js';

const onSettled = () => refresh('devices');

export const useSignedInDevices = () =>
  useInfiniteQuery({
    queryKey: ['devices'],
    ...pagesOf('/me/devices', deviceSchema),
    staleTime: 0,
  });

export const useSignOutDevice = () =>
  useMutation({ mutationFn: id => api.delete(`/me/devices/${id}`), onSettled });

export const useSignOutOtherDevices = () =>
  useMutation({ mutationFn: () => api.delete('/me/devices'), onSettled });
