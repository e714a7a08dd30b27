import { buildTestLog, buildTestSet, SQUAT } from '../../../test/support/workouts';
import { getLogTotals, listWeeklyTotals } from './totals';

const SET = buildTestSet(0, 5, { load: { value: 100, unit: 'kg' } });

test('volume is load times reps, without warm-up sets', () => {
  const log = buildTestLog({
    exercises: [{ ...SQUAT, sets: [{ ...SET, type: 'warmUp' }, SET, SET] }],
  });
  expect(getLogTotals(log)).toEqual({ minutes: 30, setCount: 3, volumeKilograms: 1000 });
});

test('an assisted load adds no volume', () => {
  const log = buildTestLog({ exercises: [{ ...SQUAT, tracking: 'assistedReps', sets: [SET] }] });
  expect(getLogTotals(log).volumeKilograms).toBe(0);
});

test('weeks run from Monday to Sunday, by the date at logging', () => {
  const logs = ['2027-01-03', '2027-01-04', '2027-01-10'].map((date) => buildTestLog({ date }));
  expect(listWeeklyTotals(logs, '2027-01-10', 3)).toMatchObject([
    { weekStart: '2026-12-21', workoutCount: 0 },
    { weekStart: '2026-12-28', workoutCount: 1 },
    { weekStart: '2027-01-04', workoutCount: 2, minutes: 60 },
  ]);
});
