import { isResistanceExercise, type Exercise } from '../exercises';
import { estimateWorkoutSeconds, type WorkoutBlock, type WorkoutRequest } from '../workouts';
import { listBlockExercises } from './blockExercises';
import { meetsHardConstraints } from './candidates';

const MIN_FILL_RATIO = 0.85;
const MIN_RESISTANCE_EXERCISES = 2;

export function getFillRatio(blocks: readonly WorkoutBlock[], request: WorkoutRequest): number {
  return estimateWorkoutSeconds(blocks) / (request.minutes * 60);
}

export function hasRequiredExercises(exercises: readonly Exercise[]): boolean {
  return (
    exercises.some(({ category }) => category === 'warmUp') &&
    exercises.filter(isResistanceExercise).length >= MIN_RESISTANCE_EXERCISES
  );
}

/** The last step of every path, whichever selector chose the exercises. */
export function isValidWorkout(blocks: readonly WorkoutBlock[], request: WorkoutRequest): boolean {
  const exercises = listBlockExercises(blocks);
  const fillRatio = getFillRatio(blocks, request);
  return (
    new Set(exercises).size === blocks.length &&
    exercises.every((exercise) => meetsHardConstraints(exercise, request)) &&
    fillRatio >= MIN_FILL_RATIO &&
    fillRatio <= 1 &&
    hasRequiredExercises(exercises) &&
    (request.finish === 'none' ||
      (blocks.at(-1)?.section === 'finish' && exercises.at(-1)?.category === request.finish))
  );
}
