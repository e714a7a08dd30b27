import { fetchPage } from '@fuelmark/frontend/src/services/firebase/firestore';
import { buildListingsQuery } from '@fuelmark/frontend/src/services/market/listingQueries';
import {
  ADMIN,
  createClient,
  expectAllowed,
  expectDenied,
  getSignedOutFirestore,
  seedDocument,
  TRAINER,
} from '../support/rules';

test('only an active member reads listings', async () => {
  await expectAllowed((await createClient()).firestore.doc('listings/1').get());
  await expectDenied((await createClient({ isActive: false })).firestore.doc('listings/1').get());
  await expectDenied(getSignedOutFirestore().doc('listings/1').get());
});

test('a query must ask for at most 50 listings', async () => {
  const listings = (await createClient()).firestore.collection('listings');
  await expectAllowed(listings.limit(50).get());
  await expectDenied(listings.limit(51).get());
});

test.each([
  ['tier', 'all', ['gold-10', 'gold-30', 'gold-50', 'bronze-20', 'unverified-5']],
  ['priceAscending', 'all', ['unverified-5', 'gold-10', 'bronze-20', 'gold-30', 'gold-50']],
  ['priceDescending', 'gold', ['gold-50', 'gold-30', 'gold-10']],
])('a member pages through sort=%s and tier=%s in order', async (sort, tier, expectedIds) => {
  const listings = [
    { id: 'unverified-5', tierRank: 3, price: 5 },
    { id: 'bronze-20', tierRank: 2, price: 20 },
    ...[10, 30, 50].map((price) => ({ id: `gold-${price}`, tierRank: 0, price })),
  ];
  for (const listing of listings) await seedDocument(`listings/${listing.id}`, listing);
  const listingsQuery = buildListingsQuery((await createClient()).firestore, { sort, tier });
  const ids = [];
  let cursor = null;
  do {
    const page = await fetchPage(listingsQuery, 2, cursor);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(ids).toEqual(expectedIds);
});

test.each(['referrals', 'clientSubscriptions'])(
  'a trainer lists only their own %s',
  async (path) => {
    const [trainer, other] = [await createClient(TRAINER), await createClient(TRAINER)];
    await expectAllowed(
      trainer.firestore.collection(path).where('trainerId', '==', trainer.id).get(),
    );
    await expectDenied(other.firestore.collection(path).where('trainerId', '==', trainer.id).get());
  },
);

test('only an admin lists all referrals', async () => {
  await expectAllowed((await createClient(ADMIN)).firestore.collection('referrals').get());
  await expectDenied((await createClient(TRAINER)).firestore.collection('referrals').get());
});

test('only their owner reads earnings', async () => {
  const [trainer, other] = [await createClient(TRAINER), await createClient(TRAINER)];
  await expectAllowed(trainer.firestore.collection(`users/${trainer.id}/earnings`).get());
  await expectDenied(other.firestore.collection(`users/${trainer.id}/earnings`).get());
});

test('only its two parties read a client subscription', async () => {
  const [trainer, client] = [await createClient(TRAINER), await createClient()];
  const path = `clientSubscriptions/${trainer.id}:${client.id}`;
  await expectAllowed(trainer.firestore.doc(path).get());
  await expectAllowed(client.firestore.doc(path).get());
  await expectDenied((await createClient()).firestore.doc(path).get());
});

test.each(['orders/1', 'users/{uid}/planHistory/trainer'])('no client reads %s', async (path) => {
  const admin = await createClient(ADMIN);
  await expectDenied(admin.firestore.doc(path.replace('{uid}', admin.id)).get());
});

test.each([
  'listings/1',
  'referrals/1',
  'orders/1',
  'clientSubscriptions/{uid}:client',
  'users/{uid}/earnings/USD',
  'users/{uid}/planHistory/trainer',
  'users/market/media/1',
])('no client writes %s', async (path) => {
  const admin = await createClient(ADMIN);
  await expectDenied(
    admin.firestore.doc(path.replace('{uid}', admin.id)).set({ trainerId: admin.id }),
  );
});
