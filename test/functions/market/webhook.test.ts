// Sends HTTP requests to the Functions emulator. Its project is shared, so each test has its own ids.
import { applyWebsiteEvent } from '@fuelmark/backend/src/market/applyWebsiteEvent';
import { DAY_MS, MINUTE_MS } from '@fuelmark/domain/dates';
import { getFirestore } from 'firebase-admin/firestore';
import { connectAdminSdk } from '../../../dev/connectAdminSdk';
import { buildSignedRequest, getWebhookUrl, sendEvent } from '../../../dev/website/sendEvent';
import { TRAINER } from '../../support/buildTestUser';
import { createUser } from '../../support/invokeCallable';
import { buildPayment, buildRefund } from '../../support/market';

connectAdminSdk();
afterAll(() => getFirestore().terminate());

const readDocument = async (path) => (await getFirestore().doc(path).get()).data();
const readReferral = ({ orderId }) => readDocument(`referrals/${orderId}`);
const fetchStatus = async (request) => (await fetch(getWebhookUrl(), request)).status;

let trainer;
beforeEach(async () => {
  trainer = await createUser(TRAINER);
});

test('acceptance check 11: a paid order of 40.00 gives its trainer a pending share of 2.00', async () => {
  const payment = buildPayment(trainer);
  await sendEvent(payment);
  expect(await readReferral(payment)).toMatchObject({
    trainerId: trainer.id,
    amount: 4000,
    share: 200,
    state: 'pending',
  });
});

test('an order of 19.99 gives a share of 1.00', async () => {
  const payment = buildPayment(trainer, { amount: 1999 });
  await sendEvent(payment);
  expect(await readReferral(payment)).toMatchObject({ share: 100 });
});

test('a refund voids the share', async () => {
  const payment = buildPayment(trainer);
  await sendEvent(payment);
  await sendEvent(buildRefund(payment));
  expect(await readReferral(payment)).toMatchObject({ state: 'void' });
});

test('a refund that arrives before its payment gives a void share', async () => {
  const payment = buildPayment(trainer);
  await sendEvent(buildRefund(payment));
  await sendEvent(payment);
  expect(await readReferral(payment)).toMatchObject({ share: 200, state: 'void' });
});

test('a repeated event gives one referral', async () => {
  const payment = buildPayment(trainer);
  await sendEvent(payment);
  await sendEvent(payment);
  const referrals = getFirestore().collection('referrals').where('trainerId', '==', trainer.id);
  expect((await referrals.get()).size).toBe(1);
});

test('50 concurrent deliveries of one order to two instances count its share once', async () => {
  const payment = buildPayment(trainer);
  // The emulator serves one request at a time, so this process acts as the second instance.
  await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      index % 2 === 0 ? sendEvent(payment) : applyWebsiteEvent(payment, Date.now()),
    ),
  );
  expect(await readDocument(`users/${trainer.id}/earnings/USD`)).toMatchObject({ pending: 200 });
});

test.each([
  [
    'no signature',
    (event) => ({ ...buildSignedRequest(event), headers: { 'Content-Type': 'application/json' } }),
  ],
  [
    'the signature of another body',
    (event) => ({ ...buildSignedRequest({ ...event, amount: 1 }), body: JSON.stringify(event) }),
  ],
  ['no body', () => ({ method: 'POST' })],
  ['an expired timestamp', (event) => buildSignedRequest(event, Date.now() - 6 * MINUTE_MS)],
  ['a future timestamp', (event) => buildSignedRequest(event, Date.now() + 10 * MINUTE_MS)],
  ['a timestamp that is not a number', (event) => buildSignedRequest(event, NaN)],
])('a request with %s is refused and changes nothing', async (_description, buildRequest) => {
  const payment = buildPayment(trainer);
  expect(await fetchStatus(buildRequest(payment))).toBe(401);
  expect(await readDocument(`orders/${payment.orderId}`)).toBeUndefined();
});

test.each([
  ['amount', 19.99],
  ['amount', -1],
  ['currency', 'usd'],
  ['type', 'order.shipped'],
  ['orderId', 'a/b'],
  ['occurredAt', 1_800_000_000],
  ['occurredAt', Date.UTC(2100, 0)],
])('an event with %s=%s gets status 400 and the name of the field', async (field, value) => {
  await expect(sendEvent(buildPayment(trainer, { [field]: value }))).rejects.toThrow(
    new RegExp(`status=400.*${field}`),
  );
});

test('a GET request gets status 405', async () => {
  expect(await fetchStatus({ method: 'GET' })).toBe(405);
});

test('a plan for an unknown account gets status 404', async () => {
  const occurredAt = Date.now();
  const event = {
    type: 'trainerPlan.started',
    occurredAt,
    userId: 'nobody',
    expiresAt: occurredAt + DAY_MS,
  };
  expect(await fetchStatus(buildSignedRequest(event))).toBe(404);
});
