import { findInviterContract, setInviteCodeContract } from '@fuelmark/domain/invites';
import { removeListingContract, saveListingContract } from '@fuelmark/domain/listings';
import type { Product } from '@fuelmark/domain/products';
import { markReferralsPaidContract } from '@fuelmark/domain/referrals';
import { onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { defineCallable, definePublicCallable, type FunctionMap } from '../platform/callable';
import { redactErrors } from '../platform/redactErrors';
import { TRIGGER_OPTIONS } from '../platform/runtimeOptions';
import { findInviter, setInviteCode } from './invites';
import {
  hasListedFieldChanged,
  removeListing,
  saveListing,
  syncListingWithProduct,
} from './listings';
import { markReferralsPaid } from './referrals';

export { createWebsiteWebhook } from './webhook';
export { createManagedWebhookSecret, type WebhookSecret } from './webhookSecret';

const PRODUCT_TRIGGER = { ...TRIGGER_OPTIONS, document: 'products/{productId}' } as const;

export function createMarketFunctions(): FunctionMap {
  return {
    findInviter: definePublicCallable(findInviterContract, async ({ input, now }) => ({
      inviter: await findInviter(input.code, now),
    })),
    setInviteCode: defineCallable(setInviteCodeContract, { access: 'member' }, async (call) => ({
      inviter: await setInviteCode(call),
    })),

    saveListing: defineCallable(saveListingContract, { access: 'admin' }, saveListing),
    removeListing: defineCallable(removeListingContract, { access: 'admin' }, removeListing),
    markReferralsPaid: defineCallable(
      markReferralsPaidContract,
      { access: 'admin' },
      markReferralsPaid,
    ),

    // Two triggers instead of one for all writes, so that an import's new products run nothing.
    updateProductListing: onDocumentUpdated(
      PRODUCT_TRIGGER,
      redactErrors('updateProductListing', async ({ data, params }) => {
        if (!data) return;
        if (hasListedFieldChanged(data.before.data() as Product, data.after.data() as Product)) {
          await syncListingWithProduct(params.productId);
        }
      }),
    ),
    removeProductListing: onDocumentDeleted(
      PRODUCT_TRIGGER,
      redactErrors('removeProductListing', ({ params }) =>
        syncListingWithProduct(params.productId),
      ),
    ),
  };
}
