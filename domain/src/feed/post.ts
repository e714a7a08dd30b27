import type { Role, User } from '../accounts';
import { DAY_MS } from '../dates';
import type { ReportReason } from '../reports';
import type { WorkoutSummary } from './workoutSummary';

export const FEED_WINDOW_MS = 7 * DAY_MS;
export const FEED_PAGE_SIZE = 20;
export const MAX_FEED_TEXT_LENGTH = 500;
export const MAX_BLOCK_COUNT = 500;

/** What other members see of a role. An admin appears as a member. */
type PublicRole = Exclude<Role, 'admin'>;
export const PUBLIC_ROLES: readonly PublicRole[] = ['member', 'trainer', 'studio'];

/** Copied to each post and comment, because members cannot read each other's user documents. */
export interface AuthorFields {
  authorId: string;
  authorUsername: string;
  authorRole: PublicRole;
}

export interface FeedContent extends AuthorFields {
  id: string;
  text: string;
  createdAt: number;
}

/** The document `posts/{id}`. */
export interface Post extends FeedContent {
  photoKey: string | null;
  workoutLogId: string | null;
  workout: WorkoutSummary | null;
  likeCount: number;
  commentCount: number;
  status: 'visible' | 'hidden';
  /** The most frequent report reason while `status` is hidden. */
  hiddenReason: ReportReason | null;
}

/** The document `comments/{id}`. */
export interface Comment extends FeedContent {
  postId: string;
}

/** The document `likes/{postId}:{userId}`. */
export interface Like {
  id: string;
  postId: string;
  userId: string;
  createdAt: number;
}

/** The document `blocks/{blockerId}:{blockedId}`. */
export interface Block {
  id: string;
  blockerId: string;
  blockedId: string;
  blockedUsername: string;
  createdAt: number;
}

export function buildAuthorFields(user: Pick<User, 'id' | 'username' | 'role'>): AuthorFields {
  return {
    authorId: user.id,
    authorUsername: user.username,
    authorRole: user.role === 'admin' ? 'member' : user.role,
  };
}

export function canDeleteComment(
  userId: string,
  comment: Pick<Comment, 'authorId'>,
  post: Pick<Post, 'authorId'> | undefined,
): boolean {
  return userId === comment.authorId || userId === post?.authorId;
}
