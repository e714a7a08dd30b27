import { formatBarcode } from '@fuelmark/domain/barcodes';
import { screen, waitFor } from '@testing-library/react-native';
import {
  expectNoText,
  expectStored,
  expectText,
  fillField,
  findControl,
  launchApp,
  pressControl,
  scanBarcode,
} from '../../support/app';
import { buildBarcodeKey } from '../../support/products';
import { readDocument } from '../../support/server';
import { createProduct } from '../../support/serverProducts';
import { openScanTab, prepareLabelPhoto } from './scanSupport';

let requestSpies = [];
afterEach(() => requestSpies.forEach((spy) => spy.mockRestore()));

/** The phone reports a connection, but no request is answered. */
function stallRequests() {
  requestSpies = [
    jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(() => {}),
    jest.spyOn(globalThis, 'fetch').mockImplementation(() => new Promise(() => {})),
  ];
}

async function saveOfflineDraft(barcode = buildBarcodeKey()) {
  const { user, device } = await openScanTab();
  await waitFor(async () =>
    expect(await device.storage.getItem(`accounts/${user.id}/cache/queries`)).toContain(
      'flaggedList',
    ),
  );
  device.network.setOnline(false);
  await scanBarcode(barcode);
  await pressControl('Save a draft');
  await expectText('Draft saved');
  return { user, device, barcode };
}

async function confirmTypedLabel() {
  await pressControl('Type it instead');
  await fillField('Ingredients', 'Sugar, Red 40');
  await fillField('Name', 'Offline candy');
  await pressControl('Confirm and score');
  await expectText(/^Provisional result/);
}

test('a scanned product opens with its sources after an offline restart', async () => {
  const product = await createProduct({ ingredientsText: 'Sugar, titanium dioxide' });
  const { device } = await openScanTab();
  await scanBarcode(product.id);
  await expectText('Regulation (EU) 2022/63');
  device.network.setOnline(false);
  await launchApp(device);
  await pressControl('Scan', 'tab');
  await scanBarcode(product.id);
  await expectText('Regulation (EU) 2022/63');
});

test('ingredients typed offline get a provisional result at once', async () => {
  await saveOfflineDraft();
  await confirmTypedLabel();
  expect(await findControl('Unverified. 1 flagged ingredient')).toBeOnTheScreen();
});

test('a confirmed draft becomes a product on reconnection', async () => {
  const { device, barcode } = await saveOfflineDraft();
  await confirmTypedLabel();
  device.network.setOnline(true);
  await expectNoText(/^Provisional result/);
  expect(await readDocument(`products/${barcode}`)).toMatchObject({
    name: 'Offline candy',
    tier: 'unverified',
  });
});

test('a draft resolves to the existing product on reconnection', async () => {
  const product = await createProduct();
  const { user, device } = await saveOfflineDraft(product.id);
  await pressControl('Back');
  device.network.setOnline(true);
  await expectStored(user, 'scanEvents', [{ productId: product.id, createdProduct: false }]);
});

test('the camera ignores barcodes while the discard question of a draft is open', async () => {
  await saveOfflineDraft();
  await pressControl('Back');
  await pressControl('Discard draft');
  await scanBarcode(buildBarcodeKey());
  await pressControl('Cancel');
  const laterBarcode = buildBarcodeKey();
  await scanBarcode(laterBarcode);
  await pressControl('Save a draft');
  await pressControl('Back');
  await expectText(`Barcode ${formatBarcode(laterBarcode)}`);
});

test('on a stalled connection, a label photo is saved without waiting for its reading', async () => {
  await openScanTab();
  stallRequests();
  await scanBarcode(buildBarcodeKey());
  await pressControl('Save a draft');
  await pressControl('Photograph the label');
  await expectText(/^Photo saved with your draft/);
});

test("a draft's photo survives a restart and is read for confirmation", async () => {
  const { device } = await saveOfflineDraft();
  prepareLabelPhoto(device, 'INGREDIENTS: Brown rice, sunflower oil, sea salt.');
  await pressControl('Photograph the label');
  await expectText(/^Photo saved with your draft/);
  await launchApp(device);
  await pressControl('Scan', 'tab');
  device.network.setOnline(true);
  await expectText('Draft · check the label to finish');
  await pressControl(/^Barcode \d/);
  expect(await screen.findByDisplayValue(/Brown rice, sunflower oil, sea salt/)).toBeOnTheScreen();
});
