import { sendEvent } from '../../../dev/website/sendEvent';
import {
  attachPhoto,
  expectNoText,
  expectText,
  fillField,
  openAdminTool,
  pressControl,
} from '../../support/app';
import { buildPayment } from '../../support/market';
import { buildUniqueWord } from '../../support/products';
import { createUser, readDocument, TRAINER, updateDocument } from '../../support/server';
import { createProduct } from '../../support/serverProducts';
import { createListing } from './marketSupport';

async function openEditor() {
  const listing = await createListing();
  await openAdminTool('Listings');
  await pressControl(listing.name);
  await expectText('Edit listing');
  return listing;
}

async function publishListing() {
  await fillField('Price', '19,99');
  await fillField('In stock', '5');
  await pressControl('Publish listing');
  await expectText('Listing saved');
}

test('an admin lists an existing product with a photo', async () => {
  const product = await createProduct({ name: buildUniqueWord() });
  await openAdminTool('Listings');
  await pressControl('New listing');
  await fillField('Search products', product.name);
  await pressControl(product.name);
  await attachPhoto();
  await publishListing();
  expect(await readDocument(`listings/${product.id}`)).toMatchObject({
    price: 1999,
    stock: 5,
    photoKey: expect.stringMatching(/^market\//),
  });
});

test('an admin creates a product without a barcode and lists it', async () => {
  const name = buildUniqueWord();
  await openAdminTool('Listings');
  await pressControl('New listing');
  await pressControl('Create a product');
  await fillField('Ingredients', 'Oats, dates');
  await fillField('Name', name);
  await pressControl('Create product');
  await publishListing();
  await expectText('Listings');
  await expectText(name);
});

test('an http checkout address is refused at its field', async () => {
  await openEditor();
  await fillField('Checkout address', 'http://shop.example.com');
  await pressControl('Save changes');
  await expectText(/^Start with https/);
});

test('a price edit does not undo a sale that happened meanwhile', async () => {
  const listing = await openEditor();
  await updateDocument(`listings/${listing.id}`, { stock: 11 });
  await fillField('Price', '31.25');
  await pressControl('Save changes');
  await expectText('$31.25 · 11 in stock');
});

test('an admin removes a listing after confirming', async () => {
  const listing = await openEditor();
  await pressControl('Remove listing');
  await expectText('Remove this listing?');
  await pressControl('Remove listing');
  await expectText('Listing removed');
  await expectNoText(listing.name);
});

test('an admin marks a share paid', async () => {
  const payment = buildPayment(await createUser(TRAINER));
  await sendEvent(payment);
  // Pending shares are listed by username, and other tests add theirs to the same list.
  await updateDocument(`referrals/${payment.orderId}`, { trainerUsername: 'aaa_first' });
  await openAdminTool('Referral shares');
  await pressControl(new RegExp(payment.orderId), 'checkbox');
  await pressControl('Mark 1 share paid');
  await pressControl('Mark paid');
  await expectText('1 share marked paid');
  expect(await readDocument(`referrals/${payment.orderId}`)).toMatchObject({ state: 'paid' });
});
