import { publishDefaultFlaggedList } from '@fuelmark/backend/src/products/editFlaggedList';
import { DEFAULT_FLAGGED_ADDITIVES } from '@fuelmark/domain/flaggedAdditives';
import {
  approveCorrectionContract,
  createAdminProductContract,
  createProductContract,
  getCorrectionMembersContract,
  NO_PRODUCT_CHANGES,
  rejectCorrectionContract,
  removeFlaggedAdditiveContract,
  removeProductContract,
  reportProductErrorContract,
  saveFlaggedAdditiveContract,
  setTierEvidenceContract,
  shareLabelPhotosContract,
} from '@fuelmark/domain/products';
import { deleteAccount } from '../../support/deleteAccount';
import {
  ADMIN,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
  writeDocument,
} from '../../support/functions';
import { buildBarcodeKey, LAB_REPORT, TEST_LABEL, TEST_NUTRITION } from '../../support/products';
import { invokeCallable, readProduct } from './productSupport';

let admin;
let member;
let product;

beforeEach(async () => {
  await publishDefaultFlaggedList(Date.now());
  [admin, member] = await Promise.all([createUser(ADMIN), createUser()]);
  ({ product } = await invokeCallable(createProductContract, member, {
    ...TEST_LABEL,
    barcode: buildBarcodeKey(),
    labelPhotoKey: `${member.id}/label`,
    scanEventId: 'scan',
  }));
});

/** Reports an error and returns the id of the correction. */
async function proposeChanges(changes) {
  await invokeCallable(reportProductErrorContract, member, {
    productId: product.id,
    reason: 'other',
    details: '',
    changes: { ...NO_PRODUCT_CHANGES, ...changes },
    labelPhotoKey: null,
  });
  return (await readCollection('productCorrections')).find(({ status }) => status === 'open').id;
}

const approveCorrection = (correctionId, changes = null) =>
  invokeCallable(approveCorrectionContract, admin, { correctionId, changes });
const setEvidence = (evidence) =>
  invokeCallable(setTierEvidenceContract, admin, { productId: product.id, evidence });

describe('corrections', () => {
  test('a retried report is stored once', async () => {
    await proposeChanges({ name: 'Date bar' });
    await proposeChanges({ name: 'Date bar' });
    expect(await readCollection('productCorrections')).toHaveLength(1);
  });

  test('unreadable proposed ingredients are refused', async () => {
    await expectRefusal(proposeChanges({ ingredientsText: '' }), 'ingredientsEmpty');
  });

  test('approval applies the proposal and scores it', async () => {
    await approveCorrection(await proposeChanges({ ingredientsText: 'Oats, Red 40' }));
    expect(await readProduct(product)).toMatchObject({ name: 'Oat bar', tier: 'unverified' });
  });

  test("an admin's changes replace the proposal", async () => {
    await approveCorrection(await proposeChanges({ name: 'Dat bar' }), {
      ...NO_PRODUCT_CHANGES,
      name: 'Date bar',
    });
    expect((await readProduct(product)).namePrefixes).toContain('date');
  });

  test('changed ingredients void the evidence', async () => {
    await setEvidence(LAB_REPORT);
    await approveCorrection(await proposeChanges({ ingredientsText: 'Oats, honey' }));
    expect(await readProduct(product)).toMatchObject({ tier: 'bronze', tierEvidence: null });
  });

  test('changed nutrition or letter case keeps the evidence', async () => {
    await setEvidence(LAB_REPORT);
    const ingredientsText = product.ingredientsText.toUpperCase();
    await approveCorrection(await proposeChanges({ ingredientsText, nutrition: TEST_NUTRITION }));
    expect(await readProduct(product)).toMatchObject({ tier: 'gold', ...TEST_NUTRITION });
  });

  test('a rejected correction can no longer change the product', async () => {
    const correctionId = await proposeChanges({ name: 'Date bar' });
    await invokeCallable(rejectCorrectionContract, admin, { correctionId });
    await expectRefusal(approveCorrection(correctionId), 'correctionResolved');
    expect(await readProduct(product)).toEqual(product);
  });
});

