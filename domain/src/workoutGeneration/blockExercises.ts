import { findExerciseById, type Exercise } from '../exercises';
import type { WorkoutBlock } from '../workouts';

/** Returns the catalog exercise of each block, and omits blocks that have none. */
export function listBlockExercises(blocks: readonly WorkoutBlock[]): Exercise[] {
  return blocks.flatMap(({ exerciseId }) => findExerciseById(exerciseId) ?? []);
}
