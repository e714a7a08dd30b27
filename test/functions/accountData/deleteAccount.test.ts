import { createAccountContract } from '@fuelmark/domain/accounts';
import { HOUR_MS } from '@fuelmark/domain/dates';
import { submitSupportTicketContract } from '@fuelmark/domain/support';
import { getAuth } from 'firebase-admin/auth';
import { DocumentReference, Firestore, getFirestore } from 'firebase-admin/firestore';
import { buildTestUser } from '../../support/buildTestUser';
import { deleteAccount, finishDeletion, startDeletion } from '../../support/deleteAccount';
import { createUser, expectRefusal, readDocument } from '../../support/functions';
import { CREATED_BARCODE, invokeCallable, seedActiveAccount, walkDatabase } from './sampleDatabase';

const TICKET = { id: 'ticket', message: 'Help', appVersion: '1' };

afterEach(() => jest.restoreAllMocks());

async function listPathsNaming({ id, username, email }) {
  return (await walkDatabase())
    .filter((document) =>
      [id, username, email].some((value) => JSON.stringify(document).includes(value)),
    )
    .map(({ path }) => path);
}

async function createSignedUpUser() {
  const user = await createUser();
  await getAuth().createUser({ uid: user.id, email: user.email });
  return user;
}

/** Starts a call and pauses it after its access check. Returns the function that completes it. */
async function startPausedCall(user) {
  let call;
  const resumeCall = await new Promise((reportPause) => {
    jest
      .spyOn(Firestore.prototype, 'runTransaction')
      .mockImplementationOnce(async (updateDocuments) => {
        await new Promise(reportPause);
        return getFirestore().runTransaction(updateDocuments);
      });
    call = invokeCallable(submitSupportTicketContract, user, TICKET);
  });
  return () => {
    resumeCall();
    return call;
  };
}

test.each(['member', 'pro', 'trainer', 'studio', 'admin'])(
  'no document names a deleted %s account',
  async (loginName) => {
    const user = await seedActiveAccount(loginName);
    await deleteAccount(user);
    expect(await listPathsNaming(user)).toEqual([]);
  },
);

test('a product outlives its creator', async () => {
  await deleteAccount(await seedActiveAccount('empty'));
  expect(await readDocument(`products/${CREATED_BARCODE}`)).toMatchObject({ name: 'Oat bar' });
});

test.each([
  ['a shared document', () => jest.spyOn(Firestore.prototype, 'recursiveDelete')],
  ['the private documents', () => jest.spyOn(DocumentReference.prototype, 'listCollections')],
  ['the sign-in', () => jest.spyOn(getAuth(), 'deleteUser')],
])('a deletion resumes after a crash at %s', async (_step, spyOnStep) => {
  const user = await createSignedUpUser();
  await invokeCallable(submitSupportTicketContract, user, TICKET);
  spyOnStep().mockRejectedValueOnce(new Error('crash'));
  await expect(deleteAccount(user)).rejects.toThrow('crash');
  await finishDeletion(user);
  expect(await listPathsNaming(user)).toEqual([]);
});

test('deletion requires a recent sign-in', async () => {
  const user = await createUser();
  await expectRefusal(
    startDeletion({ ...user, signedInAt: Date.now() - HOUR_MS }),
    'recentSignInRequired',
  );
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ isActive: true });
});

test('a token is refused from the moment that deletion starts', async () => {
  const user = await createUser();
  await startDeletion(user);
  await expectRefusal(invokeCallable(submitSupportTicketContract, user, TICKET), 'accountInactive');
});

test('the token of a deleted account cannot recreate it', async () => {
  const user = await createSignedUpUser();
  await deleteAccount(user);
  await expectRefusal(
    invokeCallable(createAccountContract, user, { username: user.username }),
    'accountInactive',
  );
});

test('a sign-up cannot be finished once its deletion has started', async () => {
  const user = buildTestUser();
  await getAuth().createUser({ uid: user.id, email: user.email });
  await startDeletion(user);
  await expectRefusal(
    invokeCallable(createAccountContract, user, { username: user.username }),
    'accountInactive',
  );
});

test('what a slow call writes after the deletion is deleted too', async () => {
  const user = await createSignedUpUser();
  const completeCall = await startPausedCall(user);
  await deleteAccount(user);
  await completeCall();
  await finishDeletion(user);
  expect(await listPathsNaming(user)).toEqual([]);
});

test("what a slow call writes during the deletion's last page is deleted too", async () => {
  const user = await createSignedUpUser();
  const completeCall = await startPausedCall(user);
  jest.spyOn(getAuth(), 'deleteUser').mockImplementationOnce(completeCall);
  await deleteAccount(user);
  expect(await listPathsNaming(user)).toEqual([]);
});
