import { createCommunityFunctions } from '@fuelmark/backend/src/community';
import { toLocalDate } from '@fuelmark/domain/dates';
import { createCommentContract, createPostContract, setLikeContract } from '@fuelmark/domain/feed';
import { getMediaDocumentPath } from '@fuelmark/domain/media';
import { submitReportContract } from '@fuelmark/domain/reports';
import { randomUUID } from 'node:crypto';
import { createInvoker, createUser, readDocument } from '../../support/functions';
import { logWorkout, uploadPhoto } from '../../support/userDocuments';

export const functions = createCommunityFunctions();
export const invokeCallable = createInvoker(functions);

export const readPost = (postId) => readDocument(`posts/${postId}`);
export const readPhoto = (photoKey) => readDocument(getMediaDocumentPath(photoKey));

/** Creates a user who has logged a workout today. */
export async function createAuthor(overrides = {}) {
  const user = await createUser(overrides);
  await logWorkout(user);
  return user;
}

/** Returns the post's id. */
export async function createPost(user, overrides = {}) {
  const request = {
    id: randomUUID(),
    text: 'Leg day done',
    photoKey: null,
    workoutLogId: null,
    localDate: toLocalDate(Date.now()),
    ...overrides,
  };
  await invokeCallable(createPostContract, user, request);
  return request.id;
}

export async function createPhotoPost() {
  const author = await createAuthor();
  const photoKey = await uploadPhoto(author);
  return { author, photoKey, postId: await createPost(author, { photoKey }) };
}

/** Returns the comment's id. */
export async function createComment(user, postId, overrides = {}) {
  const request = { id: randomUUID(), postId, text: 'Strong work', ...overrides };
  await invokeCallable(createCommentContract, user, request);
  return request.id;
}

export function setLike(user, postId, isLiked) {
  return invokeCallable(setLikeContract, user, { postId, isLiked });
}

export function submitReport(user, targetId, overrides = {}) {
  const request = { targetType: 'post', targetId, reason: 'spam', ...overrides };
  return invokeCallable(submitReportContract, user, request);
}

/** Reports the post once for each of `reasons`, as a new member each time. Returns the members. */
export async function reportByNewMembers(postId, reasons = ['spam', 'spam', 'spam']) {
  return Promise.all(
    reasons.map(async (reason) => {
      const reporter = await createUser();
      await submitReport(reporter, postId, { reason });
      return reporter;
    }),
  );
}
