import { resolveReportContract, setSuspensionContract } from '@fuelmark/domain/reports';
import {
  ADMIN,
  createUser,
  expectRefusal,
  readCollection,
  writeDocument,
} from '../../support/functions';
import {
  createComment,
  createPhotoPost,
  createPost,
  invokeCallable,
  readPhoto,
  readPost,
  reportByNewMembers,
  submitReport,
} from './feedSupport';

let admin, author, postId, photoKey;

beforeEach(async () => {
  admin = await createUser(ADMIN);
  ({ author, postId, photoKey } = await createPhotoPost());
});

const resolveReport = (decision, target = { targetType: 'post', targetId: postId }) =>
  invokeCallable(resolveReportContract, admin, { ...target, decision });
const setSuspension = (user, isSuspended) =>
  invokeCallable(setSuspensionContract, admin, { userId: user.id, isSuspended });
const readStatus = async () => (await readPost(postId)).status;

describe('submitReport', () => {
  test('two reporters leave a post visible, however often they report', async () => {
    const reporters = await reportByNewMembers(postId, ['spam', 'spam']);
    await Promise.all(reporters.map((reporter) => submitReport(reporter, postId)));
    expect(await readStatus()).toBe('visible');
  });

  test('three reporters hide a post, with the most frequent reason', async () => {
    await reportByNewMembers(postId, ['unsafe', 'spam', 'unsafe']);
    expect(await readPost(postId)).toMatchObject({ status: 'hidden', hiddenReason: 'unsafe' });
  });

  test('the photo of a hidden post is for admins only', async () => {
    await reportByNewMembers(postId);
    expect(await readPhoto(photoKey)).toEqual({ audience: 'admins' });
  });

  test('the photo of a hidden post cannot be shared through a new post', async () => {
    await reportByNewMembers(postId);
    await expectRefusal(createPost(author, { photoKey }), 'invalidInput');
  });

  test('an author cannot report their own post', async () => {
    await expectRefusal(submitReport(author, postId), 'invalidInput');
  });

  test.each(['post', 'comment', 'listing'])('a missing %s is refused', async (targetType) => {
    await expectRefusal(
      submitReport(author, 'missing', { targetType, reason: 'other' }),
      'notFound',
    );
  });

  test('the 21st report in an hour is refused', async () => {
    const reporter = await createUser();
    await Promise.all(Array.from({ length: 20 }, () => submitReport(reporter, postId)));
    await expectRefusal(submitReport(reporter, postId), 'rateLimited');
  });
});

describe('resolveReport', () => {
  test('keeping a hidden post restores it and its photo', async () => {
    await reportByNewMembers(postId);
    await resolveReport('keep');
    expect(await readPost(postId)).toMatchObject({ status: 'visible', hiddenReason: null });
    expect(await readPhoto(photoKey)).toEqual({ audience: 'members' });
  });

  test('the same reporters do not hide a restored post again', async () => {
    const reporters = await reportByNewMembers(postId);
    await resolveReport('keep');
    await Promise.all(reporters.map((reporter) => submitReport(reporter, postId)));
    await reportByNewMembers(postId, ['spam', 'spam']);
    expect(await readStatus()).toBe('visible');
  });

  test('three new reporters hide a restored post', async () => {
    await reportByNewMembers(postId);
    await resolveReport('keep');
    await reportByNewMembers(postId);
    expect(await readStatus()).toBe('hidden');
  });

  test('removing a post deletes it with its photo', async () => {
    await reportByNewMembers(postId, ['spam']);
    await resolveReport('remove');
    expect([await readPost(postId), await readPhoto(photoKey)]).toEqual([undefined, undefined]);
  });

  test('removing a comment lowers the post’s count', async () => {
    const targetId = await createComment(await createUser(), postId);
    await submitReport(author, targetId, { targetType: 'comment' });
    await resolveReport('remove', { targetType: 'comment', targetId });
    expect(await readPost(postId)).toMatchObject({ commentCount: 0 });
  });

  test('removing a listing takes it out of the Market', async () => {
    await writeDocument('listings/listing', {
      id: 'listing',
      brand: 'Northpeak',
      name: 'Creatine',
    });
    await submitReport(author, 'listing', { targetType: 'listing', reason: 'misleading' });
    await resolveReport('remove', { targetType: 'listing', targetId: 'listing' });
    expect(await readCollection('listings')).toEqual([]);
  });

  test('a second decision on a closed report is refused', async () => {
    await reportByNewMembers(postId);
    await resolveReport('keep');
    await expectRefusal(resolveReport('remove'), 'reportResolved');
  });

  test.each([
    ['keep', 1, 'dismissReport'],
    ['keep', 3, 'restoreContent'],
    ['remove', 1, 'removeContent'],
  ])('%s after %i reports is audited as %s', async (decision, reportCount, action) => {
    await reportByNewMembers(postId, Array(reportCount).fill('spam'));
    await resolveReport(decision);
    expect(await readCollection('auditLog')).toMatchObject([
      { action, actor: { id: admin.id }, target: { type: 'post', id: postId } },
    ]);
  });
});

test('50 concurrent reports of one post are all recorded', async () => {
  await reportByNewMembers(postId, Array(50).fill('spam'));
  const [report] = await readCollection('reports');
  expect(report.reporterIds).toHaveLength(50);
});

describe('setSuspension', () => {
  test('a reinstated member posts again', async () => {
    await setSuspension(author, true);
    await setSuspension(author, false);
    expect(await readPost(await createPost(author))).toBeDefined();
  });

  test('a repeated suspension is audited once', async () => {
    await setSuspension(author, true);
    await setSuspension(author, true);
    expect(await readCollection('auditLog')).toMatchObject([{ action: 'suspendMember' }]);
  });

  test('an admin cannot be suspended', async () => {
    await expectRefusal(setSuspension(admin, true), 'adminNotSuspendable');
  });
});
