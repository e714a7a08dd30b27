import type { Like, Post } from '@fuelmark/domain/feed';
import { query, where } from 'firebase/firestore';
import {
  type Firestore,
  getCollection,
  type Observer,
  watchDocuments,
} from '../firebase/firestore';

export interface Viewer {
  firestore: Firestore;
  userId: string;
}

export interface FeedPost extends Post {
  isLiked: boolean;
}

/**
 * Adds the viewer's likes to the results of `watchPosts`, which may hold at most 30 posts (the
 * limit of an `in` filter). Returns the unsubscribe function.
 */
export function watchPostsWithLikes(
  { firestore, userId }: Viewer,
  watchPosts: (observer: Observer<Post[]>) => () => void,
  { onData, onError }: Observer<FeedPost[]>,
): () => void {
  let posts: Post[] | undefined;
  let likes: Like[] | undefined;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeLikes: (() => void) | undefined;

  function publishPosts(): void {
    if (!posts || !likes) return;
    const likedPostIds = new Set(likes.map(({ postId }) => postId));
    onData(posts.map((post) => ({ ...post, isLiked: likedPostIds.has(post.id) })));
  }

  /** A like reaches both listeners. Deferring makes `isLiked` and `likeCount` change together. */
  function schedulePublish(): void {
    clearTimeout(publishTimer);
    publishTimer = setTimeout(publishPosts, 0);
  }

  function setLikes(nextLikes: Like[]): void {
    likes = nextLikes;
    schedulePublish();
  }

  function restartLikesListener(postIds: string[]): void {
    unsubscribeLikes?.();
    if (postIds.length === 0) return setLikes([]);
    likes = undefined;
    const likesQuery = query(
      getCollection<Like>(firestore, 'likes'),
      where('userId', '==', userId),
      where('postId', 'in', postIds),
    );
    unsubscribeLikes = watchDocuments(likesQuery, postIds.length, { onData: setLikes, onError });
  }

  function setPosts(nextPosts: Post[]): void {
    const postIds = nextPosts.map(({ id }) => id);
    if (postIds.join() !== posts?.map(({ id }) => id).join()) restartLikesListener(postIds);
    posts = nextPosts;
    schedulePublish();
  }

  const unsubscribePosts = watchPosts({ onData: setPosts, onError });
  return () => {
    clearTimeout(publishTimer);
    unsubscribePosts();
    unsubscribeLikes?.();
  };
}
