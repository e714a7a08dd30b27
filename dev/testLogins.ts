export const TEST_PASSWORD = 'fuelmark-dev';

/** A seeded account's user id is `seed-{username}`. */
export const TEST_LOGINS = {
  member: { username: 'jo_runs', description: 'Free member with history' },
  pro: { username: 'sam_lifts', description: 'Pro member' },
  trainer: { username: 'maya_k', description: 'Verified trainer with clients' },
  studio: { username: 'northside_studio', description: 'Verified studio' },
  admin: { username: 'alex_mod', description: 'Moderator' },
  empty: { username: 'new_here', description: 'Free member without data' },
} as const;
export type TestLoginName = keyof typeof TEST_LOGINS;

export function getTestEmail(loginName: string): string {
  return `${loginName}@example.com`;
}
