import { screen } from '@testing-library/react-native';
import { expectText, fillField, launchAsNewUser, pressControl } from '../../support/app';
import { getPastDate } from '../../support/getPastDate';
import { MINOR } from '../../support/server';
import { launchWithEntries, selectDay } from './mealSupport';

test('a changed target applies from today and leaves past days unchanged', async () => {
  await launchAsNewUser();
  await pressControl('Daily targets');
  await fillField('Calories', '2400');
  await pressControl('Save targets');
  await expectText('0 of 2,400 kcal');
  await selectDay(getPastDate(1));
  await expectText('0 of 2,000 kcal');
});

test('the calculator’s result becomes the targets', async () => {
  await launchAsNewUser();
  await pressControl('Daily targets');
  await pressControl('Calculate my targets');
  await pressControl('Kilograms and cm', 'radio');
  await fillField('Age', '30');
  await fillField('Weight', '80');
  await fillField('Height', '180');
  await pressControl('Male', 'radio');
  await pressControl('None', 'radio');
  await pressControl('Use these targets');
  expect(await screen.findByDisplayValue('2140')).toBeOnTheScreen();
});

test('a minor cannot type a deficit', async () => {
  await launchAsNewUser(MINOR);
  await pressControl('Daily targets');
  await fillField('Calories', '1400');
  await pressControl('Save targets');
  await expectText('Under 18, the target is 2,000 kcal or more.');
});

test('the calculator offers a minor no weight loss', async () => {
  await launchAsNewUser(MINOR);
  await pressControl('Daily targets');
  await pressControl('Calculate my targets');
  await expectText('Maintain');
  expect(screen.queryByText('Lose')).toBeNull();
});

test('Trends averages the last 7 or 30 days', async () => {
  await launchWithEntries([
    { date: getPastDate(2), servings: 6 },
    { date: getPastDate(20), servings: 4 },
  ]);
  await pressControl('Trends');
  await expectText('1,800 kcal');
  await pressControl('30 days', 'radio');
  await expectText('1,500 kcal');
});
