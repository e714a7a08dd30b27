import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  fetchPage,
  type Firestore,
  type PageCursor,
  type Query,
} from '../../services/firebase/firestore';
import { useSession } from '../app/useSession';
import type { Paged } from './loadable';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  buildQuery: (firestore: Firestore) => Query<Item>;
  pageSize?: number;
  enabled?: boolean;
}

export function usePagedQuery<Item>({
  queryKey,
  buildQuery,
  pageSize = 20,
  enabled,
}: PagedQueryOptions<Item>): Paged<Item> {
  const { firestore } = useSession();
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey,
      enabled,
      initialPageParam: null as PageCursor,
      queryFn: ({ pageParam }) => fetchPage(buildQuery(firestore), pageSize, pageParam),
      getNextPageParam: (page) => page.nextCursor,
    },
  );
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return { data: items, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage };
}
