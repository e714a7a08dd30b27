import type { Comment } from '@fuelmark/domain/feed';
import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchCommentPage, watchPost } from '../../services/community/feedQueries';
import type { WatchPage } from '../../services/community/LivePages';
import { useSession } from '../app/useSession';
import type { Loadable, Paged } from '../data/loadable';
import { type Subscribe, useListener } from '../data/useListener';
import type { FeedPost } from './useFeed';
import { useLivePages } from './useLivePages';

/** `data` is null when the post is deleted, or hidden from the user. */
export function usePost(postId: string): Loadable<FeedPost | null> {
  const session = useSession();
  const subscribe = useCallback<Subscribe<FeedPost | null>>(
    (observer) => watchPost(session, postId, observer),
    [session, postId],
  );
  return useListener(subscribe, useIsFocused());
}

/** The newest first. */
export function useComments(postId: string): Paged<Comment> {
  const { firestore } = useSession();
  return useLivePages(
    useCallback<WatchPage<Comment>>(
      (cursor, observer) => watchCommentPage(firestore, { postId, cursor }, observer),
      [firestore, postId],
    ),
  );
}
