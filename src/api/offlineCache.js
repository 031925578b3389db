import { dehydrate, hydrate } from '@tanstack/react-query';
import { useAccount, watchSignIn } from '../store/account.js';
import { vault } from '../store/vault.js';
import { reportStorageFailure } from './errors.js';
import { queryClient } from './queryClient.js';

const CACHE = 'cache/';

/**
 * Spread into a query's options to keep its data in the vault. A record stays until sign-out or
 * `forgetOffline`, so the query's key must not change from day to day.
 */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity };

const isKept = query => query.meta?.keptOffline;

export const keepQueriesOffline = () =>
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !isKept(query) || !useAccount.getState().user) return;
    const [snapshot] = dehydrate(queryClient, {
      shouldDehydrateQuery: other => other === query,
    }).queries;
    if (snapshot) vault.write(CACHE + query.queryHash, snapshot).catch(reportStorageFailure);
  });

export const restoreOfflineQueries = async () => {
  if (!useAccount.getState().user) return;
  const sameSignIn = watchSignIn();
  const snapshots = await vault.readAll(CACHE);
  if (!sameSignIn()) return;
  const queries = snapshots.map(snapshot => ({
    ...snapshot,
    state: { ...snapshot.state, isInvalidated: true },
  }));
  hydrate(queryClient, { queries }, { defaultOptions: { queries: keptOffline } });
};

/** Drops the queries that match TanStack's `filters` from memory and from the device. */
export const forgetOffline = filters => {
  const kept = queryClient.getQueryCache().findAll(filters).filter(isKept);
  queryClient.removeQueries(filters);
  return Promise.all(kept.map(query => vault.remove(CACHE + query.queryHash)));
};
