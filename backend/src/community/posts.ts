import { AppError } from '@fuelmark/domain/errors';
import type { Post, PostRequest } from '@fuelmark/domain/feed';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../platform/callable';
import { requireData } from '../platform/firestore';
import { assertUnsharedUpload, getMediaReference, setMediaAudience } from '../platform/media';
import { enforceRateLimit } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { readAuthorFields } from './authors';
import { getPosts, getReportReference } from './collections';
import { assertAcceptableText } from './contentFilter';
import { assertWorkoutLogged, readWorkoutSummary } from './workoutLogs';

const POST_RATE_LIMIT = { action: 'createPost', hourlyLimit: 10 };

export async function readVisiblePost(transaction: Transaction, postId: string): Promise<Post> {
  const post = requireData(await transaction.get(getPosts().doc(postId)));
  if (post.status !== 'visible') throw new AppError('notFound', 'postId names a hidden post.');
  return post;
}

export async function createPost({ input, user, now }: CallContext<PostRequest>): Promise<void> {
  const { localDate, ...content } = input;
  const { id, text, photoKey, workoutLogId } = content;
  assertAcceptableText(text);
  await assertWorkoutLogged(user.id, localDate, now);
  const workout = workoutLogId ? await readWorkoutSummary(user.id, workoutLogId) : null;
  await enforceRateLimit(user.id, POST_RATE_LIMIT);

  const reference = getPosts().doc(id);
  await runSerializedTransaction(reference, async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const authorFields = await readAuthorFields(transaction, user.id);
    if (photoKey) {
      await assertUnsharedUpload(transaction, user.id, photoKey);
      setMediaAudience(transaction, photoKey, 'members');
    }
    transaction.create(reference, {
      ...content,
      ...authorFields,
      workout,
      createdAt: now,
      likeCount: 0,
      commentCount: 0,
      status: 'visible',
      hiddenReason: null,
    });
  });
}

/** Deletes `post` with its photo and its report. A trigger deletes its likes and comments. */
export function removePost(transaction: Transaction, post: Post): void {
  transaction.delete(getPosts().doc(post.id));
  transaction.delete(getReportReference({ targetType: 'post', targetId: post.id }));
  if (post.photoKey) transaction.delete(getMediaReference(post.photoKey));
}

export function deletePost(userId: string, postId: string): Promise<void> {
  const reference = getPosts().doc(postId);
  return runSerializedTransaction(reference, async (transaction) => {
    const post = (await transaction.get(reference)).data();
    if (!post) return;
    if (post.authorId !== userId) {
      throw new AppError('permissionDenied', 'postId belongs to another user.');
    }
    removePost(transaction, post);
  });
}
