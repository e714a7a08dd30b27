import { setBlockContract } from '@fuelmark/domain/feed';
import { setSuspensionContract } from '@fuelmark/domain/reports';
import { deleteAccount } from '../../support/deleteAccount';
import { ADMIN, createUser, readCollection } from '../../support/functions';
import {
  createAuthor,
  createComment,
  createPhotoPost,
  createPost,
  invokeCallable,
  readPost,
  reportByNewMembers,
  setLike,
  submitReport,
} from './feedSupport';

const COLLECTION_NAMES = ['posts', 'comments', 'likes', 'blocks', 'reports', 'suspensions'];

test('a deleted account’s likes and comments leave the counts right', async () => {
  const [author, member] = [await createAuthor(), await createUser()];
  const postId = await createPost(author);
  for (const user of [author, member, member]) {
    await setLike(user, postId, true);
    await createComment(user, postId);
  }
  await deleteAccount(member);
  expect(await readPost(postId)).toMatchObject({ likeCount: 1, commentCount: 1 });
});

test('no feed document names a deleted account', async () => {
  const { author: user, postId } = await createPhotoPost();
  const admin = await createAuthor(ADMIN);
  const otherPostId = await createPost(admin);
  await setLike(user, otherPostId, true);
  await submitReport(user, otherPostId);
  await submitReport(admin, postId);
  await submitReport(admin, await createComment(user, otherPostId), { targetType: 'comment' });
  await invokeCallable(setBlockContract, user, { userId: admin.id, isBlocked: true });
  await invokeCallable(setBlockContract, admin, { userId: user.id, isBlocked: true });
  await invokeCallable(setSuspensionContract, admin, { userId: user.id, isSuspended: true });

  await deleteAccount(user);

  const remaining = JSON.stringify(await Promise.all(COLLECTION_NAMES.map(readCollection)));
  expect(remaining).not.toContain(user.id);
  expect(remaining).not.toContain(user.username);
});

test('a hidden post stays in the queue after a reporter deletes their account', async () => {
  const [reporter] = await reportByNewMembers(await createPost(await createAuthor()));
  await deleteAccount(reporter);
  expect(await readCollection('reports')).toMatchObject([
    { status: 'open', reasons: ['spam', 'spam', 'spam'] },
  ]);
});
