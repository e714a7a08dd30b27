import { applyWebsiteEvent } from '@fuelmark/backend/src/market/applyWebsiteEvent';
import { recordClientSubscription } from '@fuelmark/backend/src/market/clientSubscriptions';
import { saveListing } from '@fuelmark/backend/src/market/listings';
import { getMediaDocumentPath } from '@fuelmark/domain/media';
import { deleteAccount } from '../../support/deleteAccount';
import {
  ADMIN,
  createUser,
  readCollection,
  readDocument,
  TRAINER,
  writeDocument,
} from '../../support/functions';
import { buildPayment, buildRefund, TEST_OFFER } from '../../support/market';
import { buildTestProduct } from '../../support/products';

describe("after a trainer's deletion", () => {
  let trainer;
  let payment;
  beforeEach(async () => {
    trainer = await createUser(TRAINER);
    payment = buildPayment(trainer);
    await applyWebsiteEvent(payment, Date.now());
    await deleteAccount(trainer);
  });

  test('the payout records stay without the trainer', async () => {
    expect(await readCollection('referrals')).toMatchObject([
      { share: 200, trainerId: null, trainerUsername: null },
    ]);
    expect(await readCollection('orders')).toMatchObject([{ trainerId: null }]);
  });

  test('a refund voids the share and recreates nothing of the account', async () => {
    await applyWebsiteEvent(buildRefund(payment), Date.now());
    expect(await readCollection('referrals')).toMatchObject([{ state: 'void' }]);
    expect(await readCollection(`users/${trainer.id}/earnings`)).toEqual([]);
  });
});

test.each(['trainerId', 'clientId'])(
  'a client subscription is deleted with its %s',
  async (party) => {
    const parties = {
      trainerId: (await createUser(TRAINER)).id,
      clientId: (await createUser()).id,
    };
    await recordClientSubscription({ ...parties, changedAt: 1, expiresAt: 2 });
    await deleteAccount({ id: parties[party] });
    expect(await readCollection('clientSubscriptions')).toEqual([]);
  },
);

test("a listing and its photo survive their admin's deletion", async () => {
  const [admin, product] = [await createUser(ADMIN), buildTestProduct()];
  const uploadKey = `${admin.id}/photo`;
  await writeDocument(`products/${product.id}`, product);
  await writeDocument(getMediaDocumentPath(uploadKey), {
    jpegBase64: btoa('jpeg'),
    audience: 'owner',
  });
  const input = { ...TEST_OFFER, productId: product.id, photoKey: uploadKey };
  await saveListing({ input, user: admin, now: Date.now() });
  await deleteAccount(admin);
  const { photoKey } = await readDocument(`listings/${product.id}`);
  expect(await readDocument(getMediaDocumentPath(photoKey))).toMatchObject({ audience: 'members' });
});
