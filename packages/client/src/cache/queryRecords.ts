import { hashKey, type InfiniteData, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';

const MAX_AGE_MS = 30 * 24 * 60 * 60_000;

/** Followed by `partCount` records: the pages of an infinite query, the items of an array, or the whole data. */
interface QueryHeader {
  queryKey: QueryKey;
  updatedAt: number;
  partCount: number;
  isArray: boolean;
  pageParams: unknown[] | undefined;
}

// An unchanged header keeps its identity, and so its encrypted frame.
const headersByData = new WeakMap<object, QueryHeader>();

/** Splits large data into small records, which are encrypted in time slices. */
export function toQueryRecords({ queryKey, state }: Query): object[] {
  const data = state.data as Partial<InfiniteData<object>>;
  const isArray = Array.isArray(data);
  const parts = isArray ? (data as object[]) : (data.pages ?? [data]);
  let header = headersByData.get(data);
  if (header?.updatedAt !== state.dataUpdatedAt || header.queryKey !== queryKey) {
    header = {
      queryKey,
      updatedAt: state.dataUpdatedAt,
      partCount: parts.length,
      isArray,
      pageParams: data.pageParams,
    };
    headersByData.set(data, header);
  }
  return [header, ...parts];
}

function joinParts({ isArray, pageParams }: QueryHeader, parts: object[]): unknown {
  if (pageParams) return { pages: parts, pageParams };
  return isArray ? parts : parts[0];
}

/** Restored data is stale, and never replaces data that was fetched in the meantime. */
export function restoreQueryRecords(queryClient: QueryClient, records: object[]): void {
  let index = 0;
  while (index < records.length) {
    const header = records[index] as QueryHeader;
    const { queryKey, updatedAt, partCount } = header;
    const parts = records.slice(index + 1, index + 1 + partCount);
    index += 1 + partCount;
    if (Date.now() - updatedAt > MAX_AGE_MS || queryClient.getQueryData(queryKey) !== undefined) continue;
    queryClient.setQueryData(queryKey, joinParts(header, parts), { updatedAt });
    queryClient.getQueryCache().get(hashKey(queryKey))?.invalidate();
  }
}
