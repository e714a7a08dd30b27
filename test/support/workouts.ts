import { MINUTE_MS, toLocalDate } from '@fuelmark/domain/dates';
import { EMPTY_SET } from '@fuelmark/domain/workoutDrafts';
import {
  buildLogExerciseFields,
  type LoggedSet,
  type Workout,
  type WorkoutBlock,
  type WorkoutLog,
} from '@fuelmark/domain/workouts';
import { randomUUID } from 'node:crypto';

export const SQUAT = {
  exerciseId: 'barbell-back-squat',
  name: 'Barbell back squat',
  tracking: 'loadAndReps',
} as const;
export const BENCH_PRESS = {
  exerciseId: 'barbell-bench-press',
  name: 'Barbell bench press',
  tracking: 'loadAndReps',
} as const;
export const PUSH_UP = { exerciseId: 'push-up', name: 'Push-up', tracking: 'reps' } as const;
export const PLANK = { exerciseId: 'plank', name: 'Plank', tracking: 'time' } as const;

export function buildTestSet(
  pounds: number,
  reps: number,
  overrides: Partial<LoggedSet> = {},
): LoggedSet {
  return { ...EMPTY_SET, load: { value: pounds, unit: 'lb' }, reps, ...overrides };
}

/** By default a duration-only log of 30 minutes that starts now. */
export function buildTestLog({
  startedAt = Date.now(),
  exercises = [],
  ...overrides
}: Partial<WorkoutLog> = {}): WorkoutLog {
  return {
    id: randomUUID(),
    editedAt: 1,
    title: 'Leg day',
    date: toLocalDate(startedAt),
    startedAt,
    endedAt: startedAt + 30 * MINUTE_MS,
    notes: '',
    workoutId: null,
    ...buildLogExerciseFields(exercises),
    ...overrides,
  };
}

/** A log with one set of 5 squats. */
export function buildSquatLog(id: string, startedAt: number, pounds: number): WorkoutLog {
  return buildTestLog({
    id,
    startedAt,
    exercises: [{ ...SQUAT, sets: [buildTestSet(pounds, 5)] }],
  });
}

export function buildTestBlock(overrides: Partial<WorkoutBlock> = {}): WorkoutBlock {
  return {
    ...SQUAT,
    section: 'main',
    sets: 3,
    warmUpSets: 0,
    reps: 5,
    seconds: null,
    isEachSide: false,
    load: null,
    restSeconds: 90,
    ...overrides,
  };
}

export function buildTestWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    id: randomUUID(),
    editedAt: 1,
    title: 'Full body',
    minutes: 20,
    blocks: [buildTestBlock()],
    origin: 'manual',
    inputs: null,
    createdAt: 1,
    ...overrides,
  };
}
