import { getLoggedDatesPath } from '@fuelmark/domain/meals';
import { DEFAULT_TARGETS } from '@fuelmark/domain/targets';
import { buildTestEntry } from '../support/meals';
import { TEST_NUTRITION } from '../support/products';
import {
  createClient,
  expectAllowed,
  expectDenied,
  getSignedInFirestore,
  seedDocument,
} from '../support/rules';

const ID = '2027-01-10';
const TOMBSTONE = { id: ID, editedAt: 2, isDeleted: true };

const CONTENT_BUILDERS = {
  mealEntries: (userId) => buildTestEntry({ userId }),
  foods: () => ({ name: 'Oat bake', createdAt: 1, ...TEST_NUTRITION }),
  targets: () => ({ date: ID, targets: DEFAULT_TARGETS }),
  dailySteps: (userId) => ({ userId, date: ID, steps: 4300 }),
};

let owner;
beforeEach(async () => {
  owner = await createClient();
});

const getPath = (collectionName) => `users/${owner.id}/${collectionName}/${ID}`;
const buildRecord = (collectionName, changes = {}) => ({
  ...CONTENT_BUILDERS[collectionName](owner.id),
  id: ID,
  editedAt: 1,
  ...changes,
});
const writeRecord = (collectionName, changes = {}, client = owner) =>
  client.firestore.doc(getPath(collectionName)).set(buildRecord(collectionName, changes));

describe.each(Object.keys(CONTENT_BUILDERS))('%s', (collectionName) => {
  const listRecords = (client) =>
    client.firestore.collection(`users/${owner.id}/${collectionName}`).get();

  test('the owner can write', () => expectAllowed(writeRecord(collectionName)));

  test('the owner can read', () => expectAllowed(listRecords(owner)));

  test('another member cannot write', async () =>
    expectDenied(writeRecord(collectionName, {}, await createClient())));

  test('another member cannot read', async () => expectDenied(listRecords(await createClient())));

  test('an unknown field is denied', () => expectDenied(writeRecord(collectionName, { extra: 1 })));

  test('an id that differs from the path is denied', () =>
    expectDenied(writeRecord(collectionName, { id: 'other' })));

  test('the queue of an account that is being deleted cannot write', async () => {
    owner = await createClient({ isActive: false });
    await expectDenied(writeRecord(collectionName));
  });

  test('the queue of a deleted account cannot write', async () => {
    owner = { id: 'deleted', firestore: getSignedInFirestore('deleted') };
    await expectDenied(writeRecord(collectionName));
  });

  test('an older version cannot replace a newer one', async () => {
    await seedDocument(getPath(collectionName), buildRecord(collectionName, { editedAt: 2 }));
    await expectDenied(writeRecord(collectionName));
  });
});

test.each(['mealEntries', 'foods'])('a tombstone is allowed in %s', (collectionName) =>
  expectAllowed(owner.firestore.doc(getPath(collectionName)).set(TOMBSTONE)),
);

test('an entry with every optional field can be updated to 10 g, below a quarter serving', async () => {
  await seedDocument(getPath('mealEntries'), buildRecord('mealEntries'));
  const product = {
    productId: '00036000291452',
    tier: 'unverified',
    processingLevel: 4,
    additiveIds: ['e129'],
    flaggedIngredientIds: ['e129'],
  };
  await expectAllowed(
    writeRecord('mealEntries', {
      ...product,
      photoKey: `${owner.id}/photo`,
      grams: 10,
      servings: 0.04,
      editedAt: 2,
    }),
  );
});

test.each([
  ['mealEntries', { servings: 0.1 }],
  ['mealEntries', { servings: 21 }],
  ['mealEntries', { grams: 5001 }],
  ['mealEntries', { slot: 'brunch' }],
  ['mealEntries', { date: 'yesterday' }],
  ['mealEntries', { userId: 'another-user' }],
  ['mealEntries', { macros: { ...DEFAULT_TARGETS, kcal: -1 } }],
  ['foods', { servingGrams: 0 }],
  ['targets', { targets: { ...DEFAULT_TARGETS, kcal: 100 } }],
  ['dailySteps', { steps: 0 }],
  ['dailySteps', { date: '2027-01-09' }],
])('%s denies %j', (collectionName, changes) => expectDenied(writeRecord(collectionName, changes)));

describe('the logged dates', () => {
  const getReference = (client) => client.firestore.doc(getLoggedDatesPath(owner.id));

  test('the owner can read them', () => expectAllowed(getReference(owner).get()));

  test('the owner cannot write them', () => expectDenied(getReference(owner).set({ ranges: [] })));

  test('another member cannot read them', async () =>
    expectDenied(getReference(await createClient()).get()));
});
