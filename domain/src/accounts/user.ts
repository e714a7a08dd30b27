import type { Profile } from './profile';

export type Role = 'member' | 'trainer' | 'studio' | 'admin';
export type PaidPlan = 'pro' | 'trainer';
export type Plan = 'free' | PaidPlan;

export interface Entitlement {
  expiresAt: number;
}

/** The document `users/{id}`. Only the server writes the fields outside Profile. */
export interface User extends Profile {
  id: string;
  username: string;
  email: string;
  role: Role;
  /** The plan when `entitlements` last changed. Gates call getActivePlan, which applies expiry. */
  plan: Plan;
  entitlements: Record<PaidPlan, Entitlement | null>;
  referralCode: string;
  /** Another user's referralCode, which this user's checkouts carry. */
  referredByCode: string | null;
  /** False from the start of account deletion. */
  isActive: boolean;
  /** A suspended user keeps their own logs but cannot write anything that others see. */
  isSuspended: boolean;
  createdAt: number;
}

export function buildUser(
  identity: Pick<User, 'id' | 'username' | 'email' | 'referralCode' | 'createdAt'>,
): User {
  return {
    ...identity,
    role: 'member',
    plan: 'free',
    entitlements: { pro: null, trainer: null },
    referredByCode: null,
    isActive: true,
    isSuspended: false,
    birthYear: null,
    goals: [],
    restrictions: [],
    equipment: [],
    injuries: [],
    isOnboarded: false,
    hasAiConsent: false,
  };
}
