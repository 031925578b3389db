import { resultSchema } from '@alento/domain/schemas/assessments.js';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { keptOffline } from '../offlineCache.js';
import { pagesOf, replaceInPages } from '../pages.js';

const PATH = '/assessments/results';
const RESULTS = ['results'];

export const useResults = () =>
  useInfiniteQuery({ queryKey: RESULTS, ...pagesOf(PATH, resultSchema), ...keptOffline });

/** Asks the server only for a result that is not in the list on the device. */
export const useResult = id => {
  const listed = useResults().data?.find(result => result.id === id);
  return useQuery({
    queryKey: ['result', id],
    queryFn: () => api.get(`${PATH}/${encodeURIComponent(id)}`, { answer: resultSchema }),
    initialData: listed,
    staleTime: Infinity,
    gcTime: 0,
  });
};

export const useSubmitAnswers = () =>
  useMutation({
    mutationFn: submission => api.post(PATH, submission, { answer: resultSchema }),
    onSuccess: result => replaceInPages(RESULTS, ({ id }) => id === result.id, result),
  });

export const useDeleteResult = id =>
  useMutation({
    mutationFn: () => api.delete(`${PATH}/${id}`),
    onSuccess: () => replaceInPages(RESULTS, result => result.id === id),
  });
