import { MINUTE, SECOND } from '@alento/domain/time.js';
import { QueryClient } from '@tanstack/react-query';
import { backoff } from '../config/backoff.js';
import { onReconnect } from '../store/connection.js';

const STEADY_AFTER = MINUTE;
const pauseAfter = backoff(SECOND / 4, 30 * SECOND);

// Calls always go out and fail at once when offline; `refreshOnReconnect` makes up for them.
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

/** Options for a query that is never refetched once loaded, and is dropped with its screen. */
export const oncePerVisit = { staleTime: ({ state }) => (state.data ? 'static' : 0), gcTime: 0 };

/** Refetches, in the background, every query whose key starts with one of these words. */
export const refresh = (...topics) => {
  for (const topic of topics) queryClient.invalidateQueries({ queryKey: [topic] });
};

/**
 * One call that always fails among others that succeed looks like a connection that keeps coming
 * back, so each return in a row waits longer.
 */
export const refreshOnReconnect = () => {
  let returns = 0;
  let lastRefresh = 0;
  let timer = null;

  const refreshAll = () => {
    timer = null;
    returns += 1;
    lastRefresh = Date.now();
    queryClient.invalidateQueries();
  };

  const stopListening = onReconnect(() => {
    if (Date.now() - lastRefresh > STEADY_AFTER) returns = 0;
    timer ??= setTimeout(refreshAll, pauseAfter(returns));
  });
  return () => {
    stopListening();
    clearTimeout(timer);
  };
};
