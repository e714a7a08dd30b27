import { isCompound, isFloorExercise, type Exercise } from '../exercises';
import { sortBy, sumBy } from '../numbers';
import type { GenerationContext } from './context';

const RANDOM_SCORE_RANGE = 2;

interface Preference {
  score: number;
  isMatch: (exercise: Exercise, context: GenerationContext) => boolean;
}

export function isTooEasy(exercise: Exercise, context: GenerationContext): boolean {
  if (exercise.difficulty !== 'gentle' || context.intensity === 'gentle') return false;
  if (!context.needsLowStrain) return true;
  return context.request.soreAreas.length === 0 && exercise.pattern !== 'balance';
}

const PREFERENCES: Record<string, Preference> = {
  usesEquipment: { score: 2, isMatch: ({ equipment }) => equipment.length > 0 },
  hasAdjustableLoad: {
    score: 1.5,
    isMatch: ({ category, tracking }, { goals }) =>
      category === 'strength' && tracking === 'loadAndReps' && !goals.includes('recovery'),
  },
  hasHistory: { score: 1.5, isMatch: ({ id }, { historyById }) => historyById.has(id) },
  isBarbellLiftForStrength: {
    score: 1.5,
    isMatch: (exercise, { goals }) =>
      goals.includes('strength') && isCompound(exercise) && exercise.equipment.includes('barbell'),
  },
  allowsHeavyLegLoad: {
    score: 1.5,
    // With a dumbbell or a kettlebell, the arms limit the load before the legs do.
    isMatch: ({ pattern, equipment }, { goals }) =>
      (goals.includes('strength') || goals.includes('muscle')) &&
      pattern === 'squat' &&
      (equipment.includes('barbell') || equipment.includes('machines')),
  },
  trainsHamstrings: { score: 1, isMatch: ({ pattern }) => pattern === 'hinge' },
  suitsHardIntensity: {
    score: 1,
    isMatch: ({ difficulty }, { intensity }) =>
      intensity === 'hard' && (difficulty === 'intermediate' || difficulty === 'advanced'),
  },
  suitsLowStrain: {
    score: 1,
    isMatch: ({ difficulty }, { needsLowStrain }) => needsLowStrain && difficulty === 'gentle',
  },
  keepsSpineNeutral: { score: 1.5, isMatch: ({ pattern }) => pattern === 'trunkStability' },
  unloadsSoreLegs: {
    score: 1.5,
    isMatch: ({ position }, { hasSoreLegs }) => hasSoreLegs && position !== 'standing',
  },
  needsFloorTransfer: {
    score: -2,
    isMatch: (exercise, { needsLowStrain }) => needsLowStrain && isFloorExercise(exercise),
  },
  ignoresAvailableBench: {
    score: -1.5,
    isMatch: ({ pattern, position, tracking }, { request }) =>
      pattern === 'horizontalPush' &&
      position === 'floor' &&
      tracking === 'loadAndReps' &&
      request.equipment.includes('bench'),
  },
  isStaticStrengthHold: {
    score: -2.5,
    isMatch: ({ category, tracking }) => category === 'strength' && tracking === 'time',
  },
  isTooSlowForShortWorkout: {
    score: -3,
    isMatch: ({ isEachSide, equipment, category }, { isShortWorkout }) =>
      isShortWorkout && category !== 'stretch' && (isEachSide || equipment.includes('barbell')),
  },
  isInPreviousWorkout: {
    score: -3.5,
    isMatch: ({ id }, { previousExerciseIds }) => previousExerciseIds.includes(id),
  },
  isTooEasy: { score: -6, isMatch: isTooEasy },
};

/** Sorts `exercises` best first. A random term varies the order of similar exercises by seed. */
export function rankExercises(
  exercises: readonly Exercise[],
  context: GenerationContext,
): Exercise[] {
  const preferences = Object.values(PREFERENCES);
  const getScore = (exercise: Exercise): number =>
    context.getRandom() * RANDOM_SCORE_RANGE +
    sumBy(preferences, ({ score, isMatch }) => (isMatch(exercise, context) ? score : 0));
  return sortBy(exercises, (exercise) => -getScore(exercise));
}
