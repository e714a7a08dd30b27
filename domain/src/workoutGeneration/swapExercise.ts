import { AppError } from '../errors';
import { findExerciseById, isCompound, isResistanceExercise, type Exercise } from '../exercises';
import { sortBy } from '../numbers';
import { estimateWorkoutSeconds, type GeneratedWorkout, type WorkoutBlock } from '../workouts';
import { isMainCandidate, listCandidates } from './candidates';
import { createContext, type GenerationContext } from './context';
import { describeWorkout } from './describeWorkout';
import { fitBlocks } from './fitBlocks';
import { prescribeBlock } from './prescribeBlock';
import { isTooEasy, rankExercises } from './rankExercises';
import { getLiftRole } from './setSchemes';
import type { GenerationInput, GenerationResult } from './types';
import { isValidWorkout } from './validateBlocks';

function getSimilarity(exercise: Exercise, original: Exercise): number {
  const sharesMuscle = exercise.primaryMuscles.some((muscle) =>
    original.primaryMuscles.includes(muscle),
  );
  return (
    4 * Number(exercise.pattern === original.pattern) +
    2 * Number(sharesMuscle) +
    Number(isCompound(exercise) === isCompound(original))
  );
}

/**
 * Returns the candidates of the same category as `original`, most similar first.
 * `previousExerciseIds` come last, so that repeated swaps do not alternate between two exercises.
 */
function listAlternatives(
  original: Exercise,
  { section }: WorkoutBlock,
  context: GenerationContext,
): Exercise[] {
  const sparesMuscles = section === 'main' && isResistanceExercise(original);
  const candidates = listCandidates(context).filter(
    (exercise) =>
      exercise.category === original.category &&
      (!sparesMuscles || isMainCandidate(exercise, context)),
  );
  const getScore = (exercise: Exercise): number => {
    if (context.previousExerciseIds.includes(exercise.id)) return -1;
    return getSimilarity(exercise, original) / (isTooEasy(exercise, context) ? 4 : 1);
  };
  return sortBy(rankExercises(candidates, context), (exercise) => -getScore(exercise));
}

/** Replaces the block at `blockIndex` and leaves the others unchanged. */
export function swapExercise(
  input: Omit<GenerationInput, 'request'>,
  { blocks, inputs }: GeneratedWorkout,
  blockIndex: number,
): GenerationResult {
  const block = blocks[blockIndex];
  const original = block && findExerciseById(block.exerciseId);
  if (!block || !original) {
    throw new AppError('invalidInput', `blockIndex ${blockIndex} refers to no catalog exercise`);
  }

  const context = createContext({ ...input, request: inputs });
  const { section } = block;
  const sectionIndex = blockIndex - blocks.findIndex((other) => other.section === section);
  const blocksBefore = blocks.slice(0, blockIndex);
  const blocksAfter = blocks.slice(blockIndex + 1);
  const maxSeconds =
    inputs.minutes * 60 - estimateWorkoutSeconds([...blocksBefore, ...blocksAfter]);

  for (const exercise of listAlternatives(original, block, context)) {
    if (blocks.some(({ exerciseId }) => exerciseId === exercise.id)) continue;
    const role = getLiftRole(exercise, sectionIndex);
    const target = prescribeBlock(exercise, { section, role }, context);
    const [replacement] = fitBlocks([target], maxSeconds, 1);
    if (!replacement) continue;
    const swappedBlocks = [...blocksBefore, replacement, ...blocksAfter];
    if (isValidWorkout(swappedBlocks, inputs)) {
      return { workout: describeWorkout(swappedBlocks, inputs), failure: null };
    }
  }
  return { workout: null, failure: { cause: 'noAlternative' } };
}
