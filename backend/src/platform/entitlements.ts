import {
  type Entitlement,
  getActivePlan,
  type PaidPlan,
  type User,
} from '@fuelmark/domain/accounts';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserReference } from './firestore';

interface EntitlementChange {
  plan: PaidPlan;
  /** null revokes the plan. */
  entitlement: Entitlement | null;
  now: number;
}

/**
 * Replaces one plan's entitlement and derives `plan` from both.
 * `user` must have been read in `transaction`, or a concurrent change to the other plan is lost.
 */
export function writeEntitlement(
  transaction: Transaction,
  user: Pick<User, 'id' | 'entitlements'>,
  { plan, entitlement, now }: EntitlementChange,
): void {
  const entitlements = { ...user.entitlements, [plan]: entitlement };
  transaction.update(getUserReference(user.id), {
    entitlements,
    plan: getActivePlan({ entitlements }, now),
  });
}
