import { contentCardSchema, contentItemSchema } from '@alento/domain/schemas/content.js';
import { listOf } from '@alento/domain/schemas/fields.js';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useUser } from '../../store/account.js';
import { api } from '../client.js';
import { forgetOffline, keptOffline } from '../offlineCache.js';
import { pagesOf } from '../pages.js';
import { queryClient } from '../queryClient.js';

const COPIES = 'contentCopies';

const fetchItem = ({ queryKey, signal }) =>
  api.get(`/content/${encodeURIComponent(queryKey.at(-1))}`, { answer: contentItemSchema, signal });

const offlineCopyOf = id => queryClient.getQueryData([COPIES, id]);

export const useLibrary = filters =>
  useInfiniteQuery({
    queryKey: ['content', 'library', useUser().language, filters],
    ...pagesOf('/content', contentCardSchema, filters),
    placeholderData: keepPreviousData,
  });

export const useHighlights = () =>
  useQuery({
    queryKey: ['content', 'highlights', useUser().language],
    queryFn: ({ signal }) =>
      api.get('/content/highlights', { answer: listOf(contentCardSchema), signal }),
    select: list => list.items,
    ...keptOffline,
  });

export const useContentItem = id =>
  useQuery({
    queryKey: ['content', 'item', id],
    queryFn: fetchItem,
    initialData: () => offlineCopyOf(id),
    initialDataUpdatedAt: 0,
  });

/** Leaves the device holding the present text of these items, and of no others. */
export const keepOfflineCopies = async (cards, signal) => {
  await forgetOffline({
    queryKey: [COPIES],
    predicate: ({ queryKey: [, id] }) => !cards.some(card => card.id === id),
  });
  // One at a time, to leave a weak connection to whatever the person is doing.
  for (const { id, revision } of cards) {
    if (signal.aborted) return;
    if (offlineCopyOf(id)?.revision !== revision) {
      await queryClient.prefetchQuery({
        queryKey: [COPIES, id],
        queryFn: fetchItem,
        staleTime: 0,
        ...keptOffline,
      });
    }
  }
};
