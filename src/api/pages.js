// The server's lists come in pages of `{ items, next }`.
import { listOf } from '@alento/domain/schemas/fields.js';
import { api } from './client.js';
import { queryClient, refresh } from './queryClient.js';

const NO_PAGES = { pages: [{ items: [], next: null }], pageParams: [null] };

export const itemsOf = ({ pages }) => pages.flatMap(page => page.items);

const fetchPage = (url, itemSchema, { params, after, signal }) =>
  api.get(url, { params: { ...params, after }, answer: listOf(itemSchema), signal });

/** Options for useInfiniteQuery. Its `data` is the items so far. */
export const pagesOf = (url, itemSchema, params) => ({
  queryFn: ({ pageParam, signal }) =>
    fetchPage(url, itemSchema, { params, after: pageParam, signal }),
  initialPageParam: null,
  getNextPageParam: page => page.next,
  select: itemsOf,
});

/** The items of every page. `options` may hold `params` and `signal`. */
export const fetchWholeList = async (url, itemSchema, options) => {
  const { items, next } = await fetchPage(url, itemSchema, options);
  if (!next) return items;
  return [...items, ...(await fetchWholeList(url, itemSchema, { ...options, after: next }))];
};

/**
 * Makes a cached paged list show a write at once, even if the connection drops right after it:
 * takes out the items that `isReplaced` picks, and puts `replacement`, if any, first.
 */
export const replaceInPages = async (queryKey, isReplaced, replacement) => {
  // A list already on its way was read before the write, and would undo it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData({ queryKey, exact: true }, ({ pages, pageParams } = NO_PAGES) => ({
    pageParams,
    pages: pages.map((page, place) => {
      const others = page.items.filter(item => !isReplaced(item));
      return { ...page, items: replacement && place === 0 ? [replacement, ...others] : others };
    }),
  }));
  refresh(queryKey[0]);
};
