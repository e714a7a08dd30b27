import { refreshAuthorRole } from '@fuelmark/backend/src/community/authors';
import { createPost as handleCreatePost } from '@fuelmark/backend/src/community/posts';
import { DAY_MS } from '@fuelmark/domain/dates';
import { deletePostContract } from '@fuelmark/domain/feed';
import { listSessions } from '@fuelmark/domain/workoutProgress';
import { buildTestPost } from '../../support/feed';
import {
  ADMIN,
  createUser,
  expectRefusal,
  readCollection,
  writeDocument,
} from '../../support/functions';
import { logWorkout, uploadPhoto } from '../../support/userDocuments';
import { buildSquatLog, SQUAT } from '../../support/workouts';
import {
  createAuthor,
  createComment,
  createPhotoPost,
  createPost,
  functions,
  invokeCallable,
  readPhoto,
  readPost,
  setLike,
  submitReport,
} from './feedSupport';

describe('the workout gate', () => {
  const TIME_ZONES = [
    { city: 'Los Angeles', time: '2027-01-11T02:30Z', localDate: '2027-01-10' },
    { city: 'Auckland', time: '2027-01-10T18:00Z', localDate: '2027-01-11' },
  ];

  test('acceptance check 7: a post is refused until a workout is logged today', async () => {
    const user = await createUser();
    await expectRefusal(createPost(user), 'workoutRequired');
    await logWorkout(user);
    expect(await readPost(await createPost(user))).toMatchObject({ status: 'visible' });
  });

  test.each(TIME_ZONES)(
    'acceptance check 7: in $city the local date counts, not the UTC date',
    async ({ time, localDate }) => {
      const user = await createUser();
      const input = { id: 'post', text: 'Done', photoKey: null, workoutLogId: null, localDate };
      const call = { input, user, now: Date.parse(time) };
      await logWorkout(user, { date: time.slice(0, 10) });
      await expect(handleCreatePost(call)).rejects.toMatchObject({ reason: 'workoutRequired' });
      await logWorkout(user, { date: localDate });
      await handleCreatePost(call);
      expect(await readPost('post')).toBeDefined();
    },
  );

  test('the date of an old workout is not accepted as today', async () => {
    const user = await createUser();
    const { date } = await logWorkout(user, { startedAt: Date.now() - 3 * DAY_MS });
    await expectRefusal(createPost(user, { localDate: date }), 'localDateNotCurrent');
  });

  test('a deleted log does not count', async () => {
    const user = await createUser();
    const tombstone = { id: 'log', editedAt: 2, isDeleted: true };
    await writeDocument(`users/${user.id}/workoutLogs/log`, tombstone);
    await expectRefusal(createPost(user), 'workoutRequired');
  });

  test('a studio needs a workout too', async () => {
    await expectRefusal(createPost(await createUser({ role: 'studio' })), 'workoutRequired');
  });
});

describe('createPost', () => {
  test.each([
    ['a link', 'See example.com', 'textHasLink'],
    ['a discount code', 'Use code LIFT20', 'textHasDiscountCode'],
    ['a slur', 'what a retard', 'textHasSlur'],
    ['501 characters', 'a'.repeat(501), 'invalidInput'],
    ['no content', '  ', 'invalidInput'],
  ])('a post with %s is refused', async (_description, text, reason) => {
    await expectRefusal(createPost(await createAuthor(), { text }), reason);
  });

  test('a repeated request creates one post', async () => {
    const author = await createAuthor();
    const request = { id: 'post', photoKey: await uploadPhoto(author) };
    await Promise.all([createPost(author, request), createPost(author, request)]);
    expect(await readCollection('posts')).toHaveLength(1);
  });

  test('the id of another member’s post does not overwrite it', async () => {
    const author = await createAuthor();
    const id = await createPost(author);
    await createPost(await createAuthor(), { id });
    expect(await readPost(id)).toMatchObject({ authorId: author.id });
  });

  test('the 11th post in an hour is refused', async () => {
    const author = await createAuthor();
    await Promise.all(Array.from({ length: 10 }, () => createPost(author)));
    await expectRefusal(createPost(author), 'rateLimited');
  });

  test('a post shares its photo with members', async () => {
    const { photoKey } = await createPhotoPost();
    expect(await readPhoto(photoKey)).toEqual({ audience: 'members' });
  });

  test('another member’s photo is refused', async () => {
    const photoKey = await uploadPhoto(await createUser());
    await expectRefusal(createPost(await createAuthor(), { photoKey }), 'permissionDenied');
  });
});

