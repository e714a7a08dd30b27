import { findExerciseById, isCompound, type Exercise, type ExerciseCategory } from '../exercises';
import type { WorkoutBlock } from '../workouts';

/** Returns the catalog exercise of each block, and omits blocks that have none. */
export function listBlockExercises(blocks: readonly WorkoutBlock[]): Exercise[] {
  return blocks.flatMap(({ exerciseId }) => findExerciseById(exerciseId) ?? []);
}

const CATEGORY_ORDER: readonly ExerciseCategory[] = [
  'strength',
  'core',
  'cardio',
  'warmUp',
  'stretch',
];

function getSortKey({ exerciseId }: WorkoutBlock): number {
  const exercise = findExerciseById(exerciseId);
  return !exercise || isCompound(exercise) ? -1 : CATEGORY_ORDER.indexOf(exercise.category);
}

/** Puts compound lifts first and core work after all lifts, which need an unfatigued trunk. */
export function sortMainBlocks(blocks: readonly WorkoutBlock[]): WorkoutBlock[] {
  return [...blocks].sort((first, second) => getSortKey(first) - getSortKey(second));
}
