import { savedCardSchema } from '@alento/domain/schemas/content.js';
import { listOf } from '@alento/domain/schemas/fields.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { showError } from '../errors.js';
import { keptOffline } from '../offlineCache.js';
import { queryClient } from '../queryClient.js';

const queryKey = ['saved'];

const fetchSaved = async (signal, after) => {
  const { items, next } = await api.get('/saved', {
    params: { after },
    answer: listOf(savedCardSchema),
    signal,
  });
  return next ? [...items, ...(await fetchSaved(signal, next))] : items;
};

/** Every page at once, since all of them have to be there offline. */
export const useSaved = () =>
  useQuery({ queryKey, queryFn: ({ signal }) => fetchSaved(signal), ...keptOffline });

/** Mutate with true to save the item, false to unsave it. */
export const useSetSaved = contentId =>
  useMutation({
    mutationFn: saved =>
      saved
        ? api.post('/saved', { contentId })
        : api.delete('/saved', undefined, { params: { contentId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: showError,
  });
