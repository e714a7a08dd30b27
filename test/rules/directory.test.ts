import { buildTestContactRequest, buildTestProfile } from '../support/directory';
import {
  ADMIN,
  createClient,
  expectAllowed,
  expectDenied,
  getSignedOutFirestore,
  seedDocument,
} from '../support/rules';

let member;
let owner;

beforeEach(async () => {
  [member, owner] = [await createClient(), await createClient()];
});

describe('directory profiles', () => {
  const getProfile = (firestore) => firestore.doc(`directoryProfiles/${owner.id}`).get();
  const seedProfile = (verified) =>
    seedDocument(`directoryProfiles/${owner.id}`, buildTestProfile(owner, { verified }));

  test('a verified profile is readable after sign-in only', async () => {
    await seedProfile(true);
    await expectAllowed(getProfile(member.firestore));
    await expectDenied(getProfile(getSignedOutFirestore()));
  });

  test('only its owner and admins read an unverified profile', async () => {
    await seedProfile(false);
    await expectAllowed(getProfile(owner.firestore));
    await expectAllowed(getProfile((await createClient(ADMIN)).firestore));
    await expectDenied(getProfile(member.firestore));
  });

  test('a query must ask for at most 50 verified profiles', async () => {
    const profiles = member.firestore.collection('directoryProfiles');
    await expectAllowed(profiles.where('verified', '==', true).limit(50).get());
    await expectDenied(profiles.where('verified', '==', true).limit(51).get());
    await expectDenied(profiles.limit(50).get());
  });
});

describe('verification requests', () => {
  test('a member reads their own request and no other', async () => {
    await expectAllowed(owner.firestore.doc(`verificationRequests/${owner.id}`).get());
    await expectDenied(member.firestore.doc(`verificationRequests/${owner.id}`).get());
  });

  test('only an admin lists them', async () => {
    await expectAllowed(
      (await createClient(ADMIN)).firestore.collection('verificationRequests').get(),
    );
    await expectDenied(member.firestore.collection('verificationRequests').get());
  });
});

test('only its two parties read a contact request', async () => {
  const path = 'contactRequests/request';
  await seedDocument(path, buildTestContactRequest(member, buildTestProfile(owner)));
  await expectAllowed(member.firestore.doc(path).get());
  await expectAllowed(owner.firestore.doc(path).get());
  await expectDenied((await createClient(ADMIN)).firestore.doc(path).get());
});

test.each(['directoryProfiles', 'verificationRequests', 'contactRequests'])(
  'no client writes to %s',
  async (collectionName) => {
    await expectDenied(owner.firestore.doc(`${collectionName}/${owner.id}`).set({ id: owner.id }));
  },
);
