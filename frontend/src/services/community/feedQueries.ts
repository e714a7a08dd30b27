import {
  type Block,
  type Comment,
  FEED_PAGE_SIZE,
  FEED_WINDOW_MS,
  type FeedContent,
  MAX_BLOCK_COUNT,
  type Post,
} from '@fuelmark/domain/feed';
import { documentId, orderBy, query, startAfter, where } from 'firebase/firestore';
import {
  fetchDocuments,
  type Firestore,
  getCollection,
  type Observer,
  type Query,
  watchDocument,
  watchDocuments,
} from '../firebase/firestore';
import { type FeedPost, type Viewer, watchPostsWithLikes } from './watchPostsWithLikes';

const NEWEST_POST_COUNT = 5;
const MAX_HIDDEN_POST_COUNT = 5;

function buildPostsQuery(firestore: Firestore, status: Post['status']): Query<Post> {
  return query(
    getCollection<Post>(firestore, 'posts'),
    where('status', '==', status),
    where('createdAt', '>', Date.now() - FEED_WINDOW_MS),
    orderBy('createdAt', 'desc'),
  );
}

function watchPage<Item extends FeedContent>(
  newestFirstQuery: Query<Item>,
  cursor: FeedContent | null,
  observer: Observer<Item[]>,
): () => void {
  const pageQuery = query(
    newestFirstQuery,
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(cursor.createdAt, cursor.id)] : []),
  );
  return watchDocuments(pageQuery, FEED_PAGE_SIZE, observer);
}

export function watchNewestPosts(firestore: Firestore, observer: Observer<Post[]>): () => void {
  return watchDocuments(buildPostsQuery(firestore, 'visible'), NEWEST_POST_COUNT, observer);
}

export function watchFeedPage(
  viewer: Viewer,
  { maxCreatedAt, cursor }: { maxCreatedAt: number; cursor: Post | null },
  observer: Observer<FeedPost[]>,
): () => void {
  const feedQuery = query(
    buildPostsQuery(viewer.firestore, 'visible'),
    where('createdAt', '<=', maxCreatedAt),
  );
  return watchPostsWithLikes(
    viewer,
    (postsObserver) => watchPage(feedQuery, cursor, postsObserver),
    observer,
  );
}

export function watchOwnHiddenPosts(
  { firestore, userId }: Viewer,
  observer: Observer<Post[]>,
): () => void {
  const hiddenQuery = query(buildPostsQuery(firestore, 'hidden'), where('authorId', '==', userId));
  return watchDocuments(hiddenQuery, MAX_HIDDEN_POST_COUNT, observer);
}

/** Reports null for a post that is deleted, or hidden from the viewer. */
export function watchPost(
  viewer: Viewer,
  postId: string,
  observer: Observer<FeedPost | null>,
): () => void {
  return watchPostsWithLikes(
    viewer,
    ({ onData, onError }) =>
      watchDocument<Post>(viewer.firestore, `posts/${postId}`, {
        onData: (post) => onData(post ? [post] : []),
        onError,
      }),
    {
      onData: ([post]) => observer.onData(post ?? null),
      onError: (error) =>
        error.reason === 'permissionDenied' ? observer.onData(null) : observer.onError(error),
    },
  );
}

export function watchCommentPage(
  firestore: Firestore,
  { postId, cursor }: { postId: string; cursor: Comment | null },
  observer: Observer<Comment[]>,
): () => void {
  const commentsQuery = query(
    getCollection<Comment>(firestore, 'comments'),
    where('postId', '==', postId),
    orderBy('createdAt', 'desc'),
  );
  return watchPage(commentsQuery, cursor, observer);
}

export function fetchBlocks({ firestore, userId }: Viewer): Promise<Block[]> {
  const blocksQuery = query(
    getCollection<Block>(firestore, 'blocks'),
    where('blockerId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
  return fetchDocuments(blocksQuery, MAX_BLOCK_COUNT);
}
