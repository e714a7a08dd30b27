import { unavailableBilling } from '@fuelmark/frontend/src/services/billing/billing';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../../dev/fakes/fakeBilling';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import {
  expectDocument,
  expectNoText,
  expectText,
  findControl,
  launchApp,
  launchAsNewUser,
  pressControl,
} from '../../support/app';
import { createDevice } from '../../support/device';
import { createUser, writeDocument } from '../../support/server';
import { pressGenerateCard } from './proSupport';

const PURCHASE_LABEL = 'Upgrade for $7.99 a month';

const expectPlan = ({ id }, plan) => expectDocument(`users/${id}`, { plan });

function createBilling(outcome = 'success') {
  const billing = createFakeBilling(createMemoryStorage(), async () => outcome);
  jest.spyOn(billing, 'purchasePlan');
  return billing;
}

async function openUpgradeSheet(billing = createBilling(), userOverrides = {}) {
  const app = await launchAsNewUser(userOverrides, { billing });
  await pressGenerateCard();
  return app;
}

test('acceptance check 4: a free user who taps Generate sees the upgrade sheet', async () => {
  await openUpgradeSheet();
  await expectText('Fuelmark Pro');
  await expectText(PURCHASE_LABEL);
  await expectNoText('Generate workout');
});

test('a user whose plan has expired sees the upgrade sheet', async () => {
  const entitlements = { pro: { expiresAt: Date.now() - 1 }, trainer: null };
  await openUpgradeSheet(createBilling(), { plan: 'pro', entitlements });
  await expectText(PURCHASE_LABEL);
});

test('a purchase grants Pro and continues to Generate', async () => {
  const { user } = await openUpgradeSheet();
  await pressControl(PURCHASE_LABEL);
  await expectText('Generate workout');
  await expectPlan(user, 'pro');
});

test('a cancelled purchase leaves the sheet open without an error', async () => {
  await openUpgradeSheet(createBilling('cancel'));
  await pressControl(PURCHASE_LABEL);
  await waitFor(async () => expect(await findControl(PURCHASE_LABEL)).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed purchase says so and grants nothing', async () => {
  const { user } = await openUpgradeSheet(createBilling('failure'));
  await pressControl(PURCHASE_LABEL);
  await expectText(/The store couldn’t complete the purchase/);
  await expectPlan(user, 'free');
});

test('a build without store billing says that the store is unavailable', async () => {
  await openUpgradeSheet(unavailableBilling);
  await expectText(/The store isn’t available/);
  expect(await findControl('Upgrade')).toBeDisabled();
});

test('a purchase cannot start offline', async () => {
  const { device } = await openUpgradeSheet();
  await expectText(PURCHASE_LABEL);
  device.network.setOnline(false);
  await expectText('Needs connection');
  expect(await findControl(PURCHASE_LABEL)).toBeDisabled();
});

test('a purchase that was interrupted before its verification completes at the next start', async () => {
  const user = await createUser();
  const device = createDevice();
  await device.billing.purchasePlan('pro', user.id);
  await launchApp(device, user);
  await expectPlan(user, 'pro');
});

test('a purchase whose verification fails is not reported as a failed purchase', async () => {
  const { user } = await openUpgradeSheet();
  const requests = Array(30).fill({ id: 'usage', kind: 'verifyPurchase', at: Date.now() });
  await writeDocument(`users/${user.id}/rateLimits/verifyPurchase`, { requests });
  await pressControl(PURCHASE_LABEL);
  await expectText(/Your purchase went through/);
});

test('a retry after an unverified purchase does not charge again', async () => {
  const { user, device } = await openUpgradeSheet();
  await device.billing.purchasePlan('pro', user.id);
  await pressControl(PURCHASE_LABEL);
  await expectText('Generate workout');
  expect(device.billing.purchasePlan).toHaveBeenCalledTimes(1);
});

test('the subscription of a deleted account is granted by Restore purchases, not unasked', async () => {
  const billing = createBilling();
  await billing.purchasePlan('pro', randomUUID());
  const { user } = await openUpgradeSheet(billing);
  await expectPlan(user, 'free');
  await pressControl('Restore purchases');
  await expectPlan(user, 'pro');
});

test('Restore purchases says when the store has no subscription', async () => {
  await openUpgradeSheet();
  await pressControl('Restore purchases');
  await expectText(/no Pro subscription to restore/);
});

test('the sheet is hidden while the terms are open, and returns afterwards', async () => {
  await openUpgradeSheet();
  await pressControl('Terms');
  await expectNoText(PURCHASE_LABEL);
  await pressControl('Back');
  await expectText(PURCHASE_LABEL);
});
