import { DAY_MS } from '@fuelmark/domain/dates';
import { AppError } from '@fuelmark/domain/errors';
import type { Billing, StoreEntitlement } from '@fuelmark/frontend/src/services/billing/billing';
import { buildFakeReceipt } from './fakeReceipts';

const STORAGE_KEY = 'fakeBilling/entitlement';
const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

export const PURCHASE_OUTCOMES = ['success', 'cancel', 'failure'] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

interface ItemStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<unknown>;
}

/** A store that keeps its one subscription in `storage`, so that it outlives the app's process. */
export function createFakeBilling(
  storage: ItemStorage,
  chooseOutcome: () => Promise<PurchaseOutcome>,
): Billing {
  async function getEntitlement(): Promise<StoreEntitlement | null> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null');
  }

  return {
    getEntitlement,
    restorePurchases: getEntitlement,
    getMonthlyPrice: async () => '$7.99',
    async purchasePlan(plan, userId) {
      const outcome = await chooseOutcome();
      if (outcome === 'cancel') return null;
      if (outcome === 'failure')
        throw new AppError('purchaseFailed', 'outcome=failure was chosen.');
      const expiresAt = Date.now() + SUBSCRIPTION_PERIOD_MS;
      const receipt = buildFakeReceipt({ subscriptionId: `${plan}-${userId}`, expiresAt });
      const entitlement = { receipt, expiresAt, userId };
      await storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
      return entitlement;
    },
  };
}
