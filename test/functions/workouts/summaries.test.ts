import { storeImportedLogs } from '@fuelmark/backend/src/workouts/importLogs';
import { RANKING_LENGTH } from '@fuelmark/backend/src/workouts/rankings';
import { summarizeLogChange } from '@fuelmark/backend/src/workouts/summarizeLogChange';
import { sumBy } from '@fuelmark/domain/numbers';
import { listExerciseSessions, summarizeSessions } from '@fuelmark/domain/workoutProgress';
import fc from 'fast-check';
import { Transaction } from 'firebase-admin/firestore';
import { createUser, readCollection, readDocument, writeDocument } from '../../support/functions';
import { buildSquatLog, buildTestLog, buildTestSet, SQUAT } from '../../support/workouts';

let userId;
beforeEach(async () => {
  userId = (await createUser()).id;
});

afterEach(() => jest.restoreAllMocks());

const buildTombstone = (id) => ({ id, editedAt: 2, isDeleted: true });
const getSummaryPath = () => `users/${userId}/exerciseSummaries/${SQUAT.exerciseId}`;
const readSummary = () => readDocument(getSummaryPath());
const summarizeLogs = (logs) => summarizeSessions(listExerciseSessions(logs, SQUAT.exerciseId));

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

/** Stores the summary as version 1.0.0 did. */
async function removeRankings() {
  const { rankings, ...summary } = await readSummary();
  await writeDocument(getSummaryPath(), summary);
}

async function countReads(runOperation) {
  const getSpy = jest.spyOn(Transaction.prototype, 'get');
  await runOperation();
  const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
  return sumBy(snapshots, (snapshot) => snapshot.size ?? 1);
}

async function expectSummaryOf(logs) {
  const { rankings, editedAt, ...summary } = await readSummary();
  expect(summary).toEqual(summarizeLogs(logs));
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

test('deleting the log of a record does not read the history', async () => {
  const logs = await seedHistory([300, 290, 280, ...Array(50).fill(100)]);
  expect(await countReads(() => saveLog(buildTombstone(logs[0].id)))).toBeLessThan(10);
});

test('deleting every ranked log gives the summary of the remaining logs', async () => {
  const logs = await seedHistory([...Array(RANKING_LENGTH).fill(300), 250, 240, 100, 100]);
  for (const { id } of logs.slice(0, RANKING_LENGTH)) await saveLog(buildTombstone(id));
  await expectSummaryOf(logs.slice(RANKING_LENGTH));
});

test('without stored rankings, a corrected record falls back to the best of several pages', async () => {
  const logs = await seedHistory([290, 280, 270, ...Array(260).fill(100), 2250]);
  await removeRankings();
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
    rankings: {},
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

describe('after any writes, with events in any order', () => {
  const HISTORY_LENGTH = RANKING_LENGTH + 6;
  // Few distinct values, so that results tie. With 0 reps, a log has no result.
  const contentArbitrary = fc
    .record({ startedAt: fc.nat(12), loadStep: fc.nat(6), reps: fc.nat(4) })
    .map(({ startedAt, loadStep, reps }) => ({
      startedAt,
      exercises: [{ ...SQUAT, sets: [buildTestSet(100 + 10 * loadStep, reps)] }],
    }));
  const stepArbitrary = fc.record({
    target: fc.oneof(fc.constant('recordLog'), fc.nat(HISTORY_LENGTH + 3)),
    content: fc.oneof(fc.constant('deleted'), contentArbitrary),
    /** The number of later writes that precede this write's event. */
    eventDelay: fc.oneof(fc.constant(0), fc.nat(8)),
  });

  async function runSteps(logById, steps) {
    let pendingEvents = [];
    for (const [stepIndex, { target, content, eventDelay }] of steps.entries()) {
      const recordLogId = summarizeLogs([...logById.values()])?.records.load?.logId;
      const id = target === 'recordLog' && recordLogId ? recordLogId : `log-${target}`;
      if (content === 'deleted') logById.delete(id);
      else logById.set(id, buildTestLog({ id, ...content }));
      const event = await writeLog(logById.get(id) ?? buildTombstone(id));
      pendingEvents.push({ event, dueIndex: stepIndex + eventDelay });
      const dueEvents = pendingEvents.filter(({ dueIndex }) => dueIndex === stepIndex);
      pendingEvents = pendingEvents.filter(({ dueIndex }) => dueIndex > stepIndex);
      for (const due of dueEvents) await summarizeLogChange(due.event);
      if (pendingEvents.length === 0) await expectSummaryOf([...logById.values()]);
    }
    for (const { event } of pendingEvents) await summarizeLogChange(event);
  }

  test.each([
    ['with rankings', async () => {}],
    ['without rankings', removeRankings],
  ])(
    'a summary that was stored %s equals a full recomputation',
    async (_, prepareSummary) => {
      const property = fc.asyncProperty(
        fc.array(contentArbitrary, { minLength: HISTORY_LENGTH, maxLength: HISTORY_LENGTH }),
        fc.array(stepArbitrary, { minLength: 10, maxLength: HISTORY_LENGTH - 1 }),
        async (contents, steps) => {
          userId = (await createUser()).id;
          const logs = contents.map((content, index) =>
            buildTestLog({ id: `log-${index}`, ...content }),
          );
          await storeImportedLogs(userId, { logs, customExercises: [] });
          await prepareSummary();
          const logById = new Map(logs.map((log) => [log.id, log]));
          await runSteps(logById, steps);
          await expectSummaryOf([...logById.values()]);
        },
      );
      await fc.assert(property, { numRuns: 15, endOnFailure: true });
    },
    120_000,
  );
});
