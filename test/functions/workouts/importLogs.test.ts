import { createWorkoutFunctions } from '@fuelmark/backend/src/workouts';
import { importWorkoutLogsContract, parseWorkoutHistory } from '@fuelmark/domain/workoutImport';
import {
  createInvoker,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
  writeDocument,
} from '../../support/functions';
import { buildStrongExport } from '../../support/workoutExports';

const invokeCallable = createInvoker(createWorkoutFunctions());
const HISTORY = parseWorkoutHistory(buildStrongExport(3));
const importHistory = (user, history = HISTORY) =>
  invokeCallable(importWorkoutLogsContract, user, history);

test('an import stores its logs, custom exercises and summaries', async () => {
  const user = await createUser();
  await importHistory(user);
  expect(await readCollection(`users/${user.id}/workoutLogs`)).toHaveLength(3);
  expect(await readCollection(`users/${user.id}/customExercises`)).toMatchObject([
    { name: 'Sandbag Shouldering' },
  ]);
  expect(await readCollection(`users/${user.id}/exerciseSummaries`)).toHaveLength(5);
});

test('a second import adds only the workouts that are new', async () => {
  const user = await createUser();
  await importHistory(user);
  expect(await importHistory(user)).toEqual({ addedCount: 0 });
  expect(await importHistory(user, parseWorkoutHistory(buildStrongExport(4)))).toEqual({
    addedCount: 1,
  });
});

test('a second import does not restore a deleted log', async () => {
  const user = await createUser();
  const tombstone = { id: HISTORY.logs[0].id, editedAt: 1, isDeleted: true };
  const path = `users/${user.id}/workoutLogs/${tombstone.id}`;
  await writeDocument(path, tombstone);
  await importHistory(user);
  expect(await readDocument(path)).toEqual(tombstone);
});

test('a log that ends before it starts is refused', async () => {
  const history = { ...HISTORY, logs: [{ ...HISTORY.logs[0], endedAt: 0 }] };
  await expectRefusal(importHistory(await createUser(), history), 'invalidInput');
});
