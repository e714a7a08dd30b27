import { SECOND_MS } from '@fuelmark/domain/dates';
import { screen, waitFor } from '@testing-library/react-native';
import {
  expectFieldValue,
  expectNoText,
  expectStored,
  expectText,
  fillField,
  findControl,
  launchApp,
  pressControl,
} from '../../support/app';
import { readCollection } from '../../support/server';
import {
  BENCH_PRESS,
  buildSquatLog,
  buildTestBlock,
  buildTestWorkout,
  PLANK,
  PUSH_UP,
} from '../../support/workouts';
import { openTrain } from './workoutSupport';

const WORKOUT = buildTestWorkout({
  blocks: [{}, BENCH_PRESS, PUSH_UP].map((block) => buildTestBlock(block)),
});
const FIRST_SET = 'Barbell back squat set 1';

let clock;
afterEach(() => clock?.mockRestore());

function freezeClock(time) {
  clock = jest.spyOn(Date, 'now').mockReturnValue(time);
}

async function startWorkout(records = {}) {
  const context = await openTrain({ workouts: [WORKOUT], ...records });
  await expectText(records.workoutLogs ? 'History' : 'No workouts yet');
  await pressControl('Saved workouts');
  await pressControl('Start Full body');
  return context;
}

async function startRest() {
  const { device } = await startWorkout();
  await pressControl(FIRST_SET, 'checkbox');
  await waitFor(() => expect(device.notifications.listNotifications()).toHaveLength(1));
  const [{ deliverAt }] = device.notifications.listNotifications();
  return { device, restStartedAt: deliverAt - 90 * SECOND_MS };
}

test('finishing logs the checked sets and shows the record', async () => {
  const { user } = await startWorkout({ workoutLogs: [buildSquatLog('zz-earlier', 1, 185)] });
  await fillField(`${FIRST_SET} weight`, '190');
  await pressControl(FIRST_SET, 'checkbox');
  await pressControl('Finish');
  await pressControl('Finish workout');
  await expectText('+5 lb');
  await expectStored(user, 'workoutLogs', [
    { workoutId: WORKOUT.id, completedSets: 1 },
    { id: 'zz-earlier' },
  ]);
});

test('sets are prefilled with last time’s load', async () => {
  await startWorkout({ workoutLogs: [buildSquatLog('earlier', 1, 185)] });
  await expectFieldValue('Barbell back squat set 3 weight', '185');
});

test('after a kill at 3 of 9 sets, it resumes with 3 sets and the original start time', async () => {
  const { user, device } = await startWorkout();
  const checkedAt = Date.now();
  for (const number of [1, 2, 3])
    await pressControl(`Barbell back squat set ${number}`, 'checkbox');
  await launchApp(device);
  await pressControl('Resume Full body');
  await expectText('3 / 9');
  await pressControl('Finish');
  await pressControl('Finish workout');
  await expectStored(user, 'workoutLogs', [{ completedSets: 3 }]);
  const [log] = await readCollection(`users/${user.id}/workoutLogs`);
  expect(log.startedAt).toBeLessThanOrEqual(checkedAt);
});

test('checking a set re-renders only that row and the next', async () => {
  await startWorkout();
  await pressControl(BENCH_PRESS.name);
  await findControl('Barbell bench press set 1', 'checkbox');
  // A row creates its input's handler on each render.
  const listHandlers = () =>
    screen.getAllByLabelText(/ weight$/).map(({ props }) => props.onChangeText);
  const handlersBefore = listHandlers();
  await pressControl(FIRST_SET, 'checkbox');
  await expectText('1 / 9');
  expect(listHandlers().map((handler, index) => handler !== handlersBefore[index])).toEqual([
    true,
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('a rest of 90 s shows 30 s after the phone was locked for 60 s', async () => {
  const { restStartedAt } = await startRest();
  freezeClock(restStartedAt + 60 * SECOND_MS);
  await expectText('0:30');
});

test('a rest that ends while the phone is locked gives one notification', async () => {
  const { device, restStartedAt } = await startRest();
  freezeClock(restStartedAt + 120 * SECOND_MS);
  await expectNoText('Skip');
  expect(device.notifications.listNotifications()).toMatchObject([
    { title: 'Rest is over', body: 'Next: Barbell back squat' },
  ]);
});

test('extending the rest moves its notification', async () => {
  const { device, restStartedAt } = await startRest();
  await pressControl('Rest 15 seconds more');
  await waitFor(() =>
    expect(device.notifications.listNotifications()).toMatchObject([
      { deliverAt: restStartedAt + 105 * SECOND_MS },
    ]),
  );
});

test('skipping the rest cancels its notification', async () => {
  const { device } = await startRest();
  await pressControl('Skip');
  await waitFor(() => expect(device.notifications.listNotifications()).toEqual([]));
});

test('a denied notification permission is explained, and the rest still runs', async () => {
  const { device } = await startWorkout();
  jest.spyOn(device.notifications, 'scheduleNotification').mockResolvedValue(false);
  await pressControl(FIRST_SET, 'checkbox');
  await expectText(/Notifications are off/);
  await expectText('Skip');
});

test('a countdown checks its set when it ends', async () => {
  await startWorkout({
    workouts: [
      buildTestWorkout({ blocks: [buildTestBlock({ ...PLANK, reps: null, seconds: 1 })] }),
    ],
  });
  await pressControl('Start Plank set 1');
  await expectText('1 / 3');
});

test('a set with an invalid load cannot be checked', async () => {
  await startWorkout();
  await fillField(`${FIRST_SET} weight`, '6.2.5');
  await expectText('Enter a number, like 2 or 1.5.');
  expect(await findControl(FIRST_SET, 'checkbox')).toBeDisabled();
});

test('an exercise can be swapped', async () => {
  await startWorkout();
  await pressControl('Options for Barbell back squat');
  await pressControl('Swap exercise');
  await fillField('Search exercises', 'goblet');
  await pressControl('Goblet squat', 'checkbox');
  await findControl('Goblet squat set 1', 'checkbox');
  await expectNoText('Barbell back squat');
});

test('an exercise can be moved', async () => {
  await startWorkout();
  await pressControl('Options for Barbell back squat');
  await pressControl('Move down');
  await waitFor(() =>
    expect(screen.getAllByText(/^Barbell/)[0]).toHaveTextContent(BENCH_PRESS.name),
  );
});

test('a removed exercise comes back with Undo', async () => {
  await startWorkout();
  await pressControl('Options for Barbell back squat');
  await pressControl('Remove exercise');
  await expectText('0 / 6');
  await pressControl('Undo');
  await expectText('0 / 9');
});

test('discarding asks first', async () => {
  await startWorkout();
  await pressControl('Discard workout');
  await expectText('Discard this workout?');
  await pressControl('Discard workout');
  await pressControl('Back');
  await expectText('No workouts yet');
  await expectNoText('Resume');
});

test('starting another workout offers to log the running one', async () => {
  const { user } = await startWorkout();
  await pressControl(FIRST_SET, 'checkbox');
  await pressControl('Minimize');
  await pressControl('Start Full body');
  await pressControl('Log it and start the new one');
  await expectText('0 / 9');
  await expectStored(user, 'workoutLogs', [{ completedSets: 1 }]);
});
