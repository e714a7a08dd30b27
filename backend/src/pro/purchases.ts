import { AppError } from '@fuelmark/domain/errors';
import { extendsProPlan, verifyPurchaseContract } from '@fuelmark/domain/pro';
import { createHash } from 'node:crypto';
import { readActiveUser } from '../platform/activeUsers';
import { type Callable, defineCallable } from '../platform/callable';
import { writeEntitlement } from '../platform/entitlements';
import { getCollection, type TypedCollection } from '../platform/firestore';
import { enforceRateLimit } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import type { PurchaseVerifier, VerifiedPurchase } from './purchaseVerifier';

const RATE_LIMIT = { action: 'verifyPurchase', hourlyLimit: 30 };

/** Binds a store subscription to one account. `id` is the SHA-256 of the subscription id. */
interface PurchaseClaim {
  id: string;
  userId: string;
  claimedAt: number;
}

export function getPurchaseClaims(): TypedCollection<PurchaseClaim> {
  return getCollection<PurchaseClaim>('purchaseClaims');
}

async function claimPurchase(
  userId: string,
  { subscriptionId, expiresAt }: VerifiedPurchase,
  now: number,
): Promise<void> {
  const id = createHash('sha256').update(subscriptionId).digest('hex');
  const claimReference = getPurchaseClaims().doc(id);
  await runSerializedTransaction(claimReference, async (transaction) => {
    const claim = (await transaction.get(claimReference)).data();
    const user = await readActiveUser(transaction, userId);
    if (!user) throw new AppError('accountInactive', 'The account is being deleted.');
    if (claim && claim.userId !== userId) {
      throw new AppError('receiptInUse', 'Another account has claimed this subscription.');
    }
    if (!claim) transaction.create(claimReference, { id, userId, claimedAt: now });
    if (extendsProPlan({ expiresAt }, user, now)) {
      writeEntitlement(transaction, user, { plan: 'pro', entitlement: { expiresAt }, now });
    }
  });
}

export function createVerifyPurchase(purchaseVerifier: PurchaseVerifier): Callable {
  return defineCallable(
    verifyPurchaseContract,
    { access: 'member' },
    async ({ input, user, now }) => {
      await enforceRateLimit(user.id, RATE_LIMIT);
      const purchase = await purchaseVerifier.verifyReceipt(input.receipt);
      if (!purchase) throw new AppError('receiptInvalid', 'The verifier refused the receipt.');
      if (purchase.expiresAt <= now) {
        throw new AppError('receiptExpired', `expiresAt=${purchase.expiresAt} is in the past.`);
      }
      await claimPurchase(user.id, purchase, now);
    },
  );
}
