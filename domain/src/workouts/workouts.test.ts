import { estimateBlockSeconds, estimateWorkoutMinutes } from './duration';
import { estimateLoadForReps, estimateOneRepMax } from './oneRepMax';
import { convertLoad, toMeters } from './units';
import { listWarmUpSets } from './warmUpSets';
import type { WorkoutBlock } from './workout';
import { buildLogExerciseFields, workoutLogSchema, type LoggedExercise } from './workoutLog';

const SQUAT = { exerciseId: 'squat', name: 'Squat', tracking: 'loadAndReps' } as const;

describe('duration estimate', () => {
  const block: WorkoutBlock = {
    ...SQUAT,
    section: 'main',
    sets: 3,
    warmUpSets: 0,
    reps: 10,
    seconds: null,
    isEachSide: false,
    load: null,
    restSeconds: 60,
  };

  test('counts the work and the rest after every set', () => {
    expect(estimateBlockSeconds(block)).toBe(3 * (40 + 60));
  });

  test('counts both sides and the switch between them', () => {
    expect(estimateBlockSeconds({ ...block, isEachSide: true })).toBe(3 * (40 + 5 + 40 + 60));
  });

  test('counts a transition after a block without rest', () => {
    const timedBlock = { ...block, sets: 1, reps: null, seconds: 30, restSeconds: 0 };
    expect(estimateBlockSeconds(timedBlock)).toBe(30 + 15);
  });

  test('counts a minute for each warm-up set', () => {
    expect(estimateBlockSeconds({ ...block, warmUpSets: 2 })).toBe(2 * 60 + 3 * (40 + 60));
  });

  test('rounds minutes up', () => {
    expect(estimateWorkoutMinutes([{ ...block, reps: 11 }])).toBe(6);
  });
});

test('warm-up sets rise toward the working load as their reps fall', () => {
  expect(listWarmUpSets({ warmUpSets: 2, load: { value: 102.5, unit: 'kg' } })).toMatchObject([
    { type: 'warmUp', reps: 6, load: { value: 50, unit: 'kg' } },
    { type: 'warmUp', reps: 4, load: { value: 75, unit: 'kg' } },
  ]);
});

describe('units', () => {
  test.each([
    [135, 'lb', 'kg', 61.2],
    [100, 'kg', 'lb', 220.5],
    [61.25, 'kg', 'kg', 61.25],
  ] as const)('%d %s in %s is %d', (value, unit, targetUnit, expected) => {
    expect(convertLoad({ value, unit }, targetUnit)).toEqual({ value: expected, unit: targetUnit });
  });

  test('a mile is 1,609.344 meters', () => {
    expect(toMeters({ value: 1, unit: 'mi' })).toBe(1609.344);
  });
});

describe('one-rep maximum', () => {
  test.each([
    [0, 0],
    [1, 90],
    [10, 120],
  ])('%d reps at 90 give %d', (reps, expected) => {
    expect(estimateOneRepMax(90, reps)).toBeCloseTo(expected);
  });

  test('estimateLoadForReps inverts the estimate', () => {
    expect(estimateLoadForReps(estimateOneRepMax(80, 6), 6)).toBeCloseTo(80);
  });
});

describe('workout log', () => {
  test('a duration-only log is valid', () => {
    const log = {
      id: 'log',
      editedAt: 1,
      title: 'Football practice',
      date: '2026-03-02',
      startedAt: 0,
      endedAt: 3_600_000,
      notes: '',
      workoutId: null,
      ...buildLogExerciseFields([]),
    };
    expect(workoutLogSchema.parse(log)).toEqual(log);
  });

  test('an exercise performed twice counts every set and is indexed once', () => {
    const set = { type: 'normal', reps: 5, seconds: null, distance: null, load: null } as const;
    const exercise: LoggedExercise = { ...SQUAT, sets: [set, set] };
    expect(buildLogExerciseFields([exercise, exercise])).toMatchObject({
      completedSets: 4,
      exerciseIds: ['squat'],
    });
  });
});
