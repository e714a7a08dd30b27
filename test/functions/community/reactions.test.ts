import { deleteCommentContract, MAX_BLOCK_COUNT, setBlockContract } from '@fuelmark/domain/feed';
import { getFirestore } from 'firebase-admin/firestore';
import { createUser, createUsers, expectRefusal, readCollection } from '../../support/functions';
import {
  createAuthor,
  createComment,
  createPost,
  invokeCallable,
  readPost,
  reportByNewMembers,
  setLike,
} from './feedSupport';

let author, member, postId;

beforeEach(async () => {
  [author, member] = [await createAuthor(), await createUser()];
  postId = await createPost(author);
});

const deleteComment = (user, commentId) =>
  invokeCallable(deleteCommentContract, user, { commentId });
const setBlock = (user, blocked, isBlocked) =>
  invokeCallable(setBlockContract, user, { userId: blocked.id, isBlocked });

describe('likes', () => {
  test('50 concurrent likes, each sent twice, count exactly 50', async () => {
    const members = await createUsers(50);
    await Promise.all([...members, ...members].map((user) => setLike(user, postId, true)));
    expect(await readPost(postId)).toMatchObject({ likeCount: 50 });
    expect(await readCollection('likes')).toHaveLength(50);
  });

  test('a repeated unlike subtracts one like', async () => {
    await Promise.all([setLike(author, postId, true), setLike(member, postId, true)]);
    await Promise.all([setLike(member, postId, false), setLike(member, postId, false)]);
    expect(await readPost(postId)).toMatchObject({ likeCount: 1 });
  });

  test('a hidden post takes no like', async () => {
    await reportByNewMembers(postId);
    await expectRefusal(setLike(member, postId, true), 'notFound');
  });
});

describe('comments', () => {
  test('a repeated request counts one comment', async () => {
    await Promise.all([1, 2].map(() => createComment(member, postId, { id: 'comment' })));
    expect(await readPost(postId)).toMatchObject({ commentCount: 1 });
  });

  test('the content filter applies', async () => {
    await expectRefusal(createComment(member, postId, { text: 'example.com' }), 'textHasLink');
  });

  test('a hidden post takes no comment', async () => {
    await reportByNewMembers(postId);
    await expectRefusal(createComment(member, postId), 'notFound');
  });

  test('the 61st comment in an hour is refused', async () => {
    await Promise.all(Array.from({ length: 60 }, () => createComment(member, postId)));
    await expectRefusal(createComment(member, postId), 'rateLimited');
  });

  test('a repeated deletion subtracts one comment', async () => {
    const commentId = await createComment(member, postId);
    await deleteComment(member, commentId);
    await deleteComment(member, commentId);
    expect(await readPost(postId)).toMatchObject({ commentCount: 0 });
  });

  test('50 concurrent comments count exactly 50', async () => {
    await Promise.all((await createUsers(50)).map((user) => createComment(user, postId)));
    expect(await readPost(postId)).toMatchObject({ commentCount: 50 });
  });

  test('50 concurrent deletions subtract exactly 50', async () => {
    const members = await createUsers(50);
    const commentIds = await Promise.all(members.map((user) => createComment(user, postId)));
    await Promise.all(members.map((user, index) => deleteComment(user, commentIds[index])));
    expect(await readPost(postId)).toMatchObject({ commentCount: 0 });
  });

  test('the post’s author deletes a comment on it', async () => {
    await deleteComment(author, await createComment(member, postId));
    expect(await readCollection('comments')).toEqual([]);
  });

  test('no other member deletes a comment', async () => {
    const commentId = await createComment(author, postId);
    await expectRefusal(deleteComment(member, commentId), 'permissionDenied');
  });
});

describe('blocks', () => {
  test('a blocked member cannot comment on the blocker’s post', async () => {
    await setBlock(author, member, true);
    await expectRefusal(createComment(member, postId), 'blockedByAuthor');
  });

  test('an unblocked member comments again', async () => {
    await setBlock(author, member, true);
    await setBlock(author, member, false);
    await createComment(member, postId);
    expect(await readPost(postId)).toMatchObject({ commentCount: 1 });
  });

  test('a member cannot block themselves', async () => {
    await expectRefusal(setBlock(member, member, true), 'invalidInput');
  });

  test('a block past the limit is refused', async () => {
    const batch = getFirestore().batch();
    for (let index = 0; index < MAX_BLOCK_COUNT; index++) {
      batch.set(getFirestore().doc(`blocks/${index}`), { blockerId: member.id });
    }
    await batch.commit();
    await expectRefusal(setBlock(member, author, true), 'blockLimitReached');
  });
});
