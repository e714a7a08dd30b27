import { publishDefaultFlaggedList } from '@fuelmark/backend/src/products/editFlaggedList';
import {
  finishRescoring,
  RESCORING_PAGE_SIZE,
  rescoreNextPage,
} from '@fuelmark/backend/src/products/rescoring';
import { DEFAULT_FLAGGED_ADDITIVES } from '@fuelmark/domain/flaggedAdditives';
import { ANALYZER_VERSION } from '@fuelmark/domain/ingredients';
import {
  createAdminProductContract,
  FLAGGED_LIST_PATH,
  removeFlaggedAdditiveContract,
  saveFlaggedAdditiveContract,
  setTierEvidenceContract,
} from '@fuelmark/domain/products';
import { getFirestore, Transaction } from 'firebase-admin/firestore';
import {
  ADMIN,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
} from '../../support/functions';
import { LAB_REPORT, TEST_LABEL } from '../../support/products';
import { invokeCallable, productFunctions, readProduct, seedProducts } from './productSupport';

const RED_40 = DEFAULT_FLAGGED_ADDITIVES.find(({ id }) => id === 'e129');

let admin;

beforeEach(async () => {
  await publishDefaultFlaggedList(Date.now());
  admin = await createUser(ADMIN);
});

const saveAdditive = (additive) => invokeCallable(saveFlaggedAdditiveContract, admin, additive);
const saveExtraAliases = (aliases) =>
  saveAdditive({ ...RED_40, aliases: [...RED_40.aliases, ...aliases] });
const removeAdditive = (additiveId) =>
  invokeCallable(removeFlaggedAdditiveContract, admin, { additiveId });
const updateList = (fields) => getFirestore().doc(FLAGGED_LIST_PATH).update(fields);
const readDistinctTiers = async () => [
  ...new Set((await readCollection('products')).map(({ tier }) => tier)),
];

