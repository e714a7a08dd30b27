import { writeEntitlement } from '@fuelmark/backend/src/platform/entitlements';
import { refusingPurchaseVerifier } from '@fuelmark/backend/src/pro/purchaseVerifier';
import { DAY_MS } from '@fuelmark/domain/dates';
import { verifyPurchaseContract } from '@fuelmark/domain/pro';
import { getFirestore } from 'firebase-admin/firestore';
import { buildFakeReceipt } from '../../../dev/fakes/fakeReceipts';
import { createUser, expectRefusal, readDocument, TRAINER } from '../../support/functions';
import { createProInvoker, invokeCallable } from './proSupport';

const EXPIRES_AT = Date.now() + 30 * DAY_MS;
const RENEWED_EXPIRES_AT = EXPIRES_AT + 30 * DAY_MS;

function buildInput(expiresAt = EXPIRES_AT) {
  return { receipt: buildFakeReceipt({ subscriptionId: 'subscription-1', expiresAt }) };
}

function verifyPurchase(user, expiresAt = EXPIRES_AT) {
  return invokeCallable(verifyPurchaseContract, user, buildInput(expiresAt));
}

const readUser = ({ id }) => readDocument(`users/${id}`);

test('grants Pro until the receipt expires', async () => {
  const user = await createUser();
  await verifyPurchase(user);
  expect(await readUser(user)).toMatchObject({
    plan: 'pro',
    entitlements: { pro: { expiresAt: EXPIRES_AT }, trainer: null },
  });
});

test('accepts the same receipt again from its account', async () => {
  const user = await createUser();
  await verifyPurchase(user);
  await expect(verifyPurchase(user)).resolves.toEqual({});
});

test('extends the plan with the receipt of a renewal', async () => {
  const user = await createUser();
  await verifyPurchase(user);
  await verifyPurchase(user, RENEWED_EXPIRES_AT);
  expect((await readUser(user)).entitlements.pro.expiresAt).toBe(RENEWED_EXPIRES_AT);
});

test('does not shorten the plan with an older receipt', async () => {
  const user = await createUser();
  await verifyPurchase(user, RENEWED_EXPIRES_AT);
  await verifyPurchase(user);
  expect((await readUser(user)).entitlements.pro.expiresAt).toBe(RENEWED_EXPIRES_AT);
});

test('refuses a subscription that another account has claimed, also after a renewal', async () => {
  await verifyPurchase(await createUser());
  await expectRefusal(verifyPurchase(await createUser(), RENEWED_EXPIRES_AT), 'receiptInUse');
});

test('serves one of two accounts that send a receipt at once', async () => {
  const users = [await createUser(), await createUser()];
  await Promise.allSettled(users.map((user) => verifyPurchase(user)));
  const storedUsers = await Promise.all(users.map(readUser));
  expect(storedUsers.map(({ plan }) => plan).sort()).toEqual(['free', 'pro']);
});

test('refuses an expired receipt', async () => {
  await expectRefusal(verifyPurchase(await createUser(), Date.now() - 1), 'receiptExpired');
});

test('refuses the receipts of the dev fake with the production verifier', async () => {
  const invokeProduction = createProInvoker({ purchaseVerifier: refusingPurchaseVerifier });
  const user = await createUser();
  await expectRefusal(
    invokeProduction(verifyPurchaseContract, user, buildInput()),
    'receiptInvalid',
  );
  expect((await readUser(user)).plan).toBe('free');
});

test('keeps the Trainer plan of a user who also buys Pro', async () => {
  const trainer = await createUser(TRAINER);
  await verifyPurchase(trainer);
  expect((await readUser(trainer)).plan).toBe('trainer');
});

test('leaves Pro when the Trainer entitlement is revoked', async () => {
  const entitlement = { expiresAt: EXPIRES_AT };
  const user = await createUser({
    plan: 'trainer',
    entitlements: { pro: entitlement, trainer: entitlement },
  });
  await getFirestore().runTransaction(async (transaction) =>
    writeEntitlement(transaction, user, { plan: 'trainer', entitlement: null, now: Date.now() }),
  );
  expect(await readUser(user)).toMatchObject({
    plan: 'pro',
    entitlements: { pro: entitlement, trainer: null },
  });
});
