import { AppError } from '@fuelmark/domain/errors';
import { canDeleteComment, type Comment, type CommentRequest } from '@fuelmark/domain/feed';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../platform/callable';
import { enforceRateLimit } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { readAuthorFields } from './authors';
import { getBlockReference, getComments, getPosts, getReportReference } from './collections';
import { assertAcceptableText } from './contentFilter';
import { readVisiblePost } from './posts';

const COMMENT_RATE_LIMIT = { action: 'createComment', hourlyLimit: 60 };

export async function createComment({
  input,
  user,
  now,
}: CallContext<CommentRequest>): Promise<void> {
  assertAcceptableText(input.text);
  await enforceRateLimit(user.id, COMMENT_RATE_LIMIT);
  const postReference = getPosts().doc(input.postId);
  const commentReference = getComments().doc(input.id);
  await runSerializedTransaction(postReference, async (transaction) => {
    if ((await transaction.get(commentReference)).exists) return;
    const authorFields = await readAuthorFields(transaction, user.id);
    const post = await readVisiblePost(transaction, input.postId);
    if ((await transaction.get(getBlockReference(post.authorId, user.id))).exists) {
      throw new AppError('blockedByAuthor', 'The author of postId has blocked the caller.');
    }
    transaction.create(commentReference, { ...input, ...authorFields, createdAt: now });
    transaction.update(postReference, { commentCount: FieldValue.increment(1) });
  });
}

/** Deletes `comment` with its report. It reads the post, so call it before any other write. */
export async function removeComment(transaction: Transaction, comment: Comment): Promise<void> {
  const post = await transaction.get(getPosts().doc(comment.postId));
  transaction.delete(getComments().doc(comment.id));
  transaction.delete(getReportReference({ targetType: 'comment', targetId: comment.id }));
  if (post.exists) transaction.update(post.ref, { commentCount: FieldValue.increment(-1) });
}

export async function deleteComment(userId: string, commentId: string): Promise<void> {
  const reference = getComments().doc(commentId);
  const postId = (await reference.get()).data()?.postId;
  if (!postId) return;
  await runSerializedTransaction(getPosts().doc(postId), async (transaction) => {
    const comment = (await transaction.get(reference)).data();
    if (!comment) return;
    const post = (await transaction.get(getPosts().doc(comment.postId))).data();
    if (!canDeleteComment(userId, comment, post)) {
      throw new AppError('permissionDenied', 'The caller wrote neither commentId nor its post.');
    }
    await removeComment(transaction, comment);
  });
}
