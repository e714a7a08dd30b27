import { FieldValue } from 'firebase-admin/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getLikeReference, getPosts } from './collections';
import { readVisiblePost } from './posts';

export function addLike(userId: string, postId: string, now: number): Promise<void> {
  const postReference = getPosts().doc(postId);
  const likeReference = getLikeReference(postId, userId);
  return runSerializedTransaction(postReference, async (transaction) => {
    if ((await transaction.get(likeReference)).exists) return;
    await readVisiblePost(transaction, postId);
    transaction.create(likeReference, { id: likeReference.id, postId, userId, createdAt: now });
    transaction.update(postReference, { likeCount: FieldValue.increment(1) });
  });
}

export function removeLike(userId: string, postId: string): Promise<void> {
  const postReference = getPosts().doc(postId);
  const likeReference = getLikeReference(postId, userId);
  return runSerializedTransaction(postReference, async (transaction) => {
    if (!(await transaction.get(likeReference)).exists) return;
    const post = await transaction.get(postReference);
    transaction.delete(likeReference);
    if (post.exists) transaction.update(postReference, { likeCount: FieldValue.increment(-1) });
  });
}
