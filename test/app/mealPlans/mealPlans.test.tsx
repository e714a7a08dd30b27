import { toLocalDate } from '@fuelmark/domain/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  delayCallable,
  expectNoText,
  expectStored,
  expectText,
  fillField,
  findControl,
  launchApp,
  launchAsNewUser,
  pressControl,
} from '../../support/app';
import { buildTestMealPlan } from '../../support/buildTestMealPlan';
import { PRO, readCollection, writeDocument } from '../../support/server';

async function openStoredPlan(userOverrides = PRO) {
  const { user, device } = await launchAsNewUser(userOverrides);
  const plan = buildTestMealPlan(user, toLocalDate(Date.now()));
  await writeDocument(`users/${user.id}/mealPlans/${plan.id}`, plan);
  await pressControl('Meal plan');
  await expectText('Day total');
  return { user, device, dinner: plan.days[0].meals[2] };
}

async function photographPlate(userOverrides) {
  const app = await launchAsNewUser(userOverrides);
  await pressControl('Log meal');
  await pressControl('Log with a photo');
  await pressControl('Take a photo');
  return app;
}

test('Meal plan opens the upgrade sheet for a free member', async () => {
  await launchAsNewUser();
  await pressControl('Meal plan');
  await expectText('Fuelmark Pro');
});

test("a new plan starts from the profile's restrictions", async () => {
  const { user } = await launchAsNewUser({ ...PRO, restrictions: ['vegan'] });
  await pressControl('Meal plan');
  await pressControl('Plan my meals');
  await pressControl('2', 'radio');
  await pressControl('Create plan');
  await expectText('Day total');
  expect(await readCollection(`users/${user.id}/mealPlans`)).toMatchObject([
    { request: { dayCount: 2, restrictions: ['vegan'] } },
  ]);
});

test('the targets cannot be opened while a plan is being made from them', async () => {
  await launchAsNewUser(PRO);
  await pressControl('Meal plan');
  await pressControl('Plan my meals');
  delayCallable('generateMealPlan');
  await pressControl('Create plan');
  await waitFor(async () => expect(await findControl('Edit daily targets')).toBeDisabled());
});

test('a swapped meal leaves the day', async () => {
  const { dinner } = await openStoredPlan();
  await pressControl(`Swap ${dinner.name}`);
  await expectNoText(dinner.name);
});

test('a planned meal is logged with its macros', async () => {
  const { user, dinner } = await openStoredPlan();
  await pressControl(`Add ${dinner.name} to today’s log`);
  await expectStored(user, 'mealEntries', [
    { slot: 'dinner', source: 'plan', macros: dinner.macros },
  ]);
});

test('the last plan reopens offline after Pro has ended', async () => {
  const { device, dinner } = await openStoredPlan({});
  device.network.setOnline(false);
  await launchApp(device);
  await pressControl('Meal plan');
  await expectText(dinner.name);
});

test('the shopping list is shared as text', async () => {
  const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { dinner } = await openStoredPlan();
  await pressControl('Shopping list');
  await pressControl('Share list');
  expect(shareText).toHaveBeenCalledWith({
    message: expect.stringContaining(dinner.ingredients[0].name),
  });
});

test('a plate estimate is logged as edited', async () => {
  const { user } = await photographPlate({ ...PRO, hasAiConsent: true });
  await fillField('Weight of Sample: grilled chicken', '75');
  await pressControl('Remove Sample: white rice');
  await pressControl('Remove Sample: broccoli');
  await pressControl(/^Add to /);
  await expectStored(user, 'mealEntries', [
    { source: 'photo', grams: 75, servings: 0.5, photoKey: expect.any(String) },
  ]);
});

test('a plate photo without an estimate stays on a manual entry', async () => {
  await photographPlate(PRO);
  await pressControl('Not now');
  await expectText(/^Your photo stays attached/);
  await pressControl('Enter it myself');
  expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
});
