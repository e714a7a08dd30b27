import { screen } from '@testing-library/react-native';
import {
  expectDocument,
  expectStored,
  expectText,
  fillField,
  findControl,
  pressControl,
  scanBarcode,
} from '../../support/app';
import { buildBarcodeKey } from '../../support/products';
import { readDocument } from '../../support/server';
import { createProduct } from '../../support/serverProducts';
import { openScanTab, prepareLabelPhoto } from './scanSupport';

const BRONZE = 'Bronze. Ingredients read, none flagged';

async function scanUnknownBarcode() {
  const barcode = buildBarcodeKey();
  const app = await openScanTab();
  await scanBarcode(barcode);
  await expectText('You found a new one');
  return { ...app, barcode };
}

async function typeLabel(ingredientsText) {
  await pressControl('Type it instead');
  await fillField('Ingredients', ingredientsText);
  await fillField('Name', 'Typed bar');
}

async function confirmPhotographedLabel(device) {
  const photo = prepareLabelPhoto(
    device,
    'INGREDIENTS: Whole grain oats, honey, almonds, sea salt.',
  );
  await pressControl('Photograph the label');
  await screen.findByDisplayValue(/Whole grain oats, honey, almonds, sea salt/);
  await fillField('Name', 'Honey oat bar');
  await pressControl('Confirm and score');
  return photo;
}

test('acceptance check 1: a photographed label without flags creates a Bronze product', async () => {
  const { user, device, barcode } = await scanUnknownBarcode();
  await confirmPhotographedLabel(device);
  expect(await findControl(BRONZE)).toBeOnTheScreen();
  expect(await readDocument(`products/${barcode}`)).toMatchObject({ tier: 'bronze' });
  await expectStored(user, 'scanEvents', [{ productId: barcode, createdProduct: true }]);
});

test('acceptance check 3: a second user who scans the barcode is not asked for a label', async () => {
  const { barcode } = await scanUnknownBarcode();
  await typeLabel('Oats, honey');
  await pressControl('Confirm and score');
  await findControl(BRONZE);
  await openScanTab();
  await scanBarcode(barcode);
  expect(await findControl(BRONZE)).toBeOnTheScreen();
  await expectText('Typed bar');
});

test('the photo of a confirmed label is stored', async () => {
  const { user, device } = await scanUnknownBarcode();
  const photo = await confirmPhotographedLabel(device);
  await expectDocument(`users/${user.id}/media/${photo.id}`, { jpegBase64: photo.base64 });
});

test.each([
  ['Yes', 'Unverified. 1 flagged ingredient'],
  ['No', BRONZE],
])('answering %s to a near miss of a flagged name gives "%s"', async (answer, expected) => {
  await scanUnknownBarcode();
  await typeLabel('Sugar, salt, titanlum dioxide');
  await pressControl(answer);
  await pressControl('Confirm and score');
  expect(await findControl(expected)).toBeOnTheScreen();
});

test('a second photo fills in the nutrition facts', async () => {
  const { device, barcode } = await scanUnknownBarcode();
  await typeLabel('Oats, honey');
  prepareLabelPhoto(
    device,
    'Nutrition Facts\nServing size 1 bar (40g)\nCalories 180\nTotal Fat 7g\nTotal Carbohydrate 24g\nProtein 5g',
  );
  await pressControl('Add nutrition facts');
  await pressControl('Photograph the panel');
  await expectText('Check these values against the package.');
  await pressControl('Done');
  await screen.findByLabelText('Edit nutrition facts');
  await pressControl('Confirm and score');
  await findControl(BRONZE);
  expect((await readDocument(`products/${barcode}`)).macrosPerServing).toEqual({
    kcal: 180,
    fat: 7,
    carbs: 24,
    protein: 5,
    fiber: null,
  });
});

test('a corrupt photo shows an error and the option to type', async () => {
  await scanUnknownBarcode();
  await pressControl('Photograph the label');
  await expectText('We couldn’t open that photo.');
  expect(await findControl('Type it instead')).toBeEnabled();
});

test('empty ingredients are refused at the field', async () => {
  await scanUnknownBarcode();
  await typeLabel(' ');
  await pressControl('Confirm and score');
  await expectText('Enter the ingredient list from the package.');
});

test('leaving a typed label asks first', async () => {
  await scanUnknownBarcode();
  await typeLabel('Oats');
  await pressControl('Back');
  await expectText('Discard changes?');
});

test('a product that someone added meanwhile opens instead', async () => {
  const { barcode } = await scanUnknownBarcode();
  await typeLabel('Oats, honey');
  await createProduct({ barcode, name: 'Earlier bar' });
  await pressControl('Confirm and score');
  await expectText('Earlier bar');
});
