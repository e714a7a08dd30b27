import { AppError } from '@fuelmark/domain/errors';

/** The Trainer plan is sold on the website. */
type StorePlan = 'pro';

/** A subscription as the store reports it. It grants nothing until the server verifies `receipt`. */
export interface StoreEntitlement {
  receipt: string;
  expiresAt: number;
  /** The `userId` that purchasePlan received. */
  userId: string;
}

/** The app store's billing. Methods throw `storeUnavailable` or `purchaseFailed`. */
export interface Billing {
  /** Formatted by the store, in the storefront's currency. */
  getMonthlyPrice(plan: StorePlan): Promise<string>;
  /** Resolves to null if the user cancels. */
  purchasePlan(plan: StorePlan, userId: string): Promise<StoreEntitlement | null>;
  /** Asks the store for the subscription of its signed-in account. May prompt for a sign-in. */
  restorePurchases(): Promise<StoreEntitlement | null>;
  /** Returns the subscription that this device knows, without a prompt. */
  getEntitlement(): Promise<StoreEntitlement | null>;
}

async function rejectAsUnavailable(): Promise<never> {
  throw new AppError('storeUnavailable', 'This build has no store billing adapter.');
}

/** The billing of a build that is connected to no store. */
export const unavailableBilling: Billing = {
  getMonthlyPrice: rejectAsUnavailable,
  purchasePlan: rejectAsUnavailable,
  restorePurchases: rejectAsUnavailable,
  getEntitlement: async () => null,
};
