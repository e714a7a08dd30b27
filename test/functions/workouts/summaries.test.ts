import { storeImportedLogs } from '@fuelmark/backend/src/workouts/importLogs';
import { summarizeLogChange } from '@fuelmark/backend/src/workouts/summarizeLogChange';
import { listExerciseSessions, summarizeSessions } from '@fuelmark/domain/workoutProgress';
import { Transaction } from 'firebase-admin/firestore';
import { createUser, readCollection, readDocument, writeDocument } from '../../support/functions';
import { buildSquatLog, buildTestLog, SQUAT } from '../../support/workouts';

let userId;
beforeEach(async () => {
  userId = (await createUser()).id;
});

const buildTombstone = (id) => ({ id, editedAt: 2, isDeleted: true });
const readSummary = () => readDocument(`users/${userId}/exerciseSummaries/${SQUAT.exerciseId}`);

/** Returns the event that the write would trigger. */
async function writeLog(after) {
  const path = `users/${userId}/workoutLogs/${after.id}`;
  const before = await readDocument(path);
  await writeDocument(path, after);
  return { userId, logId: after.id, before, after };
}

const saveLog = async (log) => summarizeLogChange(await writeLog(log));

async function seedHistory(loads) {
  const logs = loads.map((pounds, index) => buildSquatLog(`log-${index}`, index + 1, pounds));
  await storeImportedLogs(userId, { logs, customExercises: [] });
  return logs;
}

async function expectSummaryOf(logs) {
  expect(await readSummary()).toEqual({
    ...summarizeSessions(listExerciseSessions(logs, SQUAT.exerciseId)),
    editedAt: expect.any(Number),
  });
}

test('a new log updates the last sets and the records', async () => {
  await seedHistory([185]);
  await saveLog(buildSquatLog('new', 10, 225));
  expect(await readSummary()).toMatchObject({
    lastLogId: 'new',
    records: { load: { logId: 'new' } },
  });
});

test.each([
  ['the latest log', 5],
  ['the record’s log', 0],
  ['any other log', 3],
])('deleting %s gives the summary of the remaining logs', async (_, index) => {
  const logs = await seedHistory([300, 290, 280, 100, 110, 120]);
  await saveLog(buildTombstone(logs[index].id));
  await expectSummaryOf(logs.toSpliced(index, 1));
});

test('a corrected record falls back to the best of a history longer than one page', async () => {
  const logs = await seedHistory([290, 280, ...Array(260).fill(100), 2250]);
  const corrected = buildSquatLog(logs.at(-1).id, logs.at(-1).startedAt, 225);
  await saveLog(corrected);
  await expectSummaryOf(logs.with(-1, corrected));
});

test('removing an exercise from its only log empties its summary', async () => {
  await seedHistory([185]);
  await saveLog(buildTestLog({ id: 'log-0' }));
  expect(await readSummary()).toEqual({
    id: SQUAT.exerciseId,
    keySessions: [],
    editedAt: expect.any(Number),
  });
});

test('an event that is delivered twice changes nothing', async () => {
  const event = await writeLog(buildSquatLog('new', 10, 225));
  await summarizeLogChange(event);
  await summarizeLogChange(event);
  await expectSummaryOf([event.after]);
});

test('an event that a restart interrupts during a flush is applied by its retry', async () => {
  const logs = [buildSquatLog('first', 1, 225), buildSquatLog('second', 2, 185)];
  const [interruptedEvent, laterEvent] = [await writeLog(logs[0]), await writeLog(logs[1])];
  jest.spyOn(Transaction.prototype, 'getAll').mockRejectedValueOnce(new Error('crash'));
  await expect(summarizeLogChange(interruptedEvent)).rejects.toThrow('crash');
  await summarizeLogChange(laterEvent);
  await summarizeLogChange(interruptedEvent);
  await expectSummaryOf(logs);
});

test('a creation event that arrives after the deletion does not restore the log', async () => {
  const logs = await seedHistory([185]);
  const creation = await writeLog(buildSquatLog('new', 10, 225));
  await saveLog(buildTombstone('new'));
  await summarizeLogChange(creation);
  await expectSummaryOf(logs);
});

test('a log with malformed sets is skipped instead of retried', async () => {
  await saveLog({ ...buildSquatLog('new', 1, 225), exercises: [{ sets: 'none' }] });
  expect(await readSummary()).toBeUndefined();
});

test('nothing is written for an account that is being deleted', async () => {
  userId = (await createUser({ isActive: false })).id;
  await saveLog(buildSquatLog('new', 1, 225));
  expect(await readCollection(`users/${userId}/exerciseSummaries`)).toEqual([]);
});
