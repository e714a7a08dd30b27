import type { Post } from '@fuelmark/domain/feed';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import {
  watchFeedPage,
  watchNewestPosts,
  watchOwnHiddenPosts,
} from '../../services/community/feedQueries';
import type { WatchPage } from '../../services/community/LivePages';
import type { FeedPost } from '../../services/community/watchPostsWithLikes';
import { useSession } from '../app/useSession';
import type { Paged } from '../data/loadable';
import { type Subscribe, useListener } from '../data/useListener';
import { useBlockFilter } from './useBlocks';
import { useLivePages } from './useLivePages';

export type { FeedPost };

interface Feed extends Paged<FeedPost> {
  /** The latest posts that are newer than the list. */
  newPosts: Post[];
  showNewPosts: () => void;
}

/** Other members' new posts wait for `showNewPosts`, so that the list does not move. */
export function useFeed(): Feed {
  const session = useSession();
  const { data: isUnblocked } = useBlockFilter();
  const [maxCreatedAt, setMaxCreatedAt] = useState<number | null>(null);
  const newestPosts = useListener(
    useCallback<Subscribe<Post[]>>(
      (observer) => watchNewestPosts(session.firestore, observer),
      [session],
    ),
    useIsFocused(),
  );
  const pages = useLivePages(
    useMemo<WatchPage<FeedPost> | null>(() => {
      if (maxCreatedAt === null) return null;
      return (cursor, observer) => watchFeedPage(session, { maxCreatedAt, cursor }, observer);
    }, [session, maxCreatedAt]),
  );

  function showNewPosts(): void {
    if (newestPosts.data) setMaxCreatedAt(newestPosts.data[0]?.createdAt ?? 0);
  }

  const newPosts = (newestPosts.data ?? []).filter(
    (post) => maxCreatedAt !== null && post.createdAt > maxCreatedAt && isUnblocked?.(post),
  );
  const hasOwnNewPost = newPosts.some(({ authorId }) => authorId === session.userId);
  const hasFirstPost = newPosts.length > 0 && pages.data?.length === 0;
  if (maxCreatedAt === null || hasOwnNewPost || hasFirstPost) showNewPosts();

  return {
    ...pages,
    error: pages.error ?? newestPosts.error,
    refetch: () => {
      showNewPosts();
      newestPosts.refetch();
      return pages.refetch();
    },
    newPosts,
    showNewPosts,
  };
}

export function useOwnHiddenPosts(): Post[] {
  const session = useSession();
  const subscribe = useCallback<Subscribe<Post[]>>(
    (observer) => watchOwnHiddenPosts(session, observer),
    [session],
  );
  return useListener(subscribe, useIsFocused()).data ?? [];
}
