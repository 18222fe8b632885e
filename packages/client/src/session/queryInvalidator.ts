import type { Query, QueryClient } from '@tanstack/react-query';
import { createThrottle } from './timers';

const INVALIDATION_INTERVAL_MS = 500;

/** Refetches live queries after a change, with at most one request in flight per query. */
export function startQueryInvalidator(queryClient: QueryClient) {
  // A fetch that began before the change may return old data. Cancelling it would starve slow queries while changes
  // keep arriving, so it finishes and is then repeated.
  const outdatedQueryHashes = new Set<string>();

  function selectIdleQuery(query: Query): boolean {
    if (query.meta?.isLive === false) return false;
    if (query.state.fetchStatus !== 'fetching') return true;
    outdatedQueryHashes.add(query.queryHash);
    return false;
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, state } = event.query;
    if (state.fetchStatus !== 'idle' || !outdatedQueryHashes.delete(queryHash)) return;
    queueMicrotask(() => void queryClient.invalidateQueries({ predicate: (query) => query.queryHash === queryHash }));
  });
  const throttle = createThrottle(() => {
    // The set is fixed first because invalidateQueries evaluates its predicate more than once.
    const queries = new Set(queryClient.getQueryCache().getAll().filter(selectIdleQuery));
    void queryClient.invalidateQueries({ predicate: (query) => queries.has(query) }, { cancelRefetch: false });
  }, INVALIDATION_INTERVAL_MS);

  return {
    invalidateQueries: throttle.requestRun,
    invalidateQueriesNow: throttle.runNow,
    stop(): void {
      throttle.cancelRun();
      unsubscribe();
    },
  };
}
