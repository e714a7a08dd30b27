import { buildTestComment, buildTestPost, HIDDEN } from '../support/feed';
import {
  ADMIN,
  createClient,
  expectAllowed,
  expectDenied,
  getSignedOutFirestore,
  seedDocument,
} from '../support/rules';

let author, member, admin;

beforeEach(async () => {
  [author, member, admin] = [await createClient(), await createClient(), await createClient(ADMIN)];
  await seedDocument('posts/visible', buildTestPost(author));
  await seedDocument('posts/hidden', buildTestPost(author, HIDDEN));
});

const buildQuery = ({ firestore }, path, field, value) =>
  firestore.collection(path).where(field, '==', value);
const listDocuments = (...parameters) =>
  buildQuery(...parameters)
    .limit(20)
    .get();

test('only an active member reads a visible post', async () => {
  const inactive = await createClient({ isActive: false });
  await expectAllowed(member.firestore.doc('posts/visible').get());
  await expectDenied(inactive.firestore.doc('posts/visible').get());
  await expectDenied(getSignedOutFirestore().doc('posts/visible').get());
});

test('a member learns that a post is deleted', async () => {
  await expectAllowed(member.firestore.doc('posts/deleted').get());
});

test('only its author and admins read a hidden post', async () => {
  await expectAllowed(author.firestore.doc('posts/hidden').get());
  await expectAllowed(admin.firestore.doc('posts/hidden').get());
  await expectDenied(member.firestore.doc('posts/hidden').get());
});

test('only its author and admins read the photo of a hidden post', async () => {
  const path = `users/${author.id}/media/photo`;
  await seedDocument(path, { audience: 'admins' });
  await expectAllowed(author.firestore.doc(path).get());
  await expectAllowed(admin.firestore.doc(path).get());
  await expectDenied(member.firestore.doc(path).get());
});

test('a member’s query must exclude the hidden posts of others', async () => {
  await expectAllowed(listDocuments(member, 'posts', 'status', 'visible'));
  await expectAllowed(listDocuments(author, 'posts', 'authorId', author.id));
  await expectDenied(listDocuments(member, 'posts', 'status', 'hidden'));
  await expectDenied(listDocuments(member, 'posts', 'authorId', author.id));
});

test('a query for posts or comments needs a limit', async () => {
  await expectDenied(buildQuery(member, 'posts', 'status', 'visible').get());
  await expectDenied(buildQuery(member, 'comments', 'postId', 'visible').get());
});

test('comments are readable only with their post', async () => {
  await seedDocument('comments/comment', buildTestComment(author, 'hidden'));
  await expectAllowed(listDocuments(member, 'comments', 'postId', 'visible'));
  await expectAllowed(listDocuments(author, 'comments', 'postId', 'hidden'));
  await expectDenied(listDocuments(member, 'comments', 'postId', 'hidden'));
  await expectDenied(listDocuments(member, 'comments', 'authorId', author.id));
  await expectDenied(member.firestore.doc('comments/comment').get());
});

test('a member reads only their own likes', async () => {
  await expectAllowed(listDocuments(member, 'likes', 'userId', member.id));
  await expectDenied(listDocuments(author, 'likes', 'userId', member.id));
});

test('a member reads whom they block, but not who blocks them', async () => {
  await expectAllowed(listDocuments(member, 'blocks', 'blockerId', member.id));
  await expectDenied(listDocuments(member, 'blocks', 'blockedId', member.id));
});

test.each(['reports', 'suspensions'])('only an admin reads %s', async (path) => {
  await expectAllowed(admin.firestore.collection(path).get());
  await expectDenied(member.firestore.collection(path).get());
  await expectDenied(member.firestore.doc(`${path}/${member.id}`).get());
});

test.each(['posts', 'comments', 'likes', 'blocks', 'reports', 'suspensions'])(
  'no client writes %s',
  async (path) => {
    const data = { authorId: admin.id, userId: admin.id, blockerId: admin.id };
    await expectDenied(admin.firestore.doc(`${path}/new`).set(data));
  },
);

test('an author cannot restore their hidden post', async () => {
  await expectDenied(author.firestore.doc('posts/hidden').update({ status: 'visible' }));
});
