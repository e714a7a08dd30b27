import {
  findExerciseById,
  isCompound,
  isFloorExercise,
  type Exercise,
  type ExerciseCategory,
} from '../exercises';
import { sortBy } from '../numbers';
import type { WorkoutBlock } from '../workouts';
import { isHeavySet } from './setSchemes';

const CATEGORY_ORDER: readonly ExerciseCategory[] = [
  'strength',
  'core',
  'cardio',
  'warmUp',
  'stretch',
];

function sortBlocks(
  blocks: readonly WorkoutBlock[],
  getKey: (exercise: Exercise, block: WorkoutBlock) => number,
): WorkoutBlock[] {
  return sortBy(blocks, (block) => {
    const exercise = findExerciseById(block.exerciseId);
    return exercise ? getKey(exercise, block) : 0;
  });
}

/** Puts heavy lifts first, then the other compound lifts. Core work follows all lifts. */
export function sortMainBlocks(blocks: readonly WorkoutBlock[]): WorkoutBlock[] {
  return sortBlocks(blocks, (exercise, { reps }) => {
    if (!isCompound(exercise)) return CATEGORY_ORDER.indexOf(exercise.category);
    return isHeavySet(exercise, reps) ? -2 : -1;
  });
}

/** With this order, the user gets down to the floor once in the section. */
export function sortFloorBlocksLast(blocks: readonly WorkoutBlock[]): WorkoutBlock[] {
  return sortBlocks(blocks, (exercise) => Number(isFloorExercise(exercise)));
}
