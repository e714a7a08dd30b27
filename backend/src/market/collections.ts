import type { Listing } from '@fuelmark/domain/listings';
import type { Earnings, Referral } from '@fuelmark/domain/referrals';
import type { ClientSubscription } from '@fuelmark/domain/website';
import { getCollection, getUserCollection, type TypedCollection } from '../platform/firestore';

/** What the website has reported about one order. No client reads it, and it never names the buyer. */
export interface Order {
  id: string;
  /** Null while only the refund has arrived. */
  payment: Pick<Referral, 'amount' | 'currency' | 'orderedAt'> | null;
  isRefunded: boolean;
  /** The approved trainer whose code the order carried. Their plan decides whether they earn. */
  trainerId: string | null;
}

export function getListings(): TypedCollection<Listing> {
  return getCollection('listings');
}

export function getOrders(): TypedCollection<Order> {
  return getCollection('orders');
}

export function getReferrals(): TypedCollection<Referral> {
  return getCollection('referrals');
}

export function getEarnings(trainerId: string): TypedCollection<Earnings> {
  return getUserCollection(trainerId, 'earnings');
}

export function getClientSubscriptions(): TypedCollection<ClientSubscription> {
  return getCollection('clientSubscriptions');
}
