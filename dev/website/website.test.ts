import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { TRAINER } from '../../test/support/buildTestUser';
import { createUser } from '../../test/support/invokeCallable';
import { buildPayment, buildTestListing } from '../../test/support/market';
import { buildTestProduct } from '../../test/support/products';
import { connectAdminSdk } from '../connectAdminSdk';
import { getPort } from '../emulatorSettings';
import { sendEvent } from './sendEvent';
import { startWebsite } from './startWebsite';

let website;
beforeAll(async () => {
  connectAdminSdk();
  website = await startWebsite();
});
afterAll(() => {
  website.close();
  return getFirestore().terminate();
});

const readReferral = async (orderId) =>
  (await getFirestore().doc(`referrals/${orderId}`).get()).data();

/** Returns the HTML of the page that follows. */
async function submitForm(path, fields) {
  const url = `http://127.0.0.1:${getPort('website')}${path}`;
  return (await fetch(url, { method: 'POST', body: new URLSearchParams(fields) })).text();
}

test("paying at the checkout gives the code's trainer a share", async () => {
  const listing = buildTestListing(buildTestProduct());
  await getFirestore().doc(`listings/${listing.id}`).set(listing);
  const orderId = randomUUID();
  await submitForm(`/checkout/${listing.id}`, {
    orderId,
    ref: (await createUser(TRAINER)).referralCode,
  });
  expect(await readReferral(orderId)).toMatchObject({ share: 200, state: 'pending' });
});

test('the Refund button voids the share', async () => {
  const payment = buildPayment(await createUser(TRAINER));
  await sendEvent(payment);
  await submitForm('/', { orderId: payment.orderId });
  expect(await readReferral(payment.orderId)).toMatchObject({ state: 'void' });
});

test.each(['/trainer-plan', '/subscribe/{trainerId}'])(
  '%s starts and ends its subscription',
  async (route) => {
    const [trainer, member] = [await createUser(TRAINER), await createUser()];
    const path = `${route.replace('{trainerId}', trainer.id)}?user=${member.id}`;
    expect(await submitForm(path, { action: 'start' })).toContain('is subscribed');
    expect(await submitForm(path, { action: 'end' })).toContain('is not subscribed');
  },
);
