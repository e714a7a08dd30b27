import type {
  PurchaseVerifier,
  VerifiedPurchase,
} from '@fuelmark/backend/src/pro/purchaseVerifier';

const RECEIPT_PATTERN = /^fake-receipt:([\w-]+):(\d+)$/;

export function buildFakeReceipt({ subscriptionId, expiresAt }: VerifiedPurchase): string {
  return `fake-receipt:${subscriptionId}:${expiresAt}`;
}

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const [, subscriptionId, expiresAt] = RECEIPT_PATTERN.exec(receipt) ?? [];
    return subscriptionId ? { subscriptionId, expiresAt: Number(expiresAt) } : null;
  },
};
