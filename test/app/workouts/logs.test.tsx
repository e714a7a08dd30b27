import {
  expectFieldValue,
  expectLabel,
  expectNoText,
  expectStored,
  expectText,
  fillField,
  findControl,
  launchApp,
  pressControl,
} from '../../support/app';
import { buildSquatLog, buildTestWorkout, SQUAT } from '../../support/workouts';
import { openTrain } from './workoutSupport';

async function logDuration(title, minutes) {
  await pressControl('Log workout');
  await fillField('Workout name', title);
  await fillField('Duration', minutes);
  await pressControl('Save workout');
}

async function openLog() {
  const context = await openTrain({ workoutLogs: [buildSquatLog('log', Date.now(), 135)] });
  await pressControl('Leg day, Today');
  return context;
}

test('two identical walks without sets are two logs', async () => {
  const { user } = await openTrain();
  await logDuration('Walk', '30');
  await logDuration('Walk', '30');
  await expectStored(user, 'workoutLogs', Array(2).fill({ title: 'Walk', completedSets: 0 }));
});

test('a log without a duration is refused at the field', async () => {
  await openTrain();
  await logDuration('Walk', '');
  await expectText('Enter 1 to 1,440 minutes.');
});

test('a log saved offline survives a restart and syncs on reconnect', async () => {
  const { user, device } = await openTrain();
  device.network.setOnline(false);
  await logDuration('Football practice', '90');
  await expectText('Workout saved');
  await launchApp(device);
  await pressControl('Train', 'tab');
  await expectText('Football practice');
  device.network.setOnline(true);
  await expectStored(user, 'workoutLogs', [{ title: 'Football practice' }]);
});

test('a logged custom exercise gets its summary from the trigger', async () => {
  const { user } = await openTrain();
  await pressControl('Log workout');
  await fillField('Duration', '20');
  await pressControl('Add exercises');
  await fillField('Search exercises', 'Yoke walk');
  await pressControl('New exercise');
  await pressControl('Save exercise');
  await pressControl('Add 1 exercise');
  await fillField('Yoke walk set 1 weight', '62,5');
  await fillField('Yoke walk set 1 reps', '8');
  await pressControl('Save workout');
  await expectStored(user, 'exerciseSummaries', [
    { name: 'Yoke walk', lastSets: Array(3).fill({ reps: 8, load: { value: 62.5, unit: 'lb' } }) },
  ]);
});

describe('a selected custom exercise', () => {
  beforeEach(async () => {
    await openTrain();
    await pressControl('Log workout');
    await pressControl('Add exercises');
    await fillField('Search exercises', 'Yoke wlak');
    await pressControl('New exercise');
    await pressControl('Save exercise');
    await findControl('Add 1 exercise');
    await pressControl('Edit Yoke wlak');
  });

  test('is added as it was last edited', async () => {
    await fillField('Exercise name', 'Yoke walk');
    await pressControl('Save exercise');
    await expectNoText('Save exercise');
    await pressControl('Add 1 exercise');
    await expectLabel('Yoke walk set 1 reps');
  });

  test('leaves the selection when it is deleted', async () => {
    await pressControl('Delete exercise');
    await expectNoText('Add 1 exercise');
  });
});

test('an edit shows on the log at once', async () => {
  await openLog();
  await pressControl('Workout options');
  await pressControl('Edit workout');
  await fillField('Barbell back squat set 1 reps', '8');
  await pressControl('Save workout');
  await expectText('135 lb × 8');
});

test('an imported log without a duration can be edited without entering one', async () => {
  const startedAt = Date.now();
  const { user } = await openTrain({
    workoutLogs: [{ ...buildSquatLog('log', startedAt, 135), endedAt: startedAt }],
  });
  await pressControl('Leg day, Today');
  await pressControl('Workout options');
  await pressControl('Edit workout');
  await fillField('Workout name', 'Squats');
  await pressControl('Save workout');
  await expectText('Workout saved');
  await expectStored(user, 'workoutLogs', [{ title: 'Squats', startedAt, endedAt: startedAt }]);
});

test('a deleted log comes back with Undo', async () => {
  await openLog();
  await pressControl('Workout options');
  await pressControl('Delete workout');
  await expectText('No workouts yet');
  await pressControl('Undo');
  await expectText('Leg day');
});

test('repeating a log starts a workout with its sets', async () => {
  await openLog();
  await pressControl('Repeat workout');
  await expectFieldValue('Barbell back squat set 1 weight', '135');
});

test('a log can be saved as a workout', async () => {
  const { user } = await openLog();
  await pressControl('Workout options');
  await pressControl('Add to saved workouts');
  await expectStored(user, 'workouts', [
    { origin: 'manual', blocks: [{ ...SQUAT, sets: 1, reps: 5 }] },
  ]);
});

test('the calendar lists the logs of the selected day', async () => {
  await openTrain({ workoutLogs: [buildSquatLog('log', Date.now(), 135)] });
  await pressControl('Calendar');
  await expectText('Leg day');
  await pressControl('Previous month');
  await expectText('No workout on this day');
});

test('editing a generated workout saves a manual copy', async () => {
  const { user } = await openTrain({
    workouts: [buildTestWorkout({ id: 'zz-generated', origin: 'ai' })],
  });
  await pressControl('Saved workouts');
  await pressControl('Full body');
  await pressControl('Workout options');
  await pressControl('Edit a copy');
  await pressControl(SQUAT.name);
  await fillField('Sets', '5');
  await pressControl('Done');
  await expectText(/^5 × 5/);
  await pressControl('Save workout');
  await expectStored(user, 'workouts', [
    { origin: 'manual', blocks: [{ sets: 5 }] },
    { origin: 'ai', blocks: [{ sets: 3 }] },
  ]);
});
