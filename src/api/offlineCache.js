import { dehydrate, hydrate } from '@tanstack/react-query';
import { useAccount } from '../store/account.js';
import { vault } from '../store/vault.js';
import { ApiError, showError } from './errors.js';
import { queryClient } from './queryClient.js';

const CACHE = 'cache/';

/**
 * Spread into a query's options to keep its data in the vault. A record stays until sign-out or
 * `forgetOffline`, so the query's key must not change from day to day.
 */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity };

export const reportStorageFailure = () => showError(new ApiError({ code: 'device_storage' }));

export const keepQueriesOffline = () =>
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !query.meta?.keptOffline || !useAccount.getState().user)
      return;
    const [snapshot] = dehydrate(queryClient, {
      shouldDehydrateQuery: other => other === query,
    }).queries;
    if (snapshot) vault.write(CACHE + query.queryHash, snapshot).catch(reportStorageFailure);
  });

export const restoreOfflineQueries = async () => {
  const { user } = useAccount.getState();
  if (!user) return;
  const snapshots = await vault.readAll(CACHE);
  if (useAccount.getState().user?.id !== user.id) return;
  const queries = snapshots.map(snapshot => ({
    ...snapshot,
    state: { ...snapshot.state, isInvalidated: true },
  }));
  hydrate(queryClient, { queries }, { defaultOptions: { queries: keptOffline } });
};

/** Drops the queries that match TanStack's `filters` from memory and from the device. */
export const forgetOffline = filters => {
  const queries = queryClient.getQueryCache().findAll(filters);
  queryClient.removeQueries(filters);
  return Promise.all(queries.map(query => vault.remove(CACHE + query.queryHash)));
};
