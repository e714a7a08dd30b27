import { z } from 'zod';
import type { Entitlement, User } from '../accounts';
import { defineContract, emptySchema } from '../contracts';

const MAX_RECEIPT_LENGTH = 100_000;

/** Grants the Pro plan for a store receipt. Idempotent for the account that first sent it. */
export const verifyPurchaseContract = defineContract({
  name: 'verifyPurchase',
  request: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
  response: emptySchema,
});

/** Tells whether `purchase` is unexpired and outlasts the user's stored Pro entitlement. */
export function extendsProPlan(
  purchase: Entitlement,
  { entitlements }: Pick<User, 'entitlements'>,
  now: number,
): boolean {
  return purchase.expiresAt > Math.max(now, entitlements.pro?.expiresAt ?? 0);
}
