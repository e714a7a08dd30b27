import {
  buildGenerationInput,
  buildSummary,
  getBlockExercise,
  NOW,
  type InputOverrides,
} from '../../../test/support/workoutGeneration';
import { DAY_MS } from '../dates';
import type { Load, WorkoutBlock } from '../workouts';
import { createContext } from './context';
import { prescribeBlock } from './prescribeBlock';

const SQUAT_ID = 'barbell-back-squat';
const SQUAT_SUMMARY = buildSummary(SQUAT_ID, 10, { value: 100, unit: 'kg' });

function prescribePrimaryLift(exerciseId: string, overrides: InputOverrides): WorkoutBlock {
  const context = createContext(buildGenerationInput(overrides));
  return prescribeBlock(
    getBlockExercise({ exerciseId }),
    { section: 'main', role: 'primary' },
    context,
  );
}

test.each<[InputOverrides, number, number, number]>([
  [{ goals: ['strength'] }, 4, 5, 150],
  [{ goals: ['strength'], intensity: 'hard' }, 5, 5, 150],
  [{ goals: ['strength'], intensity: 'gentle' }, 2, 8, 90],
  [{ goals: ['strength'], age: 15 }, 3, 8, 90],
  [{ goals: ['strength'], age: 70 }, 3, 8, 90],
  [{ goals: ['strength'], minutes: 20 }, 3, 10, 75],
  [{ goals: ['strength'], minutes: 30 }, 4, 5, 120],
  [{ goals: ['muscle'], minutes: 30 }, 4, 8, 75],
  [{ goals: ['strength', 'recovery'] }, 2, 10, 75],
  [{ goals: ['muscle'] }, 4, 8, 120],
  [{ goals: ['fatLoss'] }, 3, 12, 75],
])(
  'a barbell squat for %j is %d sets of %d with %d s of rest',
  (overrides, sets, reps, restSeconds) => {
    expect(prescribePrimaryLift(SQUAT_ID, overrides)).toMatchObject({ sets, reps, restSeconds });
  },
);

test.each<[string, InputOverrides, number]>([
  ['goblet-squat', { goals: ['fatLoss'] }, 60],
  ['goblet-squat', { minutes: 20 }, 30],
  ['barbell-bent-over-row', { goals: ['strength'] }, 120],
])('%s for %j rests %d s', (exerciseId, overrides, expected) => {
  expect(prescribePrimaryLift(exerciseId, overrides).restSeconds).toBe(expected);
});

test.each([
  [SQUAT_ID, 2],
  ['dumbbell-bench-press', 1],
])('a heavy %s has %d warm-up sets', (exerciseId, expected) => {
  expect(prescribePrimaryLift(exerciseId, { goals: ['strength'] }).warmUpSets).toBe(expected);
});

test('an exercise that was never logged has no load', () => {
  expect(prescribePrimaryLift(SQUAT_ID, {}).load).toBeNull();
});

test.each<[string, number, Load, number]>([
  [SQUAT_ID, 10, { value: 135, unit: 'lb' }, 135],
  [SQUAT_ID, 5, { value: 100, unit: 'kg' }, 87.5],
  [SQUAT_ID, 30, { value: 50, unit: 'kg' }, 55],
  [SQUAT_ID, 5, { value: 20, unit: 'kg' }, 20],
  ['goblet-squat', 10, { value: 24, unit: 'kg' }, 24],
  ['kettlebell-goblet-squat', 6, { value: 24, unit: 'kg' }, 20],
])('%s after %d reps at %j is 10 reps at %d', (exerciseId, lastReps, lastLoad, value) => {
  const summaries = [buildSummary(exerciseId, lastReps, lastLoad)];
  expect(prescribePrimaryLift(exerciseId, { summaries })).toMatchObject({
    reps: 10,
    load: { value, unit: lastLoad.unit },
  });
});

test.each<[string, InputOverrides, number]>([
  ['a gentle workout', { intensity: 'gentle' }, 80],
  ['a break of two months', { now: NOW + 60 * DAY_MS }, 85],
  ['the short rests of a short workout', { minutes: 20 }, 90],
])('the load is reduced for %s', (_description, overrides, expected) => {
  const { load } = prescribePrimaryLift(SQUAT_ID, { ...overrides, summaries: [SQUAT_SUMMARY] });
  expect(load?.value).toBe(expected);
});

test('warm-up sets do not determine the load', () => {
  const lastSets = SQUAT_SUMMARY.lastSets.map((set) => ({ ...set, type: 'warmUp' as const }));
  expect(
    prescribePrimaryLift(SQUAT_ID, { summaries: [{ ...SQUAT_SUMMARY, lastSets }] }).load,
  ).toBeNull();
});

test('a bodyweight exercise repeats the reps of its last performance', () => {
  const summaries = [buildSummary('pull-up', 11, null)];
  expect(prescribePrimaryLift('pull-up', { summaries }).reps).toBe(11);
});
