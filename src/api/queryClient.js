import { listOf } from '@alento/domain/schemas/fields.js';
import { MINUTE } from '@alento/domain/time.js';
import { QueryClient } from '@tanstack/react-query';
import { api } from './client.js';

// Calls always go out and fail at once when offline; startApp.js refetches on reconnection.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: MINUTE,
      gcTime: 30 * MINUTE,
      retry: (failures, error) => error.status >= 500 && failures < 2,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches, in the background, every query whose key starts with one of these words. */
export const refresh = (...topics) => {
  for (const topic of topics) queryClient.invalidateQueries({ queryKey: [topic] });
};

const allItems = ({ pages }) => pages.flatMap(page => page.items);

/** Options for useInfiniteQuery over an `{ items, next }` list. Its `data` is the items so far. */
export const pagesOf = (url, itemSchema, params) => ({
  queryFn: ({ pageParam, signal }) =>
    api.get(url, { params: { ...params, after: pageParam }, answer: listOf(itemSchema), signal }),
  initialPageParam: null,
  getNextPageParam: page => page.next,
  select: allItems,
});
