import { publishDefaultFlaggedList } from '@fuelmark/backend/src/products/editFlaggedList';
import {
  addProductNutritionContract,
  createProductContract,
  FLAGGED_LIST_PATH,
} from '@fuelmark/domain/products';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteAccount } from '../../support/deleteAccount';
import {
  createUser,
  createUsers,
  expectRefusal,
  readCollection,
  readDocument,
  writeDocument,
} from '../../support/functions';
import { buildBarcodeKey, TEST_LABEL, TEST_NUTRITION } from '../../support/products';
import { invokeCallable, readProduct, seedProducts } from './productSupport';

const REQUEST = {
  ...TEST_LABEL,
  barcode: buildBarcodeKey(1),
  labelPhotoKey: null,
  scanEventId: 'scan',
};

let member;

beforeEach(async () => {
  await publishDefaultFlaggedList(Date.now());
  member = await createUser();
});

function createProduct(overrides = {}, caller = member) {
  return invokeCallable(createProductContract, caller, { ...REQUEST, ...overrides });
}

describe('createProduct', () => {
  test('a label without flags gives a Bronze product and a ScanEvent that created it', async () => {
    const { product } = await createProduct();
    expect(await readProduct(product)).toMatchObject({ id: REQUEST.barcode, tier: 'bronze' });
    expect(await readCollection(`users/${member.id}/scanEvents`)).toMatchObject([
      { productId: product.id, createdProduct: true, name: 'Oat bar', tier: 'bronze' },
    ]);
  });

  test('the server scores the label, whatever tier the request claims', async () => {
    const { product } = await createProduct({ ingredientsText: 'Sugar, Red 40', tier: 'gold' });
    expect(product).toMatchObject({ tier: 'unverified', flaggedIngredientIds: ['e129'] });
  });

  test('a duplicate barcode returns the existing product', async () => {
    const { product } = await createProduct();
    expect(await createProduct({ name: 'Other' }, await createUser())).toMatchObject({
      product,
      createdProduct: false,
    });
  });

  test('a retry gets the first answer and writes no second ScanEvent', async () => {
    expect(await createProduct()).toEqual(await createProduct());
    expect(await readCollection(`users/${member.id}/scanEvents`)).toHaveLength(1);
  });

  test('a retry does not restore a deleted ScanEvent', async () => {
    const tombstone = { id: 'scan', editedAt: 1, isDeleted: true };
    await writeDocument(`users/${member.id}/scanEvents/scan`, tombstone);
    await createProduct();
    expect(await readDocument(`users/${member.id}/scanEvents/scan`)).toEqual(tombstone);
  });

  test('50 concurrent creations of one barcode give one product', async () => {
    const callers = await createUsers(50);
    const responses = await Promise.all(
      callers.map((caller) => createProduct({ name: caller.username }, caller)),
    );
    expect(responses.filter(({ createdProduct }) => createdProduct)).toHaveLength(1);
    expect(new Set(responses.map(({ product }) => product.name)).size).toBe(1);
  });

  test('the shared product does not name its creator', async () => {
    const { product } = await createProduct({ labelPhotoKey: `${member.id}/label` });
    expect(JSON.stringify(await readProduct(product))).not.toContain(member.id);
  });

  test('account deletion removes the creator link', async () => {
    await createProduct();
    await deleteAccount(member);
    expect(await readCollection('productCreators')).toEqual([]);
  });

  test.each([
    [{ ingredientsText: ' ' }, 'ingredientsEmpty'],
    [{ ingredientsText: 'Calories 190, Total Fat 7g, Protein 4g' }, 'ingredientsNutritionPanel'],
    [{ ingredientsText: 'Zucker, Weizenmehl' }, 'ingredientsLanguage'],
    [{ ingredientsText: 'a'.repeat(10_001) }, 'invalidInput'],
    [{ barcode: '00036000291453' }, 'invalidInput'],
    [{ barcode: '00212345003992' }, 'invalidInput'],
    [{ name: ' ' }, 'invalidInput'],
    [{ labelPhotoKey: 'other/label' }, 'permissionDenied'],
  ])('invalid request %# is refused', async (overrides, reason) => {
    await expectRefusal(createProduct(overrides), reason);
  });

  test('no product is scored before the flagged list is published', async () => {
    await getFirestore().doc(FLAGGED_LIST_PATH).delete();
    await expectRefusal(createProduct(), 'flaggedListUnpublished');
  });
});

describe('addProductNutrition', () => {
  const addNutrition = (product, nutrition) =>
    invokeCallable(addProductNutritionContract, member, { productId: product.id, nutrition });

  test('unknown nutrition is filled in', async () => {
    const [product] = await seedProducts(1);
    await addNutrition(product, TEST_NUTRITION);
    expect(await readProduct(product)).toMatchObject(TEST_NUTRITION);
  });

  test('a retry succeeds', async () => {
    const [product] = await seedProducts(1);
    expect(await addNutrition(product, TEST_NUTRITION)).toEqual(
      await addNutrition(product, TEST_NUTRITION),
    );
  });

  test('known nutrition is not replaced', async () => {
    const [product] = await seedProducts(1, { nutrition: TEST_NUTRITION });
    const macrosPerServing = { ...TEST_NUTRITION.macrosPerServing, kcal: 1 };
    await expectRefusal(
      addNutrition(product, { ...TEST_NUTRITION, macrosPerServing }),
      'nutritionAlreadyKnown',
    );
  });
});
