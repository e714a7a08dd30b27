import type { Exercise } from '../exercises';
import { shuffleItems } from '../numbers';
import type { WorkoutBlock } from '../workouts';
import { buildBlocks } from './buildBlocks';
import { listCandidates, listMainCandidates } from './candidates';
import { createContext } from './context';
import { describeWorkout } from './describeWorkout';
import { diagnoseFailure } from './diagnoseFailure';
import type { GenerationInput, GenerationResult } from './types';
import { isValidWorkout } from './validateBlocks';

const MAX_ATTEMPTS = 4;

function resolveModelChoices(input: GenerationInput, exerciseIds: readonly string[]): Exercise[] {
  const candidates = listMainCandidates(input);
  const choices = [...new Set(exerciseIds)].flatMap(
    (exerciseId) => candidates.find(({ id }) => id === exerciseId) ?? [],
  );
  const repeatsPreviousWorkout = choices.every(({ id }) => input.previousExerciseIds.includes(id));
  return repeatsPreviousWorkout ? [] : choices;
}

function findValidBlocks(
  input: GenerationInput,
  modelChoices: readonly Exercise[],
): WorkoutBlock[] | null {
  // The attempts differ because they draw from the context's one random source.
  const context = createContext(input);
  const candidates = listCandidates(context);
  let excludedId: string | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const blocks = buildBlocks(
      candidates.filter(({ id }) => id !== excludedId),
      modelChoices,
      context,
    );
    const exerciseIds = blocks.map(({ exerciseId }) => exerciseId);
    const isRepeat = exerciseIds.join() === input.previousExerciseIds.join();
    if (!isRepeat && isValidWorkout(blocks, input.request)) return blocks;
    // With few candidates, ranking alone reproduces the previous workout.
    if (isRepeat || excludedId) [excludedId] = shuffleItems(exerciseIds, context.getRandom);
  }
  return null;
}

/**
 * Builds a workout for `input`; the same arguments give the same result.
 * `modelExerciseIds` are a language model's choices from listMainCandidates, most important first.
 * Other ids are dropped, and the built-in selector supplies whatever is missing.
 */
export function generateWorkout(
  input: GenerationInput,
  modelExerciseIds: readonly string[] = [],
): GenerationResult {
  const modelChoices = resolveModelChoices(input, modelExerciseIds);
  // Sparing recently trained muscles is a preference, so it never makes a request impossible.
  const inputWithoutLogs = { ...input, recentLogs: [] };
  const modelBlocks = modelChoices.length > 0 ? findValidBlocks(input, modelChoices) : null;
  const blocks = modelBlocks ?? findValidBlocks(input, []) ?? findValidBlocks(inputWithoutLogs, []);
  if (!blocks) {
    const firstInput = { ...inputWithoutLogs, previousExerciseIds: [] };
    const lacksAlternative =
      input.previousExerciseIds.length > 0 && findValidBlocks(firstInput, []) !== null;
    return {
      workout: null,
      failure: lacksAlternative ? { cause: 'noAlternative' } : diagnoseFailure(firstInput),
    };
  }

  const selector = modelBlocks ? 'model' : 'builtIn';
  return { workout: describeWorkout(blocks, { ...input.request, selector }), failure: null };
}
