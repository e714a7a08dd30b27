import { useEffect, useEffectEvent } from 'react';
import type { Paged } from './loadable';

/** Fetches further pages of `query` for as long as `needsMore` is true. */
export function useFetchPagesWhile(query: Paged<unknown>, needsMore: boolean): void {
  const fetchNextPage = useEffectEvent(query.fetchNextPage);
  const shouldFetch = needsMore && query.hasNextPage && !query.isFetchingNextPage && !query.error;
  const itemCount = query.data?.length;
  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, itemCount]);
}
