import { z } from 'zod';
import { defineContract, emptySchema, idSchema } from '../contracts';
import type { Currency } from '../money';

export const REFERRAL_PERCENT = 5;
export const MAX_PAYOUT_REFERRAL_COUNT = 100;

export const REFERRAL_STATES = ['pending', 'paid', 'void'] as const;
export type ReferralState = (typeof REFERRAL_STATES)[number];

/** The document `referrals/{orderId}`: a trainer's share of one order. It never names the buyer. */
export interface Referral {
  id: string;
  orderId: string;
  /** Null after the trainer's account is deleted, as is `trainerUsername`. */
  trainerId: string | null;
  trainerUsername: string | null;
  amount: number;
  share: number;
  currency: Currency;
  state: ReferralState;
  orderedAt: number;
  /** The time of the payout. It stays when a later refund voids the share. */
  paidAt: number | null;
}

/** The document `users/{trainerId}/earnings/{currency}`: the sum of the shares in each state. */
export interface Earnings extends Record<ReferralState, number> {
  id: Currency;
}

/** What one trainer is owed in one currency. */
type Payout = Pick<Referral, 'id' | 'trainerUsername' | 'currency' | 'share'>;

/** Rounds to the nearest minor unit, and half a unit up. */
export function getReferralShare(amount: number): number {
  return Math.round((amount * REFERRAL_PERCENT) / 100);
}

export function sumPayouts(referrals: readonly Referral[]): Payout[] {
  const payouts = new Map<string, Payout>();
  for (const { trainerId, trainerUsername, currency, share } of referrals) {
    const id = `${trainerId}:${currency}`;
    const previousShare = payouts.get(id)?.share ?? 0;
    payouts.set(id, { id, trainerUsername, currency, share: previousShare + share });
  }
  return [...payouts.values()];
}

/** All or nothing: one void share refuses the request with `referralVoid`. */
export const markReferralsPaidContract = defineContract({
  name: 'markReferralsPaid',
  request: z.object({ referralIds: z.array(idSchema).min(1).max(MAX_PAYOUT_REFERRAL_COUNT) }),
  response: emptySchema,
});
