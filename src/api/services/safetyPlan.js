import { safetyPlanSchema } from '@alento/domain/schemas/safetyPlan.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { keptOffline } from '../offlineCache.js';
import { queryClient } from '../queryClient.js';

const PLAN = ['safetyPlan'];

export const useSafetyPlan = () =>
  useQuery({
    queryKey: PLAN,
    queryFn: () => api.get('/safety-plan', { answer: safetyPlanSchema }),
    ...keptOffline,
  });

export const useSaveSafetyPlan = () =>
  useMutation({
    mutationFn: draft => api.put('/safety-plan', draft, { answer: safetyPlanSchema }),
    onSuccess: plan => queryClient.setQueryData(PLAN, plan),
  });