describe('label photos', () => {
  const sharePhotos = async () =>
    invokeCallable(shareLabelPhotosContract, admin, { correctionId: await proposeChanges({}) });

  test('a photo that is still queued is reported as missing', async () => {
    expect(await sharePhotos()).toEqual({ creatorPhotoKey: null, reporterPhotoKey: null });
  });

  test.each([
    ['owner', 'admins'],
    ['members', 'members'],
  ])(
    'a photo uploaded after the product with audience %s is readable by %s',
    async (audience, expected) => {
      const path = `users/${member.id}/media/label`;
      await writeDocument(path, { audience });
      expect((await sharePhotos()).creatorPhotoKey).toBe(`${member.id}/label`);
      expect(await readDocument(path)).toEqual({ audience: expected });
    },
  );
});

describe('evidence', () => {
  test('a certification gives Silver until it is removed', async () => {
    expect((await setEvidence({ ...LAB_REPORT, type: 'certification' })).product.tier).toBe(
      'silver',
    );
    expect((await setEvidence(null)).product.tier).toBe('bronze');
  });

  test('a future date is refused', async () => {
    await expectRefusal(setEvidence({ ...LAB_REPORT, date: '2999-01-01' }), 'evidenceDateInFuture');
  });
});

describe('products', () => {
  test('a product without a barcode is stored under a generated id', async () => {
    const response = await invokeCallable(createAdminProductContract, admin, {
      ...TEST_LABEL,
      barcode: null,
    });
    expect(await readProduct(response.product)).toMatchObject({ barcode: null, origin: 'admin' });
  });

  test('an existing barcode is refused', async () => {
    await expectRefusal(
      invokeCallable(createAdminProductContract, admin, {
        ...TEST_LABEL,
        barcode: product.barcode,
      }),
      'productExists',
    );
  });

  test('removal deletes the product and closes its reports', async () => {
    await proposeChanges({});
    await invokeCallable(removeProductContract, admin, { productId: product.id });
    expect(await readProduct(product)).toBeUndefined();
    expect(await readCollection('productCorrections')).toMatchObject([
      { status: 'productRemoved' },
    ]);
  });
});

describe.each([
  ['saveFlaggedAdditive', saveFlaggedAdditiveContract, () => DEFAULT_FLAGGED_ADDITIVES[0]],
  ['removeFlaggedAdditive', removeFlaggedAdditiveContract, () => ({ additiveId: 'e171' })],
  [
    'approveCorrection',
    approveCorrectionContract,
    async () => ({ correctionId: await proposeChanges({}), changes: null }),
  ],
  [
    'rejectCorrection',
    rejectCorrectionContract,
    async () => ({ correctionId: await proposeChanges({}) }),
  ],
  [
    'attachEvidence',
    setTierEvidenceContract,
    () => ({ productId: product.id, evidence: LAB_REPORT }),
  ],
  ['createProduct', createAdminProductContract, () => ({ ...TEST_LABEL, barcode: null })],
  ['removeProduct', removeProductContract, () => ({ productId: product.id })],
])('the action %s', (action, contract, buildRequest) => {
  test('is recorded in the audit log', async () => {
    await invokeCallable(contract, admin, await buildRequest());
    expect(await readCollection('auditLog')).toMatchObject([{ action, actor: { id: admin.id } }]);
  });
});

test('an admin learns who added and who reported a product', async () => {
  const request = { correctionId: await proposeChanges({}) };
  const expected = { id: member.id, username: member.username };
  expect(await invokeCallable(getCorrectionMembersContract, admin, request)).toEqual({
    creator: expected,
    reporter: expected,
  });
});

test("an audit entry outlasts its admin's account without naming it", async () => {
  await setEvidence(LAB_REPORT);
  await deleteAccount(admin);
  expect(await readCollection('auditLog')).toMatchObject([
    { action: 'attachEvidence', actor: null },
  ]);
});

test('a repeated request without a barcode creates no second product', async () => {
  const request = { ...TEST_LABEL, barcode: null };
  await invokeCallable(createAdminProductContract, admin, request);
  await expectRefusal(invokeCallable(createAdminProductContract, admin, request), 'productExists');
});
