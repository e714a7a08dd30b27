import {
  ADMIN,
  createClient,
  expectAllowed,
  expectDenied,
  getSignedInFirestore,
  getSignedOutFirestore,
  PRO,
} from '../support/rules';

test('only the owner reads a user document', async () => {
  const [owner, admin] = [await createClient(), await createClient(ADMIN)];
  await expectAllowed(owner.firestore.doc(`users/${owner.id}`).get());
  await expectDenied(admin.firestore.doc(`users/${owner.id}`).get());
  await expectDenied(getSignedOutFirestore().doc(`users/${owner.id}`).get());
});

test('only the owner edits profile fields', async () => {
  const [owner, other] = [await createClient(), await createClient()];
  await expectAllowed(owner.firestore.doc(`users/${owner.id}`).update({ goals: ['strength'] }));
  await expectDenied(other.firestore.doc(`users/${owner.id}`).update({ goals: ['muscle'] }));
});

test.each([
  { plan: 'pro' },
  { entitlements: PRO.entitlements },
  { role: 'admin' },
  { username: 'renamed' },
  { isSuspended: true },
  { referredByCode: 'ABCDEFGH' },
])('the owner cannot write the server field in %j', async (fields) => {
  const owner = await createClient();
  await expectDenied(owner.firestore.doc(`users/${owner.id}`).update(fields));
});

test.each([
  { goals: ['flying'] },
  { birthYear: new Date().getFullYear() - 5 },
  { isOnboarded: 'yes' },
])('the invalid profile value in %j is denied', async (fields) => {
  const owner = await createClient();
  await expectDenied(owner.firestore.doc(`users/${owner.id}`).update(fields));
});

test('a client cannot create its user document', async () => {
  await expectDenied(getSignedInFirestore('new').doc('users/new').set({ isActive: true }));
});

test('an inactive account cannot edit its profile', async () => {
  const owner = await createClient({ isActive: false });
  await expectDenied(owner.firestore.doc(`users/${owner.id}`).update({ goals: ['strength'] }));
});

test('a client cannot reserve a username', async () => {
  const member = await createClient();
  await expectDenied(member.firestore.doc('usernames/@name').set({ userId: member.id }));
});

test('the owner reads AI usage but cannot reset it', async () => {
  const owner = await createClient();
  const usage = owner.firestore.doc(`users/${owner.id}/aiUsage/lastHour`);
  await expectAllowed(usage.get());
  await expectDenied(usage.set({ requests: [] }));
});

test('another member cannot read AI usage', async () => {
  const [owner, other] = [await createClient(), await createClient()];
  await expectDenied(other.firestore.doc(`users/${owner.id}/aiUsage/lastHour`).get());
});

test('the owner cannot reset a rate limit', async () => {
  const owner = await createClient();
  await expectDenied(owner.firestore.doc(`users/${owner.id}/rateLimits/createPost`).delete());
});

test('a sign-in without an account learns that its user document is missing', async () => {
  await expectAllowed(getSignedInFirestore('new').doc('users/new').get());
});

test('no client lists users', async () => {
  await expectDenied((await createClient(ADMIN)).firestore.collection('users').limit(1).get());
});

test('a suspended admin has no admin access', async () => {
  const admin = await createClient({ ...ADMIN, isSuspended: true });
  await expectDenied(admin.firestore.doc('auditLog/1').get());
});
