import type { User } from '@fuelmark/domain/accounts';
import { buildAuthorFields, type Comment, type Post } from '@fuelmark/domain/feed';
import { getReportId, type Report, type ReportReason } from '@fuelmark/domain/reports';
import { randomUUID } from 'node:crypto';

export const HIDDEN: Partial<Post> = { status: 'hidden', hiddenReason: 'spam' };

/** Returns a visible post whose text is unique. */
export function buildTestPost(author: User, overrides: Partial<Post> = {}): Post {
  const id = randomUUID();
  return {
    ...buildAuthorFields(author),
    id,
    text: `Post ${id}`,
    createdAt: Date.now(),
    photoKey: null,
    workoutLogId: null,
    workout: null,
    likeCount: 0,
    commentCount: 0,
    status: 'visible',
    hiddenReason: null,
    ...overrides,
  };
}

export function buildTestComment(author: User, postId: string): Comment {
  const id = randomUUID();
  return { ...buildAuthorFields(author), id, postId, text: `Comment ${id}`, createdAt: Date.now() };
}

/** Returns an open report that is first in the queue. */
export function buildTestReport(post: Post, reasons: ReportReason[]): Report {
  const target = { targetType: 'post', targetId: post.id } as const;
  const author = { id: post.authorId, username: post.authorUsername };
  return {
    ...target,
    id: getReportId(target),
    status: 'open',
    content: { text: post.text, photoKey: post.photoKey, author },
    reporterIds: reasons.map(() => randomUUID()),
    reasons,
    openedAt: 0,
  };
}
