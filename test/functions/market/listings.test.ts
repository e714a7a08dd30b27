import { createMarketFunctions } from '@fuelmark/backend/src/market';
import { removeListingContract, saveListingContract } from '@fuelmark/domain/listings';
import { getMediaDocumentPath } from '@fuelmark/domain/media';
import { getFirestore } from 'firebase-admin/firestore';
import {
  ADMIN,
  createInvoker,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
  writeDocument,
} from '../../support/functions';
import { TEST_OFFER } from '../../support/market';
import { buildTestProduct } from '../../support/products';

const functions = createMarketFunctions();
const invokeCallable = createInvoker(functions);
const product = buildTestProduct();
const productId = product.id;

let admin;
beforeEach(async () => {
  admin = await createUser(ADMIN);
  await writeDocument(`products/${productId}`, product);
});

const readListing = () => readDocument(`listings/${productId}`);
const saveListing = (overrides = {}, caller = admin) =>
  invokeCallable(saveListingContract, caller, { ...TEST_OFFER, productId, ...overrides });
const removeListing = () => invokeCallable(removeListingContract, admin, { listingId: productId });

async function uploadPhoto(owner, mediaId = 'photo') {
  const mediaKey = `${owner.id}/${mediaId}`;
  await writeDocument(getMediaDocumentPath(mediaKey), {
    jpegBase64: btoa(mediaId),
    audience: 'owner',
  });
  return mediaKey;
}

function runUpdateTrigger(before, after) {
  const data = { before: { data: () => before }, after: { data: () => after } };
  return functions.updateProductListing.run({ data, params: { productId } });
}

test('a listing takes its name and tier from the product', async () => {
  await saveListing();
  expect(await readListing()).toMatchObject({ ...TEST_OFFER, name: product.name, tier: 'bronze' });
});

test.each([
  { checkoutUrl: 'http://shop.example.com' },
  { price: 0 },
  { price: 9.5 },
  { stock: -1 },
])('a listing with %j is refused', (overrides) =>
  expectRefusal(saveListing(overrides), 'invalidInput'),
);

test('a listing of an unknown product is refused', async () => {
  await expectRefusal(saveListing({ productId: 'unknown' }), 'notFound');
});

test('an edit without a stock keeps the stored count', async () => {
  await saveListing({ stock: 7 });
  await saveListing({ stock: null, price: 999 });
  expect(await readListing()).toMatchObject({ stock: 7, price: 999 });
});

test('saving and removing are audited, and a repeated removal is not', async () => {
  await saveListing();
  await removeListing();
  await removeListing();
  const actions = (await readCollection('auditLog')).map(({ action }) => action);
  expect(actions.sort()).toEqual(['removeListing', 'saveListing']);
});

test('removing a listing deletes its photo and its report', async () => {
  await saveListing({ photoKey: await uploadPhoto(admin) });
  await writeDocument(`reports/listing:${productId}`, { status: 'open' });
  await removeListing();
  const remaining = await Promise.all(
    ['listings', 'users/market/media', 'reports'].map(readCollection),
  );
  expect(remaining.flat()).toEqual([]);
});

describe('photos', () => {
  test('an edit keeps the photo', async () => {
    await saveListing({ photoKey: await uploadPhoto(admin) });
    const { photoKey } = await readListing();
    await saveListing({ photoKey, price: 999 }, await createUser(ADMIN));
    expect(await readDocument(getMediaDocumentPath(photoKey))).toMatchObject({
      audience: 'members',
    });
  });

  test('a new photo replaces the previous one', async () => {
    await saveListing({ photoKey: await uploadPhoto(admin, 'first') });
    await saveListing({ photoKey: await uploadPhoto(admin, 'second') });
    const photos = await readCollection('users/market/media');
    expect(photos.map(({ jpegBase64 }) => atob(jpegBase64))).toEqual(['second']);
  });

  test("a member's private photo cannot be published", async () => {
    const photoKey = await uploadPhoto(await createUser());
    await expectRefusal(saveListing({ photoKey }), 'permissionDenied');
  });
});

describe('following the product', () => {
  beforeEach(() => saveListing());

  test.each([
    [{ tier: 'unverified' }, { tier: 'unverified', tierRank: 3 }],
    [{ name: 'Oat and date bar' }, { name: 'Oat and date bar' }],
  ])('the product change %j reaches the listing', async (changes, expected) => {
    await writeDocument(`products/${productId}`, { ...product, ...changes });
    await runUpdateTrigger(product, { ...product, ...changes });
    expect(await readListing()).toMatchObject(expected);
  });

  test('a late trigger does not restore an outdated tier', async () => {
    await writeDocument(`products/${productId}`, { ...product, tier: 'unverified' });
    await runUpdateTrigger(product, { ...product, tier: 'gold' });
    expect(await readListing()).toMatchObject({ tier: 'unverified' });
  });

  test('removing the product removes its listing', async () => {
    await getFirestore().doc(`products/${productId}`).delete();
    await functions.removeProductListing.run({ params: { productId } });
    expect(await readListing()).toBeUndefined();
  });
});
