import { savedCardSchema } from '@alento/domain/schemas/content.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { showError } from '../errors.js';
import { keptOffline } from '../offlineCache.js';
import { fetchWholeList } from '../pages.js';
import { queryClient } from '../queryClient.js';

const SAVED = ['saved'];

/** Every page at once, since all of them have to be there offline. */
export const useSaved = () =>
  useQuery({
    queryKey: SAVED,
    queryFn: ({ signal }) => fetchWholeList('/saved', savedCardSchema, { signal }),
    ...keptOffline,
  });

/** Mutate with true to save the item, false to unsave it. */
export const useSetSaved = contentId =>
  useMutation({
    mutationFn: saved =>
      saved
        ? api.post('/saved', { contentId })
        : api.delete('/saved', undefined, { params: { contentId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED }),
    onError: showError,
  });
