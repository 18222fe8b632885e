import { QueryClient } from '@tanstack/react-query';
import { isServerRefusal } from './errors';

const MAX_RETRY_COUNT = 2;
// Live updates invalidate queries; this age only covers changes that the server does not announce.
const STALE_TIME_MS = 60_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the result when data changes on the server. */
      isLive?: boolean;
      /** False keeps the result out of the phone's offline cache. */
      isPersisted?: boolean;
    };
  }
}

export function createQueryClient(gcTimeMs: number): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: gcTimeMs,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isServerRefusal(error),
      },
      // The default network mode would pause an offline mutation and send it after reconnecting.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
