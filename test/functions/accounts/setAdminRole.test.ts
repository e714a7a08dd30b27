import { setAdminRole } from '@fuelmark/backend/src/accounts/setAdminRole';
import { ADMIN, createUser, readCollection, readDocument, TRAINER } from '../../support/functions';

const setRole = (username, isAdmin) => setAdminRole(username, { isAdmin, now: Date.now() });
const readRole = async (user) => (await readDocument(`users/${user.id}`)).role;

test('the operator grants the admin role by username, in any case', async () => {
  const user = await createUser();
  await setRole(user.username.toUpperCase(), true);
  expect(await readRole(user)).toBe('admin');
});

test('a repeated grant is recorded once in the audit log', async () => {
  const { id, username } = await createUser();
  await setRole(username, true);
  await setRole(username, true);
  expect(await readCollection('auditLog')).toMatchObject([
    { action: 'grantAdminRole', actor: null, target: { id } },
  ]);
});

test.each([
  [ADMIN.role, 'member'],
  [TRAINER.role, 'trainer'],
])('revoking the admin role from role %s leaves role %s', async (role, expectedRole) => {
  const user = await createUser({ role });
  await setRole(user.username, false);
  expect(await readRole(user)).toBe(expectedRole);
});

test('an unknown username is refused', async () => {
  await expect(setRole('nobody', true)).rejects.toThrow('No account has username=nobody.');
});

test('a trainer does not lose their role to a grant', async () => {
  const { username } = await createUser(TRAINER);
  await expect(setRole(username, true)).rejects.toThrow('Revoke its verification first.');
});
