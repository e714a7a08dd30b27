import { getListings } from '@fuelmark/backend/src/market/collections';
import { LISTING_PHOTO_OWNER_ID } from '@fuelmark/backend/src/market/listingPhotos';
import { recordPayment, recordRefund } from '@fuelmark/backend/src/market/orders';
import { markReferralsPaid } from '@fuelmark/backend/src/market/referrals';
import { getUserReference } from '@fuelmark/backend/src/platform/firestore';
import { DAY_MS } from '@fuelmark/domain/dates';
import { buildListing, getDefaultCheckoutUrl } from '@fuelmark/domain/listings';
import type { Referral } from '@fuelmark/domain/referrals';
import type { SeedUsers } from './accounts';
import { seedPhoto } from './media';
import { drawPackage } from './packageArt';
import { seedProduct } from './products';
import { SAMPLE_LISTINGS } from './sampleListings';

const PAYOUT_DELAY_MS = 14 * DAY_MS;

const SAMPLE_ORDERS: (Pick<Referral, 'amount' | 'currency' | 'state'> & { ageDays: number })[] = [
  { amount: 4000, currency: 'USD', state: 'pending', ageDays: 1 },
  { amount: 12_800, currency: 'USD', state: 'pending', ageDays: 3 },
  { amount: 1999, currency: 'USD', state: 'void', ageDays: 6 },
  { amount: 8650, currency: 'CAD', state: 'pending', ageDays: 9 },
  { amount: 9600, currency: 'USD', state: 'paid', ageDays: 21 },
  { amount: 6400, currency: 'USD', state: 'paid', ageDays: 30 },
  { amount: 21_450, currency: 'USD', state: 'paid', ageDays: 44 },
];

async function seedListings(): Promise<void> {
  for (const { price, stock, art, ...sample } of SAMPLE_LISTINGS) {
    const product = await seedProduct(sample);
    const photoKey =
      art && (await seedPhoto(LISTING_PHOTO_OWNER_ID, drawPackage(product.brand, art), 'members'));
    const checkoutUrl = getDefaultCheckoutUrl(product.id);
    const offer = { price, currency: 'USD', stock, checkoutUrl, photoKey } as const;
    await getListings()
      .doc(product.id)
      .set(buildListing(product, offer, Date.now()));
  }
}

async function seedOrders({ trainer, admin }: SeedUsers): Promise<void> {
  for (const [index, { amount, currency, state, ageDays }] of SAMPLE_ORDERS.entries()) {
    const orderId = `FM-${1048 - index}`;
    const occurredAt = Date.now() - ageDays * DAY_MS;
    await recordPayment({
      type: 'order.paid',
      occurredAt,
      orderId,
      amount,
      currency,
      referralCode: trainer.referralCode,
      buyerId: null,
      buyerEmail: null,
      items: [],
    });
    if (state === 'void') await recordRefund(orderId);
    if (state === 'paid') {
      const now = occurredAt + PAYOUT_DELAY_MS;
      await markReferralsPaid({ input: { referralIds: [orderId] }, user: admin, now });
    }
  }
}

export async function seedMarket(users: SeedUsers): Promise<void> {
  await Promise.all([
    seedListings(),
    seedOrders(users),
    getUserReference(users.member.id).update({ referredByCode: users.trainer.referralCode }),
  ]);
}
