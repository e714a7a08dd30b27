import { ADULT_AGE } from '../accounts';
import { DAY_MS } from '../dates';
import { findExerciseById, isResistanceExercise } from '../exercises';
import { createRandomSource, type RandomSource } from '../numbers';
import type { Intensity, Muscle } from '../workouts';
import type { ExerciseHistory, GenerationInput } from './types';

export const RECOVERY_PERIOD_MS = 2 * DAY_MS;

const OLDER_ADULT_AGE = 65;
const MAX_SHORT_WORKOUT_MINUTES = 25;
const LOWER_INTENSITY: Record<Intensity, Intensity> = {
  gentle: 'gentle',
  regular: 'gentle',
  hard: 'regular',
};

/** A GenerationInput with the values that several steps derive from it. */
export interface GenerationContext extends GenerationInput {
  /** The requested intensity, or one level lower when the goals include recovery. */
  intensity: Intensity;
  isTeen: boolean;
  /** True for an older adult, and for anyone whose goals include recovery. */
  needsLowStrain: boolean;
  hasSoreLegs: boolean;
  isShortWorkout: boolean;
  fatiguedMuscles: ReadonlySet<Muscle>;
  historyById: ReadonlyMap<string, ExerciseHistory>;
  getRandom: RandomSource;
}

function listTrainedMuscles(exerciseId: string, input: GenerationInput): readonly Muscle[] {
  const exercise = findExerciseById(exerciseId);
  if (!exercise) {
    return input.customExercises.find(({ id }) => id === exerciseId)?.primaryMuscles ?? [];
  }
  return isResistanceExercise(exercise) ? exercise.primaryMuscles : [];
}

export function createContext(input: GenerationInput): GenerationContext {
  const { age, goals, request } = input;
  const fatiguedMuscles = input.recentLogs
    .filter(({ startedAt }) => startedAt >= input.now - RECOVERY_PERIOD_MS)
    .flatMap(({ exerciseIds }) => exerciseIds)
    .flatMap((exerciseId) => listTrainedMuscles(exerciseId, input));
  return {
    ...input,
    intensity: goals.includes('recovery') ? LOWER_INTENSITY[request.intensity] : request.intensity,
    isTeen: age !== null && age < ADULT_AGE,
    needsLowStrain: goals.includes('recovery') || (age !== null && age >= OLDER_ADULT_AGE),
    hasSoreLegs: request.soreAreas.some((area) => ['hips', 'knees', 'ankles'].includes(area)),
    isShortWorkout: request.minutes <= MAX_SHORT_WORKOUT_MINUTES,
    fatiguedMuscles: new Set(fatiguedMuscles),
    historyById: new Map(input.summaries.map((summary) => [summary.id, summary])),
    getRandom: createRandomSource(input.seed),
  };
}
