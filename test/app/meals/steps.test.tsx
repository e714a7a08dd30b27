import { useToastStore } from '@fuelmark/frontend/src/store/toast';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeHealthStore } from '../../../dev/fakes/healthStore';
import {
  expectLabel,
  expectStored,
  expectText,
  launchAsNewUser,
  pressControl,
} from '../../support/app';
import { getPastDate } from '../../support/getPastDate';
import { writeDocument } from '../../support/server';
import { resumeApp } from './mealSupport';

/** Has `stepCount` steps today and none before. */
function createHealthStore(stepCount) {
  return {
    ...createFakeHealthStore(),
    stepCount,
    openSettings: jest.fn(),
    async readStepCounts(periods) {
      return periods.map(({ end }) => (end > Date.now() ? this.stepCount : 0));
    },
  };
}

async function connectHealth(health) {
  const { user } = await launchAsNewUser({}, { health });
  await pressControl('Connect health');
  return user;
}

test.each([
  ['denied', 'Share steps in your health settings'],
  ['unavailable', 'Needs Health Connect or Apple Health'],
])(
  'acceptance check 12: with health access %s the card shows "Connect health" and no error',
  async (outcome, hint) => {
    await connectHealth(createFakeHealthStore(outcome));
    await expectText(hint);
    await expectText('Connect health');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(useToastStore.getState().toast).toBeNull();
  },
);

test('seven days without samples store no zero', async () => {
  const user = await connectHealth(createHealthStore(0));
  await expectText('Share steps in your health settings');
  await expectStored(user, 'dailySteps', []);
});

test('after a denial, Connect health opens the health settings', async () => {
  const health = createHealthStore(0);
  await connectHealth(health);
  await expectText('Share steps in your health settings');
  await pressControl('Connect health');
  await waitFor(() => expect(health.openSettings).toHaveBeenCalled());
});

test('granted steps are shown and stored', async () => {
  const user = await connectHealth(createHealthStore(4300));
  await expectLabel('4,300 Steps');
  await expectStored(user, 'dailySteps', [{ date: getPastDate(0), steps: 4300 }]);
});

test('access granted in the health settings takes effect on return to the app', async () => {
  const health = createHealthStore(0);
  await connectHealth(health);
  await expectText('Share steps in your health settings');
  health.stepCount = 5100;
  resumeApp();
  await expectLabel('5,100 Steps');
});

test('another device’s higher count stands', async () => {
  const { user } = await launchAsNewUser({}, { health: createHealthStore(4000) });
  await expectText('Nothing logged yet');
  const date = getPastDate(0);
  await writeDocument(`users/${user.id}/dailySteps/${date}`, {
    id: date,
    editedAt: 1,
    userId: user.id,
    date,
    steps: 9000,
  });
  await pressControl('Connect health');
  await expectLabel('9,000 Steps');
});

test('nothing is read before the account connects', async () => {
  const health = { ...createFakeHealthStore(), readStepCounts: jest.fn() };
  await launchAsNewUser({}, { health });
  await expectText('Nothing logged yet');
  expect(health.readStepCounts).not.toHaveBeenCalled();
});
