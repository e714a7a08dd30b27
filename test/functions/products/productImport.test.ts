import { importDump } from '@fuelmark/backend/scripts/productImport/importDump';
import { publishDefaultFlaggedList } from '@fuelmark/backend/src/products/editFlaggedList';
import {
  addProductNutritionContract,
  FLAGGED_LIST_PATH,
  removeProductContract,
} from '@fuelmark/domain/products';
import { getFirestore } from 'firebase-admin/firestore';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ADMIN, createUser, readCollection } from '../../support/functions';
import { buildBarcodeKey, TEST_NUTRITION } from '../../support/products';
import { invokeCallable, readProduct, seedProducts } from './productSupport';

const id = '00036000291452';
const ROW = {
  code: '0036000291452',
  product_name: 'Berry bar',
  brands: 'Snapwell, Snapwell Foods Inc.',
  categories_tags: 'en:snacks',
  countries_tags: 'en:united-states',
  ingredients_text: '_Oats_, sugar &amp; salt, Red 40',
  serving_size: '1 bar (30 g)',
  serving_quantity: '30',
  'energy-kcal_100g': '400',
  energy_100g: '',
  proteins_100g: '10',
};
const directory = mkdtempSync(join(tmpdir(), 'product-import-'));

beforeEach(() => publishDefaultFlaggedList(Date.now()));
afterAll(() => rmSync(directory, { recursive: true }));

function buildDump(...rowOverrides) {
  const rows = rowOverrides.map((overrides) => Object.values({ ...ROW, ...overrides }));
  return [Object.keys(ROW), ...rows].map((fields) => fields.join('\t')).join('\n');
}

async function importContent(content, { fileName = 'dump.csv', isDryRun = false } = {}) {
  writeFileSync(join(directory, fileName), content);
  return (await importDump(join(directory, fileName), { isDryRun })).outcomeCounts;
}

test('a row becomes a scored product that credits its source', async () => {
  await importContent(buildDump({}));
  expect(await readProduct({ id })).toMatchObject({
    origin: 'openFoodFacts',
    brand: 'Snapwell',
    ingredientsText: 'Oats, sugar & salt, Red 40',
    tier: 'unverified',
    macrosPerServing: { kcal: 120, protein: 3, fiber: null },
  });
});

test.each([
  [{ code: '36000291452' }, { id }],
  [{ code: '01234565' }, { id: '00012345000065' }],
  [{ code: '01234565', countries_tags: 'en:ireland' }, { id: '00000001234565' }],
  [{ categories_tags: 'en:dietary-supplements' }, { kind: 'supplement' }],
  [{ serving_quantity: '' }, { servingSize: '100 g', macrosPerServing: { kcal: 400 } }],
  [{ 'energy-kcal_100g': '', energy_100g: '1046' }, { macrosPerServing: { kcal: 75 } }],
  [{ proteins_100g: '250' }, { macrosPerServing: { protein: null } }],
  [{ product_name: '"The ""big"" bar"' }, { name: 'The "big" bar' }],
])('the fields %j give %j', async (overrides, expected) => {
  await importContent(buildDump(overrides));
  expect(await readCollection('products')).toMatchObject([expected]);
});

test.each([
  [{ code: 'abc' }, 'barcodeFormat'],
  [{ code: '036000291453' }, 'barcodeCheckDigit'],
  [{ code: '212345003992' }, 'barcodeInStore'],
  [{ code: '036000291452' }, 'barcodeRepeated'],
  [{ product_name: '' }, 'nameMissing'],
  [{ product_name: 'Pur\uFFFDe' }, 'encoding'],
  [{ ingredients_text: '' }, 'ingredientsEmpty'],
  [{ ingredients_text: 'Sucre, farine de blé' }, 'ingredientsLanguage'],
  [{ ingredients_text: 'Oats,\tsugar' }, 'fieldCount'],
])('a row with %j is skipped as %s, and the next row is imported', async (overrides, cause) => {
  expect(await importContent(buildDump(overrides, {}))).toEqual({ [cause]: 1, created: 1 });
});

test('a stray quote does not join rows', async () => {
  const dump = buildDump({ product_name: '"Big bar' }, { code: buildBarcodeKey() });
  expect(await importContent(dump)).toEqual({ created: 2 });
});

test('a gzip dump of several batches is imported whole', async () => {
  const rows = Array.from({ length: 230 }, (_, index) => ({ code: buildBarcodeKey(index) }));
  expect(await importContent(gzipSync(buildDump(...rows)), { fileName: 'dump.csv.gz' })).toEqual({
    created: 230,
  });
});

test('a truncated gzip dump is an error', async () => {
  const content = gzipSync(buildDump({})).subarray(0, -12);
  await expect(importContent(content, { fileName: 'dump.csv.gz' })).rejects.toThrow(
    'dump.csv.gz: unexpected end of file',
  );
});

test('a comma-separated file is refused with the expected format', async () => {
  await expect(importContent(buildDump({}).replaceAll('\t', ','))).rejects.toThrow('tab-separated');
});

test('a dry run writes nothing', async () => {
  expect(await importContent(buildDump({}), { isDryRun: true })).toEqual({
    importableUnverified: 1,
  });
  expect(await readCollection('products')).toEqual([]);
});

test('a rerun writes only the rows that changed', async () => {
  const code = buildBarcodeKey();
  await importContent(buildDump({}, { code }));
  expect(await importContent(buildDump({}, { code, product_name: 'Plum bar' }))).toEqual({
    unchanged: 1,
    updated: 1,
  });
});

test("a member's product is not overwritten", async () => {
  const [product] = await seedProducts(1, { barcode: id });
  await importContent(buildDump({}));
  expect(await readProduct(product)).toEqual(product);
});

test('nutrition that a member added to an imported product is kept', async () => {
  await importContent(buildDump({ 'energy-kcal_100g': '', proteins_100g: '' }));
  await invokeCallable(addProductNutritionContract, await createUser(), {
    productId: id,
    nutrition: TEST_NUTRITION,
  });
  await importContent(buildDump({}));
  expect(await readProduct({ id })).toMatchObject(TEST_NUTRITION);
});

test('a product that an admin removed is not restored', async () => {
  await importContent(buildDump({}));
  await invokeCallable(removeProductContract, await createUser(ADMIN), { productId: id });
  expect(await importContent(buildDump({}))).toEqual({ removed: 1 });
});

test('nothing is imported before the flagged list is published', async () => {
  await getFirestore().doc(FLAGGED_LIST_PATH).delete();
  await expect(importContent(buildDump({}))).rejects.toMatchObject({
    reason: 'flaggedListUnpublished',
  });
});
