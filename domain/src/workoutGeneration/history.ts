import { DAY_MS } from '../dates';
import type { Exercise } from '../exercises';
import { clampValue, roundTo, sumBy } from '../numbers';
import {
  estimateLoadForReps,
  estimateOneRepMax,
  roundLoadDown,
  toKilograms,
  type Load,
  type LoadUnit,
} from '../workouts';
import type { GenerationContext } from './context';

const GENTLE_EFFORT = 0.8;
const DETRAINING_PERIOD_MS = 28 * DAY_MS;
const DETRAINED_EFFORT = 0.85;
const SHORT_REST_EFFORT = 0.9;
/** A one-rep maximum from a light, long set is unreliable, so increases are limited. */
const MAX_LOAD_RATIO = 1.1;
const MAX_BODYWEIGHT_REPS = 25;
const EMPTY_BAR_LOAD: Record<LoadUnit, number> = { kg: 20, lb: 45 };
const KETTLEBELL_STEP: Record<LoadUnit, number> = { kg: 4, lb: 5 };

interface WorkingSet {
  reps: number;
  load: Load | null;
}

function listWorkingSets(exercise: Exercise, context: GenerationContext): WorkingSet[] {
  return (context.historyById.get(exercise.id)?.lastSets ?? [])
    .filter(({ type }) => type === 'normal' || type === 'failure')
    .flatMap(({ reps, load }) => (reps ? [{ reps, load }] : []));
}

/** Returns today's effort relative to the last performance of `exercise`. */
function getEffortRatio(exercise: Exercise, context: GenerationContext): number {
  const lastPerformedAt = context.historyById.get(exercise.id)?.lastPerformedAt ?? context.now;
  const isDetrained = context.now - lastPerformedAt > DETRAINING_PERIOD_MS;
  return (
    (context.intensity === 'gentle' ? GENTLE_EFFORT : 1) *
    (isDetrained ? DETRAINED_EFFORT : 1) *
    (context.isShortWorkout ? SHORT_REST_EFFORT : 1)
  );
}

function roundToEquipment({ value, unit }: Load, { equipment }: Exercise): number {
  if (equipment.includes('kettlebell')) {
    return Math.floor(value / KETTLEBELL_STEP[unit]) * KETTLEBELL_STEP[unit];
  }
  return roundLoadDown({ value, unit }).value;
}

/** Converts the best set of the last performance to `reps`. Returns null without a logged load. */
export function suggestLoad(
  exercise: Exercise,
  reps: number,
  context: GenerationContext,
): Load | null {
  const [bestSet] = listWorkingSets(exercise, context)
    .flatMap((set) => (set.load?.value ? [{ reps: set.reps, load: set.load }] : []))
    .sort(
      (first, second) =>
        estimateOneRepMax(toKilograms(second.load), second.reps) -
        estimateOneRepMax(toKilograms(first.load), first.reps),
    );
  if (!bestSet) return null;

  const { value: lastValue, unit } = bestSet.load;
  const equivalentValue = estimateLoadForReps(estimateOneRepMax(lastValue, bestSet.reps), reps);
  const limitedValue = Math.min(equivalentValue, lastValue * MAX_LOAD_RATIO);
  const targetValue = roundTo(limitedValue * getEffortRatio(exercise, context), 6);
  const roundedValue = roundToEquipment({ value: targetValue, unit }, exercise);

  // The last load exists in the user's gym, even when it lies between the standard steps.
  if (targetValue >= lastValue) return { value: Math.max(roundedValue, lastValue), unit };
  const minValue = exercise.equipment.includes('barbell') ? EMPTY_BAR_LOAD[unit] : 1;
  return { value: clampValue(roundedValue, minValue, lastValue), unit };
}

/** Returns the reps for an exercise without a load, or null when it was never logged. */
export function suggestReps(exercise: Exercise, context: GenerationContext): number | null {
  const sets = listWorkingSets(exercise, context);
  if (sets.length === 0) return null;
  const meanReps = sumBy(sets, ({ reps }) => reps) / sets.length;
  const reps = Math.round(meanReps * getEffortRatio(exercise, context));
  return clampValue(reps, 1, MAX_BODYWEIGHT_REPS);
}
