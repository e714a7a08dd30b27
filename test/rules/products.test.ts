import { buildScanEvent, FLAGGED_LIST_PATH, PRODUCT_SEARCH_LIMIT } from '@fuelmark/domain/products';
import { buildTestProduct } from '../support/products';
import {
  ADMIN,
  createClient,
  expectAllowed,
  expectDenied,
  getSignedOutFirestore,
  seedDocument,
} from '../support/rules';

const MEMBER_PATHS = ['products/1', FLAGGED_LIST_PATH];
const ADMIN_PATHS = ['productCorrections/1', 'rescoringJobs/1', 'auditLog/1'];
const SERVER_PATHS = ['productCreators/1', 'removedProducts/1'];

test.each(MEMBER_PATHS)('only an active member reads %s', async (path) => {
  const [member, inactive] = [await createClient(), await createClient({ isActive: false })];
  await expectAllowed(member.firestore.doc(path).get());
  await expectDenied(inactive.firestore.doc(path).get());
  await expectDenied(getSignedOutFirestore().doc(path).get());
});

test.each(ADMIN_PATHS)('only an admin reads %s', async (path) => {
  const [admin, member] = [await createClient(ADMIN), await createClient()];
  await expectAllowed(admin.firestore.doc(path).get());
  await expectDenied(member.firestore.doc(path).get());
});

test.each(SERVER_PATHS)('no client reads %s', async (path) => {
  await expectDenied((await createClient(ADMIN)).firestore.doc(path).get());
});

test.each([...MEMBER_PATHS, ...ADMIN_PATHS, ...SERVER_PATHS])(
  'no client writes %s',
  async (path) => {
    await expectDenied((await createClient(ADMIN)).firestore.doc(path).set({ tier: 'gold' }));
  },
);

test('a product query needs a limit', async () => {
  const query = (await createClient()).firestore
    .collection('products')
    .where('namePrefixes', 'array-contains', 'oat');
  await expectAllowed(query.limit(PRODUCT_SEARCH_LIMIT).get());
  await expectDenied(query.get());
});

describe('scan events', () => {
  const scanEvent = buildScanEvent(buildTestProduct(), {
    id: 'scan',
    at: 1000,
    createdProduct: false,
  });
  let owner;
  let path;

  beforeEach(async () => {
    owner = await createClient();
    path = `users/${owner.id}/scanEvents/scan`;
  });

  test('only the owner writes one', async () => {
    await expectDenied((await createClient(ADMIN)).firestore.doc(path).set(scanEvent));
    await expectAllowed(owner.firestore.doc(path).set(scanEvent));
  });

  test('only the owner reads one', async () => {
    await expectAllowed(owner.firestore.doc(path).get());
    await expectDenied((await createClient(ADMIN)).firestore.doc(path).get());
  });

  test('a deletion must be a newer tombstone', async () => {
    await seedDocument(path, scanEvent);
    const reference = owner.firestore.doc(path);
    await expectDenied(reference.delete());
    await expectDenied(reference.set({ id: 'scan', editedAt: 999, isDeleted: true }));
    await expectAllowed(reference.set({ id: 'scan', editedAt: 1001, isDeleted: true }));
  });

  test.each([{ tier: 'platinum' }, { name: 'a'.repeat(121) }, { at: 'today' }, { extra: 1 }])(
    'invalid event %# is denied',
    async (fields) => {
      await expectDenied(owner.firestore.doc(path).set({ ...scanEvent, ...fields }));
    },
  );
});
