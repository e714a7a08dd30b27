export interface VerifiedPurchase {
  /** The store's id of the subscription, which is the same in the receipt of every renewal. */
  subscriptionId: string;
  expiresAt: number;
}

export interface PurchaseVerifier {
  /** Resolves to null unless a store issued `receipt` for this app's Pro plan. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The verifier of a deployment that is connected to no store. */
export const refusingPurchaseVerifier: PurchaseVerifier = { verifyReceipt: async () => null };
