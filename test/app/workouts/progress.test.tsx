import { DAY_MS } from '@fuelmark/domain/dates';
import { listExerciseSessions, summarizeSessions } from '@fuelmark/domain/workoutProgress';
import { SyncEngine } from '@fuelmark/frontend/src/services/sync/SyncEngine';
import { HISTORY_PAGE_SIZE } from '@fuelmark/frontend/src/services/workouts/workoutQueries';
import { expectFieldValue, expectText, launchApp, pressControl } from '../../support/app';
import { buildSquatLog, SQUAT } from '../../support/workouts';
import { openTrain } from './workoutSupport';

/** One log a day, newest first, with the summary that an import writes for them. */
function buildHistory(loads) {
  const workoutLogs = loads.map((pounds, index) => ({
    ...buildSquatLog(`log-${index}`, Date.now() - index * DAY_MS, pounds),
    editedAt: 0,
  }));
  const summary = summarizeSessions(listExerciseSessions(workoutLogs, SQUAT.exerciseId));
  return { workoutLogs, exerciseSummaries: [{ ...summary, editedAt: Date.now() }] };
}

test('opening Train reads one page of a longer history', async () => {
  const refreshPage = jest.spyOn(SyncEngine.prototype, 'refreshPage');
  await openTrain(buildHistory(Array(HISTORY_PAGE_SIZE + 2).fill(135)));
  await expectText('Yesterday');
  await pressControl('Log workout');
  expect(refreshPage.mock.calls.filter(([, request]) => request.after)).toEqual([]);
  refreshPage.mockRestore();
});

test('after a cold start offline, a record from a log that is not on the device is shown', async () => {
  const { workoutLogs, exerciseSummaries } = buildHistory([...Array(1999).fill(135), 315]);
  const { device } = await openTrain({ workoutLogs: workoutLogs.slice(0, 2), exerciseSummaries });
  await pressControl('Progress');
  await expectText(/Best 315 lb × 5/);
  device.network.setOnline(false);
  await launchApp(device);
  await pressControl('Train', 'tab');
  await pressControl('Progress');
  await pressControl(SQUAT.name);
  await expectText('315 lb');
});

test('after the latest log is deleted offline, the one before it prefills', async () => {
  const { device } = await openTrain(buildHistory([225, 185]));
  await expectText('Yesterday');
  device.network.setOnline(false);
  await pressControl('Leg day, Today');
  await pressControl('Workout options');
  await pressControl('Delete workout');
  await pressControl('Start workout');
  await pressControl('Add exercises');
  await pressControl(SQUAT.name, 'checkbox');
  await pressControl('Add 1 exercise');
  await expectFieldValue('Barbell back squat set 1 weight', '185');
});

test('135 lb is shown as 135 lb after a switch to kg and back', async () => {
  await openTrain(buildHistory([135]));
  await pressControl('Progress');
  await pressControl('Units and tools');
  await pressControl('kg', 'radio');
  await pressControl('Dismiss');
  await expectText(/Best 61.2 kg × 5/);
  await pressControl('Units and tools');
  await pressControl('lb', 'radio');
  await pressControl('Dismiss');
  await expectText(/Best 135 lb × 5/);
});
