import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectStored,
  expectText,
  fillField,
  findControl,
  pressControl,
  scanBarcode,
} from '../../support/app';
import { fakeCamera } from '../../support/fakeCamera';
import { readCollection } from '../../support/server';
import { createProduct } from '../../support/serverProducts';
import { openScanTab } from './scanSupport';

afterEach(() => {
  fakeCamera.isGranted = true;
  fakeCamera.canAskAgain = false;
});

async function openProduct(overrides, userOverrides = {}) {
  const product = await createProduct(overrides);
  await openScanTab(userOverrides);
  await scanBarcode(product.id);
  await findControl('Add to meal log');
  return product;
}

test('acceptance check 2: a flagged ingredient gives Unverified and is highlighted with its source', async () => {
  await openProduct({ ingredientsText: 'Sugar, titanium dioxide, salt' });
  expect(await findControl('Unverified. 1 flagged ingredient')).toBeOnTheScreen();
  expect(await screen.findByLabelText('titanium dioxide, flagged')).toBeOnTheScreen();
  await expectText('EU');
  await expectText('Regulation (EU) 2022/63');
});

test('acceptance check 10: without camera permission, a typed barcode opens its product', async () => {
  fakeCamera.isGranted = false;
  const product = await createProduct({ name: 'Typed oat bar' });
  await openScanTab();
  expect(await findControl('Open Settings')).toBeOnTheScreen();
  await fillField('Barcode', product.id);
  await pressControl('Look up');
  await expectText('Typed oat bar');
});

test('a camera permission that the system still asks for is granted without Settings', async () => {
  fakeCamera.isGranted = false;
  fakeCamera.canAskAgain = true;
  await openScanTab();
  await pressControl('Allow camera');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a typed barcode with a wrong check digit shows an error at the field', async () => {
  await openScanTab();
  await pressControl('Type it instead');
  await fillField('Barcode', '036000291453');
  await pressControl('Look up');
  await expectText(/check digit/);
});

test('20 camera callbacks and one without data record one scan', async () => {
  const product = await createProduct();
  const { user } = await openScanTab();
  const camera = await screen.findByTestId('camera');
  fireEvent(camera, 'barcodeScanned', { type: 'ean13' });
  for (let count = 0; count < 20; count++)
    fireEvent(camera, 'barcodeScanned', { type: 'ean13', data: product.id.slice(1) });
  await pressControl('Back');
  await pressControl('See all');
  expect(await screen.findAllByText(product.name)).toHaveLength(1);
  await expectStored(user, 'scanEvents', [{ productId: product.id }]);
});

test('an in-store code offers the food search', async () => {
  await openScanTab();
  await scanBarcode('00212345003992');
  expect(await findControl('Search or add a food')).toBeOnTheScreen();
});

test('the camera stops when the tab loses focus', async () => {
  await openScanTab();
  await screen.findByTestId('camera');
  await pressControl('Today', 'tab');
  await waitFor(() =>
    expect(screen.queryAllByTestId('camera', { includeHiddenElements: true }).length).toBe(0),
  );
});

test("Product Detail names an ingredient that is in the user's restrictions", async () => {
  await openProduct({ ingredientsText: 'Peanuts, salt' }, { restrictions: ['peanut'] });
  await expectText('Lists peanuts');
});

test('an error report proposes only the corrected field', async () => {
  const product = await openProduct({ ingredientsText: 'Oats, dates' });
  await pressControl('Report an error');
  await fillField('Ingredients', 'Oats, dates, salt');
  await pressControl('Send report');
  await expectText('Thanks. A moderator will take a look.');
  const correction = (await readCollection('productCorrections')).find(
    ({ productId }) => productId === product.id,
  );
  expect(correction.changes).toEqual({
    ingredientsText: 'Oats, dates, salt',
    name: null,
    brand: null,
    nutrition: null,
  });
});
