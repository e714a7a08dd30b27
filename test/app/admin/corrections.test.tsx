import { NO_PRODUCT_CHANGES } from '@fuelmark/domain/products';
import { randomUUID } from 'node:crypto';
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  openAdminTool,
  pressControl,
} from '../../support/app';
import { createUser, readDocument, updateDocument, writeDocument } from '../../support/server';
import { createGoldProduct } from './adminSupport';

const FLAGGED_INGREDIENTS = 'Oats, dates, Red 40';

async function openCorrection() {
  const [creator, reporter, product] = await Promise.all([
    createUser(),
    createUser(),
    createGoldProduct(),
  ]);
  const correctionId = randomUUID();
  await writeDocument(`users/${creator.id}/media/label`, { audience: 'owner' });
  await writeDocument(`productCreators/${product.id}`, {
    createdBy: creator.id,
    labelPhotoKey: `${creator.id}/label`,
  });
  await writeDocument(`productCorrections/${correctionId}`, {
    id: correctionId,
    productId: product.id,
    productName: product.name,
    reporterId: reporter.id,
    reason: 'wrongIngredients',
    details: '',
    changes: { ...NO_PRODUCT_CHANGES, ingredientsText: FLAGGED_INGREDIENTS },
    labelPhotoKey: null,
    status: 'open',
    createdAt: 0,
  });
  const admin = await openAdminTool('Product corrections');
  await pressControl(product.name);
  await findControl('Original label');
  return { admin, creator, product, correctionId };
}

test('approving a correction re-scores the product', async () => {
  const { product } = await openCorrection();
  await expectText('New ingredients remove the evidence from Northlab.');
  await pressControl('Approve');
  await expectText(`Approved. ${product.name} is Unverified.`);
  await expectNoText(product.name);
});

test('an edit that undoes the proposal leaves the product as it was', async () => {
  const { product } = await openCorrection();
  await pressControl('Edit');
  await fillField('Ingredients', product.ingredientsText);
  await pressControl('Save and approve');
  await expectText(`Approved. ${product.name} is Gold.`);
});

test('a rejection appears in the audit log with its admin', async () => {
  const { admin, product } = await openCorrection();
  await pressControl('Reject');
  await expectText('Correction rejected');
  await pressControl('Back');
  await pressControl('Audit log');
  await expectText(product.name);
  await expectText(new RegExp(`^${admin.username} · `));
});

test('an admin suspends the author of a product', async () => {
  const { creator } = await openCorrection();
  await pressControl(`Suspend ${creator.username}`);
  await expectText('Suspended');
  expect((await readDocument(`users/${creator.id}`)).isSuspended).toBe(true);
});

test('an admin removes a product after confirming', async () => {
  const { product } = await openCorrection();
  await pressControl('Remove product');
  await expectText('Remove this product?');
  await pressControl('Remove product');
  await expectText('Product removed');
  expect(await readDocument(`products/${product.id}`)).toBeUndefined();
});

test('a correction that another admin closed cannot be approved', async () => {
  const { correctionId } = await openCorrection();
  await updateDocument(`productCorrections/${correctionId}`, { status: 'rejected' });
  await pressControl('Approve');
  await expectText('That’s no longer available.');
});
