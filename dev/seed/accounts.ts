import { getUsernameReference } from '@fuelmark/backend/src/accounts/usernames';
import { getUserReference } from '@fuelmark/backend/src/platform/firestore';
import { buildUser, type User } from '@fuelmark/domain/accounts';
import { DAY_MS } from '@fuelmark/domain/dates';
import { getAuth } from 'firebase-admin/auth';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '../testLogins';

export type SeedUsers = Record<TestLoginName, User>;

export async function seedUser(username: string, overrides: Partial<User> = {}): Promise<User> {
  const user = {
    ...buildUser({
      id: `seed-${username}`,
      username,
      email: getTestEmail(username),
      referralCode: username
        .toUpperCase()
        .replace(/[_IO01]/g, '')
        .padEnd(8, '2')
        .slice(0, 8),
      createdAt: Date.now() - 120 * DAY_MS,
    }),
    isOnboarded: true,
    ...overrides,
  };
  await getAuth().createUser({ uid: user.id, email: user.email, password: TEST_PASSWORD });
  await getUsernameReference(username).set({ userId: user.id });
  await getUserReference(user.id).set(user);
  return user;
}

export async function seedAccounts(): Promise<SeedUsers> {
  const entitlement = { expiresAt: Date.now() + 365 * DAY_MS };
  const seedLogin = (loginName: TestLoginName, overrides: Partial<User> = {}): Promise<User> =>
    seedUser(TEST_LOGINS[loginName].username, { email: getTestEmail(loginName), ...overrides });
  return {
    member: await seedLogin('member', {
      birthYear: 1992,
      goals: ['endurance'],
      restrictions: ['peanut'],
      equipment: ['dumbbells'],
    }),
    pro: await seedLogin('pro', {
      plan: 'pro',
      entitlements: { pro: entitlement, trainer: null },
      birthYear: 1988,
      goals: ['muscle'],
      restrictions: ['vegetarian', 'peanut'],
      equipment: ['dumbbells'],
      injuries: ['shoulders'],
    }),
    trainer: await seedLogin('trainer', {
      role: 'trainer',
      plan: 'trainer',
      entitlements: { pro: null, trainer: entitlement },
    }),
    studio: await seedLogin('studio', { role: 'studio' }),
    admin: await seedLogin('admin', { role: 'admin' }),
    empty: await seedLogin('empty'),
  };
}
