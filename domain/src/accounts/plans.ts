import type { Plan, User } from './user';

export function getActivePlan({ entitlements }: Pick<User, 'entitlements'>, now: number): Plan {
  if (entitlements.trainer && entitlements.trainer.expiresAt > now) return 'trainer';
  if (entitlements.pro && entitlements.pro.expiresAt > now) return 'pro';
  return 'free';
}

export function hasProAccess(user: Pick<User, 'entitlements'>, now: number): boolean {
  return getActivePlan(user, now) !== 'free';
}

/** Client tools and the referral share need both verification and the Trainer plan. */
export function hasTrainerAccess(user: Pick<User, 'entitlements' | 'role'>, now: number): boolean {
  return user.role === 'trainer' && getActivePlan(user, now) === 'trainer';
}
