import type { User } from '@fuelmark/domain/accounts';
import { buildListing, type Listing, type Offer } from '@fuelmark/domain/listings';
import type { Product } from '@fuelmark/domain/products';
import type { OrderPaidEvent, WebsiteEvent } from '@fuelmark/domain/website';
import { randomUUID } from 'node:crypto';

export const TEST_OFFER = {
  price: 4000,
  currency: 'USD',
  stock: 12,
  checkoutUrl: 'https://shop.example.com/item?size=1',
  photoKey: null,
} as const;

export function buildTestListing(product: Product, overrides: Partial<Offer> = {}): Listing {
  return buildListing(product, { ...TEST_OFFER, ...overrides }, Date.now());
}

/** A new order of 40.00 with the code of `referrer`. */
export function buildPayment(
  referrer: User,
  overrides: Partial<OrderPaidEvent> = {},
): OrderPaidEvent {
  return {
    type: 'order.paid',
    occurredAt: Date.now(),
    orderId: randomUUID(),
    amount: 4000,
    currency: 'USD',
    referralCode: referrer.referralCode,
    buyerId: null,
    buyerEmail: null,
    items: [],
    ...overrides,
  };
}

export function buildRefund({ orderId }: OrderPaidEvent): WebsiteEvent {
  return { type: 'order.refunded', occurredAt: Date.now(), orderId };
}
