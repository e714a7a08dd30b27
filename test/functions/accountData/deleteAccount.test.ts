import { continueAccountDeletion } from '@fuelmark/backend/src/accountData/deleteAccount';
import { deleteAccountContract } from '@fuelmark/domain/accountData';
import { createAccountContract } from '@fuelmark/domain/accounts';
import { HOUR_MS } from '@fuelmark/domain/dates';
import { generateWorkoutContract } from '@fuelmark/domain/pro';
import { submitSupportTicketContract } from '@fuelmark/domain/support';
import { getAuth } from 'firebase-admin/auth';
import { WriteBatch } from 'firebase-admin/firestore';
import { createAllFunctions } from '../../support/allFunctions';
import {
  createInvoker,
  createUser,
  expectRefusal,
  PRO,
  readDocument,
} from '../../support/functions';
import {
  CREATED_BARCODE,
  finishDeletion,
  GENERATION_INPUT,
  invokeCallable,
  seedActiveAccount,
  walkDatabase,
} from './sampleDatabase';

afterEach(() => jest.restoreAllMocks());

async function deleteAccount(user) {
  await invokeCallable(deleteAccountContract, user, {});
  await finishDeletion(user);
}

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

test('a deletion resumes after a crash', async () => {
  const user = await seedActiveAccount('empty');
  await invokeCallable(deleteAccountContract, user, {});
  await continueAccountDeletion(user.id);
  jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(new Error('crash'));
  await expect(finishDeletion(user)).rejects.toThrow('crash');
  await finishDeletion(user);
  expect(await listPathsNaming(user)).toEqual([]);
});

test('deletion requires a recent sign-in', async () => {
  const user = await createUser();
  await expectRefusal(
    invokeCallable(deleteAccountContract, { ...user, signedInAt: Date.now() - HOUR_MS }, {}),
    'recentSignInRequired',
  );
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ isActive: true });
});

test('a token is refused from the moment that deletion starts', async () => {
  const user = await createUser();
  await invokeCallable(deleteAccountContract, user, {});
  await expectRefusal(
    invokeCallable(submitSupportTicketContract, user, {
      id: 'ticket',
      message: 'Help',
      appVersion: '1',
    }),
    'accountInactive',
  );
});

test('the token of a deleted account cannot recreate it', async () => {
  const user = await createSignedUpUser();
  await deleteAccount(user);
  await expectRefusal(
    invokeCallable(createAccountContract, user, { username: user.username }),
    'accountInactive',
  );
});

test('what a slow call writes after the deletion is deleted too', async () => {
  const user = await createUser({ ...PRO, hasAiConsent: true });
  const slowModel = { generateJson: () => deleteAccount(user).then(() => ({ ids: [] })) };
  await createInvoker(createAllFunctions(slowModel))(
    generateWorkoutContract,
    user,
    GENERATION_INPUT,
  );
  await finishDeletion(user);
  expect(await listPathsNaming(user)).toEqual([]);
});
