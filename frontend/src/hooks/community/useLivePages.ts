import { FEED_PAGE_SIZE, type FeedContent } from '@fuelmark/domain/feed';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { useStore } from 'zustand';
import { LivePages, type WatchPage } from '../../services/community/LivePages';
import type { Paged } from '../data/loadable';
import { useBlockFilter } from './useBlocks';

/**
 * Returns posts or comments, without those of blocked members. It listens while the screen is
 * focused. Memoize `watchPage`: a new function restarts the listeners, and null waits.
 */
export function useLivePages<Item extends FeedContent>(
  watchPage: WatchPage<Item> | null,
): Paged<Item> {
  const isFocused = useIsFocused();
  const blockFilter = useBlockFilter();
  const [livePages] = useState(() => new LivePages<Item>(FEED_PAGE_SIZE));
  const [attemptCount, restartListeners] = useReducer((count: number) => count + 1, 0);
  const { pages, requestedPageCount, error } = useStore(livePages.store);

  useEffect(() => {
    if (!isFocused || !watchPage) return undefined;
    livePages.start(watchPage);
    return () => livePages.stop();
  }, [livePages, watchPage, isFocused, attemptCount]);

  const isUnblocked = blockFilter.data;
  const items = useMemo(() => {
    if (!isUnblocked || pages.length === 0) return undefined;
    // An item is on two pages until the later page has restarted.
    const itemsById = new Map(pages.flat().map((item) => [item.id, item]));
    return [...itemsById.values()].filter(isUnblocked);
  }, [pages, isUnblocked]);

  const hasNextPage = pages.at(-1)?.length === FEED_PAGE_SIZE;
  const isEveryItemBlocked = hasNextPage && items?.length === 0;
  useEffect(() => {
    if (isEveryItemBlocked) livePages.requestNextPage();
  }, [livePages, isEveryItemBlocked, pages]);

  return {
    data: isEveryItemBlocked ? undefined : items,
    error: error ?? blockFilter.error,
    refetch: () => {
      restartListeners();
      return blockFilter.refetch();
    },
    hasNextPage,
    isFetchingNextPage: hasNextPage && requestedPageCount > pages.length && !error,
    fetchNextPage: () => livePages.requestNextPage(),
  };
}