describe('re-scoring', () => {
  test('adding an alias turns a Gold product Unverified, and removing it restores Gold', async () => {
    const [product] = await seedProducts(1);
    await invokeCallable(setTierEvidenceContract, admin, {
      productId: product.id,
      evidence: LAB_REPORT,
    });
    await saveExtraAliases(['tiger nut flour']);
    await finishRescoring();
    expect(await readProduct(product)).toMatchObject({ tier: 'unverified' });
    await saveExtraAliases([]);
    await finishRescoring();
    expect(await readProduct(product)).toMatchObject({ tier: 'gold' });
  });

  test('removing an entry removes its flags', async () => {
    await seedProducts(1, { ingredientsText: 'Sugar, colour (129)' });
    await removeAdditive('e129');
    await finishRescoring();
    expect(await readDistinctTiers()).toEqual(['bronze']);
  });

  test('only the products that name a changed alias are read', async () => {
    await seedProducts(3);
    await seedProducts(40, { ingredientsText: 'Wheat flour, tiger prawns, Red 40' });
    const { jobId } = await saveExtraAliases(['tiger nut flour']);
    expect(await rescoreNextPage(jobId)).toMatchObject({
      status: 'done',
      candidateCount: 3,
      checkedCount: 3,
      changedCount: 3,
    });
  });

  test('a changed note starts no job', async () => {
    expect(await saveAdditive({ ...RED_40, note: 'A red color.' })).toEqual({ jobId: null });
  });

  test('a job that stopped after one page resumes without reading that page again', async () => {
    const productCount = RESCORING_PAGE_SIZE + 5;
    await seedProducts(productCount);
    const { jobId } = await saveExtraAliases(['dates']);
    expect(await rescoreNextPage(jobId)).toMatchObject({ status: 'running' });
    await finishRescoring();
    expect(await readDocument(`rescoringJobs/${jobId}`)).toMatchObject({
      checkedCount: productCount,
      changedCount: productCount,
    });
  });

  test('a crash in the middle of a page loses and repeats no product', async () => {
    await seedProducts(3);
    const { jobId } = await saveExtraAliases(['dates']);
    const setDocument = Transaction.prototype.set;
    jest
      .spyOn(Transaction.prototype, 'set')
      .mockImplementationOnce(setDocument)
      .mockImplementationOnce(() => {
        throw new Error('crash');
      });
    await expect(rescoreNextPage(jobId)).rejects.toThrow('crash');
    expect(await rescoreNextPage(jobId)).toMatchObject({ checkedCount: 3, changedCount: 3 });
  });

  test('a repeated trigger event counts each product once', async () => {
    await seedProducts(2);
    const { jobId } = await saveExtraAliases(['dates']);
    const after = await getFirestore().doc(`rescoringJobs/${jobId}`).get();
    const deliverEvent = () =>
      productFunctions.rescoreProducts.run({ data: { after }, params: { jobId } });
    await Promise.all([deliverEvent(), deliverEvent()]);
    expect(await readDocument(`rescoringJobs/${jobId}`)).toMatchObject({
      status: 'done',
      checkedCount: 2,
    });
  });

  test('more changed aliases than one query takes are all applied', async () => {
    await seedProducts(1);
    await saveExtraAliases([...Array.from({ length: 35 }, (_, index) => `dye ${index}`), 'dates']);
    await finishRescoring();
    expect(await readDistinctTiers()).toEqual(['unverified']);
  });

  test('a product created during a re-scoring uses the new list', async () => {
    await saveExtraAliases(['dates']);
    await invokeCallable(createAdminProductContract, admin, { ...TEST_LABEL, barcode: null });
    expect(await readDistinctTiers()).toEqual(['unverified']);
  });

  test('a new analyzer version re-scores products whose match keys are outdated', async () => {
    const [product] = await seedProducts(1, { ingredientsText: 'Sugar, Red 40' });
    await getFirestore()
      .doc(`products/${product.id}`)
      .update({ analyzerVersion: 0, matchKeys: [], tier: 'bronze' });
    await updateList({ analyzerVersion: 0 });
    await publishDefaultFlaggedList(Date.now());
    await finishRescoring();
    expect(await readProduct(product)).toMatchObject({
      tier: 'unverified',
      analyzerVersion: ANALYZER_VERSION,
    });
  });

  test('functions with an older analyzer leave a job to the newer ones', async () => {
    const { jobId } = await saveExtraAliases(['dates']);
    await updateList({ analyzerVersion: ANALYZER_VERSION + 1 });
    await expect(rescoreNextPage(jobId)).rejects.toThrow('ANALYZER_VERSION');
  });
});

describe('the flagged list', () => {
  test('publishing again changes nothing', async () => {
    const flaggedList = await readDocument(FLAGGED_LIST_PATH);
    expect(await publishDefaultFlaggedList(Date.now())).toEqual(flaggedList);
  });

  test('publishing adds default entries that the list lacks', async () => {
    await updateList({ additives: [RED_40] });
    expect((await publishDefaultFlaggedList(Date.now())).additives).toHaveLength(50);
  });

  test("publishing keeps an admin's edit", async () => {
    const edited = { ...RED_40, note: 'A red color.' };
    await saveAdditive(edited);
    const { additives } = await publishDefaultFlaggedList(Date.now());
    expect(additives.filter(({ id }) => id === 'e129')).toEqual([edited]);
  });

  test('publishing does not restore an entry that an admin removed', async () => {
    await removeAdditive('e129');
    expect((await publishDefaultFlaggedList(Date.now())).additives).not.toContainEqual(RED_40);
  });

  test('the last entry cannot be removed', async () => {
    await updateList({ additives: [RED_40] });
    await expectRefusal(removeAdditive('e129'), 'flaggedListEmpty');
  });

  test('an alias that no label could match is refused', async () => {
    await expectRefusal(saveExtraAliases(['red 40, red 41']), 'invalidInput');
  });
});
