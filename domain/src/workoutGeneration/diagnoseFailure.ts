import { MIN_WORKOUT_MINUTES } from '../workouts';
import { buildBlocks } from './buildBlocks';
import { listCandidates } from './candidates';
import { createContext } from './context';
import type { GenerationFailure, GenerationInput } from './types';
import { getFillRatio, hasRequiredExercises, isValidWorkout } from './validateBlocks';

const MINUTES_STEP = 5;
/** Above the required ratio, so that a suggested duration is feasible with any seed. */
const SUGGESTION_FILL_RATIO = 0.95;

function roundMinutesDown(minutes: number): number {
  return Math.floor(minutes / MINUTES_STEP) * MINUTES_STEP;
}

function findMaxMinutes(input: GenerationInput): number | null {
  let minutes = roundMinutesDown(input.request.minutes - 1);
  while (minutes >= MIN_WORKOUT_MINUTES) {
    const request = { ...input.request, minutes };
    const context = createContext({ ...input, request });
    const blocks = buildBlocks(listCandidates(context), [], context);
    const fillRatio = getFillRatio(blocks, request);
    if (fillRatio >= SUGGESTION_FILL_RATIO && isValidWorkout(blocks, request)) return minutes;
    const fillableMinutes = (minutes * fillRatio) / SUGGESTION_FILL_RATIO;
    minutes = roundMinutesDown(Math.min(minutes - 1, fillableMinutes));
  }
  return null;
}

/** Returns the cause for an `input` that gave no valid workout. */
export function diagnoseFailure(input: GenerationInput): GenerationFailure {
  const { finish } = input.request;
  const candidates = listCandidates(createContext(input));
  if (!hasRequiredExercises(candidates)) return { cause: 'tooFewExercises' };
  if (finish !== 'none' && !candidates.some(({ category }) => category === finish)) {
    return { cause: 'finishUnavailable' };
  }
  const maxMinutes = findMaxMinutes(input);
  return maxMinutes ? { cause: 'durationTooLong', maxMinutes } : { cause: 'tooFewExercises' };
}
