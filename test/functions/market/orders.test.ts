import { createMarketFunctions } from '@fuelmark/backend/src/market';
import { applyWebsiteEvent } from '@fuelmark/backend/src/market/applyWebsiteEvent';
import { markReferralsPaidContract } from '@fuelmark/domain/referrals';
import {
  ADMIN,
  createInvoker,
  createUser,
  expectRefusal,
  PRO,
  readCollection,
  readDocument,
  TRAINER,
  writeDocument,
} from '../../support/functions';
import { buildPayment, buildRefund, buildTestListing } from '../../support/market';
import { buildTestProduct } from '../../support/products';

const invokeCallable = createInvoker(createMarketFunctions());
const applyEvent = (event) => applyWebsiteEvent(event, Date.now());
const readEarnings = ({ id }) => readCollection(`users/${id}/earnings`);

async function payOrder(referrer, overrides = {}) {
  const payment = buildPayment(referrer, overrides);
  await applyEvent(payment);
  return payment;
}

async function markPaid(payments) {
  const referralIds = payments.map(({ orderId }) => orderId);
  return invokeCallable(markReferralsPaidContract, await createUser(ADMIN), {
    referralIds,
  });
}

describe('50 concurrent orders of one listing', () => {
  const listing = buildTestListing(buildTestProduct(), { stock: 60 });
  let trainer;

  beforeEach(async () => {
    trainer = await createUser(TRAINER);
    await writeDocument(`listings/${listing.id}`, listing);
    const items = [{ listingId: listing.id, quantity: 1 }];
    await Promise.all(Array.from({ length: 50 }, () => payOrder(trainer, { items })));
  });

  test('reduce its stock by 50', async () => {
    expect(await readDocument(`listings/${listing.id}`)).toMatchObject({ stock: 10 });
  });

  test('give their trainer 50 shares', async () => {
    expect(await readEarnings(trainer)).toMatchObject([{ pending: 50 * 200 }]);
  });
});

describe('who earns', () => {
  test.each([
    ['a member', {}],
    ['an approved trainer without the Trainer plan', { ...PRO, role: 'trainer' }],
    ['a Trainer plan subscriber without approval', { ...TRAINER, role: 'member' }],
    ['a studio', { ...TRAINER, role: 'studio' }],
    ['a trainer whose account is being deleted', { ...TRAINER, isActive: false }],
  ])('the code of %s earns nothing', async (_description, overrides) => {
    await payOrder(await createUser(overrides));
    expect(await readCollection('referrals')).toEqual([]);
  });

  test.each([null, '', 'ZZZZ9999', 'not a code'])(
    'the code %j earns nothing',
    async (referralCode) => {
      await payOrder(await createUser(TRAINER), { referralCode });
      expect(await readCollection('referrals')).toEqual([]);
    },
  );

  test.each([
    ['buyerId', 'id'],
    ['buyerEmail', 'email'],
  ])('a self-referral, recognized by %s, earns nothing', async (eventField, userField) => {
    const trainer = await createUser(TRAINER);
    await payOrder(trainer, { [eventField]: trainer[userField] });
    expect(await readCollection('referrals')).toEqual([]);
  });

  test('a code typed in lowercase earns the share', async () => {
    const trainer = await createUser(TRAINER);
    await payOrder(trainer, { referralCode: trainer.referralCode.toLowerCase() });
    expect(await readCollection('referrals')).toHaveLength(1);
  });
});

test('neither the order nor the referral names the buyer', async () => {
  await payOrder(await createUser(TRAINER), {
    buyerId: 'buyer-1',
    buyerEmail: 'buyer@example.com',
  });
  const documents = [await readCollection('orders'), await readCollection('referrals')];
  expect(JSON.stringify(documents)).not.toContain('buyer');
});

test('earnings are summed by state and currency', async () => {
  const trainer = await createUser(TRAINER);
  await Promise.all([payOrder(trainer), payOrder(trainer), payOrder(trainer, { currency: 'EUR' })]);
  await markPaid([await payOrder(trainer, { amount: 1000 })]);
  await applyEvent(buildRefund(await payOrder(trainer, { amount: 600 })));
  expect(await readEarnings(trainer)).toEqual([
    { id: 'EUR', pending: 200, paid: 0, void: 0 },
    { id: 'USD', pending: 400, paid: 50, void: 30 },
  ]);
});

test.each([
  [[2], 10],
  [[2, 3], 7],
  [[50], 0],
])(
  'a repeated order with quantities %j lowers a stock of 12 to %d',
  async (quantities, expected) => {
    const listing = buildTestListing(buildTestProduct(), { stock: 12 });
    await writeDocument(`listings/${listing.id}`, listing);
    const items = quantities.map((quantity) => ({ listingId: listing.id, quantity }));
    await applyEvent(await payOrder(await createUser(), { items }));
    expect(await readDocument(`listings/${listing.id}`)).toMatchObject({ stock: expected });
  },
);

test('an order of a removed listing still earns its share', async () => {
  await payOrder(await createUser(TRAINER), { items: [{ listingId: 'removed', quantity: 1 }] });
  expect(await readCollection('referrals')).toHaveLength(1);
});

describe('payouts', () => {
  test('marking a share paid twice pays and audits it once', async () => {
    const trainer = await createUser(TRAINER);
    const payment = await payOrder(trainer);
    await markPaid([payment, payment]);
    await markPaid([payment]);
    expect(await readEarnings(trainer)).toMatchObject([{ pending: 0, paid: 200 }]);
    expect(await readCollection('auditLog')).toMatchObject([{ action: 'markReferralPaid' }]);
  });

  test("one payout moves several trainers' shares to their own totals", async () => {
    const [first, second] = [await createUser(TRAINER), await createUser(TRAINER)];
    await markPaid([await payOrder(first), await payOrder(first), await payOrder(second)]);
    expect([await readEarnings(first), await readEarnings(second)]).toMatchObject([
      [{ pending: 0, paid: 400 }],
      [{ pending: 0, paid: 200 }],
    ]);
  });

  test('a repeated payment event leaves a paid share paid', async () => {
    const payment = await payOrder(await createUser(TRAINER));
    await markPaid([payment]);
    await applyEvent(payment);
    expect(await readCollection('referrals')).toMatchObject([{ state: 'paid' }]);
  });

  test('one void share stops the whole payout', async () => {
    const trainer = await createUser(TRAINER);
    const payments = [await payOrder(trainer), await payOrder(trainer)];
    await applyEvent(buildRefund(payments[1]));
    await expectRefusal(markPaid(payments), 'referralVoid');
    expect(await readEarnings(trainer)).toMatchObject([{ paid: 0 }]);
  });

  test('a refund after the payout voids the share and keeps the payout time', async () => {
    const trainer = await createUser(TRAINER);
    const payment = await payOrder(trainer);
    await markPaid([payment]);
    await applyEvent(buildRefund(payment));
    expect(await readCollection('referrals')).toMatchObject([
      { state: 'void', paidAt: expect.any(Number) },
    ]);
    expect(await readEarnings(trainer)).toMatchObject([{ paid: 0, void: 200 }]);
  });
});
