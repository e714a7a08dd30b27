import { BODY_AREAS, EQUIPMENT, GOALS } from '@fuelmark/domain/accounts';
import { DAY_MS } from '@fuelmark/domain/dates';
import { EXERCISES, findExerciseById, type Exercise } from '@fuelmark/domain/exercises';
import { generateWorkout, type GenerationInput } from '@fuelmark/domain/workoutGeneration';
import {
  estimateWorkoutSeconds,
  FINISHES,
  generatedWorkoutSchema,
  INTENSITIES,
  LOAD_UNITS,
  MAX_WORKOUT_MINUTES,
  MIN_WORKOUT_MINUTES,
  type GeneratedWorkout,
  type Load,
  type WorkoutBlock,
  type WorkoutRequest,
} from '@fuelmark/domain/workouts';
import fc from 'fast-check';

export const NOW = Date.UTC(2026, 2, 2, 18);

export type InputOverrides = Partial<WorkoutRequest & Omit<GenerationInput, 'request'>>;

export function buildGenerationInput({
  minutes = 45,
  equipment = [],
  soreAreas = [],
  finish = 'none',
  intensity = 'regular',
  ...overrides
}: InputOverrides = {}): GenerationInput {
  return {
    request: { minutes, equipment, soreAreas, finish, intensity },
    goals: [],
    age: 30,
    recentLogs: [],
    customExercises: [],
    summaries: [],
    previousExerciseIds: [],
    seed: 1,
    now: NOW,
    ...overrides,
  };
}

export function buildSummary(
  id: string,
  reps: number,
  load: Load | null,
): GenerationInput['summaries'][number] {
  return {
    id,
    lastPerformedAt: NOW - 4 * DAY_MS,
    lastSets: [{ type: 'normal', reps, load, seconds: null, distance: null }],
  };
}

/** Generates a workout for a request that must be feasible. */
export function requireWorkout(
  overrides: InputOverrides,
  modelExerciseIds?: string[],
): GeneratedWorkout {
  const { workout, failure } = generateWorkout(buildGenerationInput(overrides), modelExerciseIds);
  if (!workout) throw new Error(`Generation failed with ${failure.cause}`);
  return workout;
}

export function getBlockExercise({ exerciseId }: Pick<WorkoutBlock, 'exerciseId'>): Exercise {
  const exercise = findExerciseById(exerciseId);
  if (!exercise) throw new Error(`exerciseId ${exerciseId} is not in the catalog`);
  return exercise;
}

export function listExerciseIds({ blocks }: GeneratedWorkout): string[] {
  return blocks.map(({ exerciseId }) => exerciseId);
}

const exerciseIdArbitrary = fc.constantFrom(...EXERCISES.map(({ id }) => id));

/** The reply of a model that ignores the candidates: any catalog ids, and invented ones. */
export const modelExerciseIdsArbitrary = fc.array(fc.oneof(exerciseIdArbitrary, fc.string()), {
  maxLength: 40,
  size: 'max',
});

const summaryArbitrary = fc
  .tuple(
    exerciseIdArbitrary,
    fc.nat(50),
    fc.record({ value: fc.nat(300), unit: fc.constantFrom(...LOAD_UNITS) }),
  )
  .map((values) => buildSummary(...values));

export const generationInputArbitrary: fc.Arbitrary<GenerationInput> = fc
  .record({
    minutes: fc.integer({ min: MIN_WORKOUT_MINUTES, max: MAX_WORKOUT_MINUTES }),
    equipment: fc.subarray([...EQUIPMENT]),
    soreAreas: fc.oneof(
      { arbitrary: fc.subarray([...BODY_AREAS], { maxLength: 3 }), weight: 4 },
      { arbitrary: fc.subarray([...BODY_AREAS]), weight: 1 },
    ),
    finish: fc.constantFrom(...FINISHES),
    intensity: fc.constantFrom(...INTENSITIES),
    goals: fc.subarray([...GOALS], { maxLength: 3 }),
    age: fc.option(fc.integer({ min: 13, max: 95 })),
    recentLogs: fc.array(
      fc.record({
        startedAt: fc.integer({ min: NOW - 4 * DAY_MS, max: NOW }),
        exerciseIds: fc.array(exerciseIdArbitrary),
      }),
      { maxLength: 2 },
    ),
    summaries: fc.array(summaryArbitrary, { maxLength: 40, size: 'max' }),
    seed: fc.integer(),
  })
  .map(buildGenerationInput);

/** Names the guarantees that `workout` breaks. Independent of isValidWorkout. */
export function listViolations(workout: GeneratedWorkout, request: WorkoutRequest): string[] {
  const exercises = workout.blocks.map(getBlockExercise);
  const minutes = estimateWorkoutSeconds(workout.blocks) / 60;
  const hasFinish = workout.blocks.at(-1)?.section === 'finish';
  const checks = {
    invalidSchema: !generatedWorkoutSchema.safeParse(workout).success,
    exceedsMinutes: minutes > request.minutes || workout.minutes > request.minutes,
    fillsUnder85Percent: minutes / request.minutes < 0.85,
    loadsSoreArea: exercises
      .flatMap(({ loadedAreas }) => loadedAreas)
      .some((area) => request.soreAreas.includes(area)),
    needsMissingEquipment: exercises
      .flatMap(({ equipment }) => equipment)
      .some((item) => !request.equipment.includes(item)),
    lacksWarmUp: workout.blocks[0]?.section !== 'warmUp',
    hasWrongFinish: (hasFinish ? exercises.at(-1)?.category : 'none') !== request.finish,
    repeatsExercise: new Set(exercises).size < exercises.length,
  };
  return Object.entries(checks).flatMap(([name, isViolated]) => (isViolated ? [name] : []));
}
