import type { Like, Post } from '@fuelmark/domain/feed';
import { onSnapshotsInSync, query, where } from 'firebase/firestore';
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
  let hasChanged = false;
  let unsubscribeLikes: (() => void) | undefined;

  function setLikes(nextLikes: Like[]): void {
    likes = nextLikes;
    hasChanged = true;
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
    hasChanged = true;
  }

  const unsubscribePosts = watchPosts({ onData: setPosts, onError });
  // Runs after both listeners have seen a commit, so isLiked and likeCount change together.
  const unsubscribeSync = onSnapshotsInSync(firestore, () => {
    if (!hasChanged || !posts || !likes) return;
    hasChanged = false;
    const likedPostIds = new Set(likes.map(({ postId }) => postId));
    onData(posts.map((post) => ({ ...post, isLiked: likedPostIds.has(post.id) })));
  });
  return () => {
    unsubscribeSync();
    unsubscribePosts();
    unsubscribeLikes?.();
  };
}
