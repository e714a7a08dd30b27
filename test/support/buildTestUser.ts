import { buildUser, type User } from '@fuelmark/domain/accounts';
import { DAY_MS } from '@fuelmark/domain/dates';
import { randomBytes } from 'node:crypto';

const entitlement = { expiresAt: Date.now() + 30 * DAY_MS };

export const PRO: Partial<User> = {
  plan: 'pro',
  entitlements: { pro: entitlement, trainer: null },
};
export const TRAINER: Partial<User> = {
  role: 'trainer',
  plan: 'trainer',
  entitlements: { pro: null, trainer: entitlement },
};
export const MINOR: Partial<User> = { birthYear: new Date().getFullYear() - 15 };
export const ADMIN: Partial<User> = { role: 'admin' };

/** Returns an onboarded member whose id, username, email and referral code are unique. */
export function buildTestUser(overrides: Partial<User> = {}): User {
  const suffix = Array.from(randomBytes(8), (byte) => 'abcdefghjkmnpqrs'[byte % 16]).join('');
  const user = buildUser({
    id: `uid-${suffix}`,
    username: `user_${suffix}`,
    email: `mail.${suffix}@example.com`,
    referralCode: suffix.toUpperCase(),
    createdAt: Date.now(),
  });
  return { ...user, isOnboarded: true, ...overrides };
}
