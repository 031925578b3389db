import { useAccount } from '../../store/account.js';
import { queryClient, refresh } from '../queryClient.js';

const NO_PAGES = { pages: [{ items: [], next: null }], pageParams: [null] };

/**
 * Makes a cached paged list show a write at once, even if the connection drops right after it:
 * takes out the items that `isReplaced` picks, and puts `replacement`, if any, first.
 */
export const replaceInPages = async (queryKey, isReplaced, replacement) => {
  // An answer can arrive after its owner has signed out.
  if (replacement && replacement.userId !== useAccount.getState().user?.id) return;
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
