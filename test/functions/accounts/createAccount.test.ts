import { createAccountFunctions } from '@fuelmark/backend/src/accounts';
import { checkUsernameContract, createAccountContract } from '@fuelmark/domain/accounts';
import { getAuth } from 'firebase-admin/auth';
import { buildTestUser } from '../../support/buildTestUser';
import {
  createInvoker,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
} from '../../support/functions';

const invokeCallable = createInvoker(createAccountFunctions());

async function createAuthUser() {
  const { id, email } = buildTestUser();
  await getAuth().createUser({ uid: id, email });
  return { id, email };
}

test('a new account is a free member', async () => {
  const caller = await createAuthUser();
  await invokeCallable(createAccountContract, caller, { username: 'Jo_Runs', role: 'admin' });
  expect(await readDocument(`users/${caller.id}`)).toMatchObject({
    username: 'Jo_Runs',
    email: caller.email,
    plan: 'free',
    role: 'member',
  });
});

test('a username is unavailable in any letter case', async () => {
  await createUser({ username: 'Jo_Runs' });
  expect(await invokeCallable(checkUsernameContract, null, { username: 'JO_RUNS' })).toEqual({
    isAvailable: false,
  });
});

test('of 50 concurrent sign-ups with one username, 49 are told that it is taken', async () => {
  const callers = await Promise.all(Array.from({ length: 50 }, createAuthUser));
  const results = await Promise.allSettled(
    callers.map((caller, index) =>
      invokeCallable(createAccountContract, caller, { username: index % 2 ? 'racer' : 'RACER' }),
    ),
  );
  const refusals = results.filter((result) => result.reason?.details.reason === 'usernameTaken');
  expect(refusals).toHaveLength(49);
  expect(await readCollection('users')).toHaveLength(1);
});

test('a repeated call keeps the first username', async () => {
  const caller = await createAuthUser();
  await invokeCallable(createAccountContract, caller, { username: 'first' });
  await invokeCallable(createAccountContract, caller, { username: 'second' });
  expect(await readCollection('usernames')).toHaveLength(1);
  expect(await readDocument(`users/${caller.id}`)).toMatchObject({ username: 'first' });
});

test('a username in the form of a reserved Firestore id is accepted', async () => {
  const caller = await createAuthUser();
  await invokeCallable(createAccountContract, caller, { username: '__jo__' });
  expect(await readDocument(`users/${caller.id}`)).toMatchObject({ username: '__jo__' });
});

test.each(['ab', 'a'.repeat(21), 'jo runs', 'jo/runs'])(
  'the username %j is refused',
  async (username) => {
    await expectRefusal(
      invokeCallable(createAccountContract, await createAuthUser(), { username }),
      'invalidInput',
    );
  },
);

test('the token of a deleted Auth user cannot create an account', async () => {
  await expectRefusal(
    invokeCallable(createAccountContract, { id: 'deleted' }, { username: 'deleted' }),
    'accountInactive',
  );
});
