import { gridSchema } from '@alento/domain/schemas/appointments.js';
import { MINUTE } from '@alento/domain/time.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { queryClient } from '../queryClient.js';

export const useGrid = psychologistId =>
  useQuery({
    queryKey: ['slots', psychologistId],
    queryFn: () =>
      api.get(`/psychologists/${encodeURIComponent(psychologistId)}/slots`, { answer: gridSchema }),
    staleTime: 0,
    refetchInterval: MINUTE,
  });

export const useSetWaiting = psychologistId =>
  useMutation({
    mutationFn: waiting =>
      (waiting ? api.post : api.delete)(`/psychologists/${psychologistId}/waitlist`),
    onSuccess: (_, onWaitlist) =>
      queryClient.setQueryData(['slots', psychologistId], grid => ({ ...grid, onWaitlist })),
  });
