import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { AccountStorage } from './AccountStorage';

/** A query whose key starts with this value is kept on the device. Its data must be JSON. */
export const PERSISTED = 'persisted';

const CACHE_NAME = 'queries';
const MAX_CACHE_BYTES = 800_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Restores the persisted queries and stores the most recent ones. Returns the stop function. */
export function persistQueries(queryClient: QueryClient, storage: AccountStorage): () => void {
  queryClient.setQueryDefaults([PERSISTED], { gcTime: Infinity });
  for (const { queryKey, data, updatedAt } of storage.readCache<StoredQuery>(CACHE_NAME)) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  const queryCache = queryClient.getQueryCache();
  return queryCache.subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || event.query.queryKey[0] !== PERSISTED) return;
    const queries = queryCache
      .findAll({ queryKey: [PERSISTED], predicate: ({ state }) => state.data !== undefined })
      .map(({ queryKey, state }) => ({
        queryKey,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      }))
      .sort((first, second) => second.updatedAt - first.updatedAt);
    void storage.writeCache(CACHE_NAME, queries, MAX_CACHE_BYTES);
  });
}
