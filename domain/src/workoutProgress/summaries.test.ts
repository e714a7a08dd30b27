import fc from 'fast-check';
import { buildSquatLog, buildTestLog, buildTestSet, SQUAT } from '../../../test/support/workouts';
import {
  listExerciseSessions,
  listHeldRecords,
  listProgressPoints,
  overlaySummaries,
  overlaySummary,
  summarizeSessions,
} from '.';

const ID = SQUAT.exerciseId;
const summarizeLogs = (logs) => summarizeSessions(listExerciseSessions(logs, ID));
const storeSummary = (logs, editedAt = 100) => ({ ...summarizeLogs(logs), editedAt });
const buildTombstone = (id) => ({ id, editedAt: 200, isDeleted: true });
const buildLogWithSets = (...sets) => buildTestLog({ exercises: [{ ...SQUAT, sets }] });

const historyArbitrary = fc
  .array(fc.tuple(fc.nat(20), fc.nat(5), fc.nat(5)), { minLength: 2, maxLength: 15 })
  .map((entries) =>
    entries.map(([startedAt, loadStep, reps], index) =>
      buildTestLog({
        id: `log-${index}`,
        startedAt,
        exercises: [{ ...SQUAT, sets: [buildTestSet(100 + 10 * loadStep, reps)] }],
      }),
    ),
  );

test('the last sets come from the latest log, and a record from the best', () => {
  const summary = summarizeLogs([buildSquatLog('best', 1, 225), buildSquatLog('latest', 2, 185)]);
  expect(summary).toMatchObject({ lastLogId: 'latest', records: { load: { logId: 'best' } } });
});

test('records compare loads across units', () => {
  const kilogramSet = buildTestSet(0, 5, { load: { value: 100, unit: 'kg' } });
  const summary = summarizeLogs([buildLogWithSets(buildTestSet(200, 5), kilogramSet)]);
  expect(summary.records.load.set).toEqual(kilogramSet);
});

test.each([
  ['a warm-up set', buildTestSet(300, 5, { type: 'warmUp' })],
  ['a failed attempt', buildTestSet(300, 0)],
])('%s is no record', (_, set) => {
  expect(summarizeLogs([buildLogWithSets(set)]).records.load).toBeNull();
});

test('a stored summary with a queued log equals the summary of the whole history', () => {
  fc.assert(
    fc.property(historyArbitrary, ([added, ...others]) => {
      const summary = overlaySummary(ID, storeSummary(others), { sent: [], queued: [added] });
      expect(summary).toEqual(summarizeLogs([added, ...others]));
    }),
  );
});

test('after a queued deletion, last sets and records are right without any other log', () => {
  fc.assert(
    fc.property(historyArbitrary, ([deleted, ...others]) => {
      const { lastSets, records } = summarizeLogs(others);
      const localLogs = { sent: [], queued: [buildTombstone(deleted.id)] };
      expect(overlaySummary(ID, storeSummary([deleted, ...others]), localLogs)).toMatchObject({
        lastSets,
        records,
      });
    }),
  );
});

test('a log of another exercise does not recompute the summary', () => {
  const stored = storeSummary([buildSquatLog('squat', 1, 185)]);
  const otherLog = buildTestLog({ exercises: [{ ...SQUAT, exerciseId: 'other' }] });
  const summary = overlaySummary(ID, stored, { sent: [], queued: [] });
  expect(overlaySummary(ID, stored, { sent: [], queued: [otherLog] })).toBe(summary);
});

test('a cached log that another device deleted does not override the newer summary', () => {
  const localLogs = { sent: [buildSquatLog('deleted', 2, 500)], queued: [] };
  const stored = storeSummary([buildSquatLog('kept', 1, 185)]);
  expect(overlaySummary(ID, stored, localLogs).records.load.logId).toBe('kept');
});

describe('held records', () => {
  const listRecords = (log, ...others) =>
    listHeldRecords(log, overlaySummaries(new Map(), { sent: others, queued: [log] }));

  test('a heavier load is one record', () => {
    expect(listRecords(buildSquatLog('new', 2, 225), buildSquatLog('old', 1, 185))).toMatchObject([
      { exerciseId: ID, type: 'load' },
    ]);
  });

  test('an equal result is none', () => {
    expect(listRecords(buildSquatLog('new', 2, 185), buildSquatLog('old', 1, 185))).toEqual([]);
  });

  test('a first try is none', () => {
    expect(listRecords(buildSquatLog('first', 1, 185))).toEqual([]);
  });
});

test('the volume chart sums the sets of each workout', () => {
  const set = buildTestSet(0, 5, { load: { value: 100, unit: 'kg' } });
  const sessions = listExerciseSessions([buildLogWithSets(set, set)], ID);
  expect(listProgressPoints(sessions, 'setVolume')).toMatchObject([{ value: 1000 }]);
});
