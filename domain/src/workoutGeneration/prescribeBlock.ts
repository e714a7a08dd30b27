import { isCompound, type Exercise } from '../exercises';
import { clampValue } from '../numbers';
import {
  toExerciseReference,
  TRACKED_FIELDS,
  type Intensity,
  type WorkoutBlock,
  type WorkoutSection,
} from '../workouts';
import type { GenerationContext } from './context';
import { suggestLoad, suggestReps } from './history';
import { getSetScheme, isHeavySet, type LiftRole } from './setSchemes';

const HOLD_SECONDS: Record<Intensity, number> = { gentle: 20, regular: 30, hard: 45 };
const INTERVAL_SECONDS: Record<Intensity, number> = { gentle: 30, regular: 30, hard: 40 };
const INTERVAL_ROUND_SECONDS = 60;
const INTERVAL_ROUNDS = 5;
const MAX_STEADY_CARDIO_SECONDS = 40 * 60;
const REP_RANGE_FRACTION: Record<Intensity, number> = { gentle: 0, regular: 0.5, hard: 1 };
const STANDARD_REP_COUNTS = [3, 4, 5, 6, 8, 10, 12, 15, 20];
const MIN_HEAVY_REST_SECONDS = 120;
const HEAVY_ACCESSORY_SETS = 2;
const MAX_MODERATE_REST_SECONDS = 120;
const MIN_BARBELL_REST_SECONDS = 75;
const MAX_LIGHT_REST_SECONDS = 60;
const MAX_LIGHT_SETS = 4;
const MAX_CORE_REST_SECONDS = 30;
const MAX_EACH_SIDE_REPS = 10;

type Prescription = Pick<WorkoutBlock, 'sets'> &
  Partial<Pick<WorkoutBlock, 'warmUpSets' | 'reps' | 'seconds' | 'load' | 'restSeconds'>>;

/** Without a load to adjust, the exercise's own range determines the reps, not the goal. */
function getUnloadedReps(exercise: Exercise, intensity: Intensity): number {
  const [minReps, maxReps] = exercise.repRange;
  const reps = minReps + (maxReps - minReps) * REP_RANGE_FRACTION[intensity];
  return STANDARD_REP_COUNTS.findLast((count) => count <= reps) ?? minReps;
}

function prescribeSet(
  exercise: Exercise,
  schemeReps: number,
  context: GenerationContext,
): Pick<Prescription, 'reps' | 'seconds' | 'load'> {
  const { intensity } = context;
  if (!TRACKED_FIELDS[exercise.tracking].includes('reps')) {
    return { seconds: HOLD_SECONDS[intensity] };
  }
  if (exercise.tracking === 'reps') {
    const reps = suggestReps(exercise, context) ?? getUnloadedReps(exercise, intensity);
    return { reps: context.isShortWorkout ? Math.min(reps, schemeReps) : reps };
  }
  const maxReps = exercise.isEachSide ? MAX_EACH_SIDE_REPS : schemeReps;
  const reps = clampValue(Math.min(schemeReps, maxReps), ...exercise.repRange);
  const load = exercise.tracking === 'loadAndReps' ? suggestLoad(exercise, reps, context) : null;
  return { reps, load };
}

function prescribeResistance(
  exercise: Exercise,
  role: LiftRole,
  context: GenerationContext,
): Prescription {
  const { sets, reps, restSeconds } = getSetScheme(role, context);
  const work = prescribeSet(exercise, reps, context);
  if (exercise.category === 'core') {
    return { ...work, sets, restSeconds: Math.min(restSeconds, MAX_CORE_REST_SECONDS) };
  }
  if (!isCompound(exercise) || exercise.tracking !== 'loadAndReps') {
    // Pull-ups and dips move the whole body weight, so they keep the scheme's full rest.
    const maxRestSeconds = exercise.position === 'suspended' ? restSeconds : MAX_LIGHT_REST_SECONDS;
    return {
      ...work,
      sets: Math.min(sets, MAX_LIGHT_SETS),
      restSeconds: Math.min(restSeconds, maxRestSeconds),
    };
  }
  const usesBarbell = exercise.equipment.includes('barbell');
  if (isHeavySet(exercise, work.reps ?? null)) {
    return {
      ...work,
      sets: role === 'primary' ? sets : HEAVY_ACCESSORY_SETS,
      restSeconds: Math.max(restSeconds, MIN_HEAVY_REST_SECONDS),
      warmUpSets: usesBarbell ? 2 : 1,
    };
  }
  const minRestSeconds = usesBarbell ? MIN_BARBELL_REST_SECONDS : 0;
  return {
    ...work,
    sets,
    restSeconds: clampValue(restSeconds, minRestSeconds, MAX_MODERATE_REST_SECONDS),
    warmUpSets: usesBarbell ? 1 : 0,
  };
}

function prescribeIntervals(exercise: Exercise, { intensity }: GenerationContext): Prescription {
  const seconds = INTERVAL_SECONDS[intensity];
  const work =
    exercise.tracking === 'reps' ? { reps: getUnloadedReps(exercise, intensity) } : { seconds };
  return { sets: INTERVAL_ROUNDS, ...work, restSeconds: INTERVAL_ROUND_SECONDS - seconds };
}

function getPrescription(
  exercise: Exercise,
  role: LiftRole,
  context: GenerationContext,
): Prescription {
  switch (exercise.pattern) {
    case 'generalWarmUp':
      return { sets: 1, seconds: exercise.equipment.length > 0 ? 240 : 120 };
    case 'mobility':
    case 'stretch':
      return { sets: 1, seconds: exercise.isEachSide ? 30 : 45 };
    case 'steadyCardio':
      return { sets: 1, seconds: MAX_STEADY_CARDIO_SECONDS };
    case 'intervalCardio':
      return prescribeIntervals(exercise, context);
    default:
      return prescribeResistance(exercise, role, context);
  }
}

/** Returns the full prescription for `exercise`. fitBlocks reduces it when the time is short. */
export function prescribeBlock(
  exercise: Exercise,
  { section, role }: { section: WorkoutSection; role: LiftRole },
  context: GenerationContext,
): WorkoutBlock {
  return {
    ...toExerciseReference(exercise),
    section,
    isEachSide: exercise.isEachSide,
    warmUpSets: 0,
    reps: null,
    seconds: null,
    load: null,
    restSeconds: 0,
    ...getPrescription(exercise, role, context),
  };
}
