import { MINUTE_MS } from '@fuelmark/domain/dates';
import {
  isTombstone,
  type SyncedCollection,
  type SyncedCollectionName,
  type SyncedRecord,
} from '@fuelmark/domain/sync';
import { type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { overlayQueuedRecords } from '../../services/sync/overlayQueuedRecords';
import type { RecordMap } from '../../services/sync/RecordCache';
import { type RecordRange, selectRecords } from '../../services/sync/recordRange';
import { useSession } from '../app/useSession';
import type { Loadable, Paged } from '../data/loadable';

/** Only another device's edits need a refetch; this device's appear at once. */
const RECORDS_STALE_TIME_MS = 2 * MINUTE_MS;

/** Invalidate this key after the server has written to the collection. */
export function getSyncedQueryKey(collectionName: SyncedCollectionName): QueryKey {
  return ['synced', collectionName];
}

export interface SyncedRecords<Item> extends Paged<Item> {
  /** False until the server has answered for this range; `data` is then only what the device has. */
  isComplete: boolean;
}

/** Returns every record and tombstone that the device has, without a request. */
export function useLocalRecords(collectionName: SyncedCollectionName): RecordMap {
  const { sync } = useSession();
  const cachedRecords = useStore(sync.cache.getStore(collectionName));
  const queuedItems = useStore(
    sync.queue.store,
    useShallow(({ items }) =>
      items.filter((item) => item.kind === 'record' && item.collection.name === collectionName),
    ),
  );
  return useMemo(
    () => overlayQueuedRecords(collectionName, cachedRecords, queuedItems),
    [collectionName, cachedRecords, queuedItems],
  );
}

/**
 * Returns a range of records, highest `sortField` first, with unsent changes applied.
 * `data` is undefined only when the device has none and the first request is running or failed.
 */
export function useSyncedRecords<Item extends SyncedRecord>(
  collection: SyncedCollection<Item>,
  { from, to, pageSize, enabled }: RecordRange & { pageSize: number; enabled?: boolean },
): SyncedRecords<Item> {
  const { sync } = useSession();
  const localRecords = useLocalRecords(collection.name);
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const query = useInfiniteQuery({
    queryKey: [...getSyncedQueryKey(collection.name), { from, to, pageSize }],
    enabled,
    staleTime: RECORDS_STALE_TIME_MS,
    initialPageParam: null as Item | null,
    queryFn: ({ pageParam }) =>
      sync.refreshPage(collection, { from, to, pageSize, after: pageParam as Item | null }),
    getNextPageParam: (page) => page[pageSize - 1],
  });

  const records = useMemo(
    () => selectRecords(collection, localRecords.values(), { from, to }) as Item[],
    [collection, localRecords, from, to],
  );
  const pageCount = Math.max(requestedPageCount, query.data?.pages.length ?? 0);
  const visibleRecords = useMemo(
    () => records.slice(0, pageCount * pageSize),
    [records, pageCount, pageSize],
  );
  const isComplete = query.data !== undefined;

  return {
    data: isComplete || query.isPaused || records.length > 0 ? visibleRecords : undefined,
    error: query.error,
    refetch: query.refetch,
    isComplete,
    hasNextPage: query.hasNextPage || records.length > visibleRecords.length,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => {
      setRequestedPageCount(pageCount + 1);
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Returns one record, or null if it is deleted. It is fetched only when the device lacks it. */
export function useSyncedRecord<Item extends SyncedRecord>(
  collection: SyncedCollection<Item>,
  id: string,
): Loadable<Item | null> {
  const { sync } = useSession();
  const localRecord = useLocalRecords(collection.name).get(id);
  const { isSuccess, error, refetch } = useQuery({
    queryKey: [...getSyncedQueryKey(collection.name), id],
    queryFn: () => sync.refreshRecord(collection, id),
    enabled: !localRecord,
  });
  if (!localRecord) return { data: isSuccess ? null : undefined, error, refetch };
  return { data: isTombstone(localRecord) ? null : (localRecord as Item), error: null, refetch };
}