describe('a linked workout', () => {
  test('the post carries the totals and nothing else of the log', async () => {
    const user = await createUser();
    await logWorkout(user, { ...buildSquatLog('log', Date.now(), 200), notes: 'Private' });
    const post = await readPost(await createPost(user, { workoutLogId: 'log' }));
    expect(post.workout).toEqual({
      title: 'Leg day',
      minutes: 30,
      setCount: 1,
      volumeKilograms: expect.closeTo(453.6, 1),
      hasRecord: false,
    });
  });

  test('a record is shown before the summary trigger has run', async () => {
    const user = await createUser();
    const keySessions = listSessions(buildSquatLog('earlier', Date.now() - DAY_MS, 180));
    const summary = { id: SQUAT.exerciseId, editedAt: 1, keySessions };
    await writeDocument(`users/${user.id}/exerciseSummaries/${summary.id}`, summary);
    await logWorkout(user, buildSquatLog('log', Date.now(), 200));
    const post = await readPost(await createPost(user, { workoutLogId: 'log' }));
    expect(post.workout.hasRecord).toBe(true);
  });

  test('another member’s log is refused', async () => {
    const { id } = await logWorkout(await createUser());
    await expectRefusal(createPost(await createAuthor(), { workoutLogId: id }), 'notFound');
  });

  test('the content filter applies to the title', async () => {
    const user = await createUser();
    const { id } = await logWorkout(user, { title: 'example.com' });
    await expectRefusal(createPost(user, { workoutLogId: id }), 'workoutTitleRefused');
  });
});

describe('deletePost', () => {
  test('the author deletes a post with its photo', async () => {
    const { author, postId, photoKey } = await createPhotoPost();
    await invokeCallable(deletePostContract, author, { postId });
    expect([await readPost(postId), await readPhoto(photoKey)]).toEqual([undefined, undefined]);
  });

  test('another member is refused', async () => {
    const postId = await createPost(await createAuthor());
    const deletion = invokeCallable(deletePostContract, await createUser(), { postId });
    await expectRefusal(deletion, 'permissionDenied');
  });

  test('no like, comment or report outlives the post', async () => {
    const [author, member] = [await createAuthor(), await createUser()];
    const postId = await createPost(author);
    await setLike(member, postId, true);
    await submitReport(member, postId);
    await submitReport(author, await createComment(member, postId), { targetType: 'comment' });
    await invokeCallable(deletePostContract, author, { postId });
    await functions.deletePostReactions.run({ params: { postId } });
    const remaining = await Promise.all(['likes', 'comments', 'reports'].map(readCollection));
    expect(remaining.flat()).toEqual([]);
  });
});

describe('the author’s role', () => {
  test('an admin appears as a member', async () => {
    const post = await readPost(await createPost(await createAuthor(ADMIN)));
    expect(post.authorRole).toBe('member');
  });

  test.each([
    ['member', 'trainer'],
    ['studio', 'member'],
  ])('a change from %s to %s reaches earlier posts and comments', async (oldRole, role) => {
    const author = await createAuthor({ role: oldRole });
    await createComment(author, await createPost(author));
    await writeDocument(`users/${author.id}`, { ...author, role });
    await refreshAuthorRole(author.id);
    expect(await readCollection('posts')).toMatchObject([{ authorRole: role }]);
    expect(await readCollection('comments')).toMatchObject([{ authorRole: role }]);
  });

  test('a change reaches more posts than one page holds', async () => {
    const author = await createUser();
    const posts = Array.from({ length: 201 }, () =>
      buildTestPost(author, { authorRole: 'trainer' }),
    );
    await Promise.all(posts.map((post) => writeDocument(`posts/${post.id}`, post)));
    await refreshAuthorRole(author.id);
    const roles = (await readCollection('posts')).map(({ authorRole }) => authorRole);
    expect(new Set(roles)).toEqual(new Set(['member']));
  });
});
