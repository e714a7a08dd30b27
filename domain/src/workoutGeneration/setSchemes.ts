import type { Goal } from '../accounts';
import { isCompound, type Exercise } from '../exercises';
import type { GenerationContext } from './context';

interface SetScheme {
  sets: number;
  reps: number;
  restSeconds: number;
}

export type LiftRole = 'primary' | 'accessory';

const SCHEMES_BY_GOAL: Record<Goal, Record<LiftRole, SetScheme>> = {
  recovery: {
    primary: { sets: 2, reps: 10, restSeconds: 60 },
    accessory: { sets: 2, reps: 10, restSeconds: 45 },
  },
  strength: {
    primary: { sets: 4, reps: 5, restSeconds: 150 },
    accessory: { sets: 3, reps: 8, restSeconds: 90 },
  },
  muscle: {
    primary: { sets: 4, reps: 8, restSeconds: 120 },
    accessory: { sets: 3, reps: 12, restSeconds: 75 },
  },
  endurance: {
    primary: { sets: 3, reps: 15, restSeconds: 60 },
    accessory: { sets: 3, reps: 15, restSeconds: 45 },
  },
  fatLoss: {
    primary: { sets: 3, reps: 12, restSeconds: 60 },
    accessory: { sets: 3, reps: 12, restSeconds: 45 },
  },
  mobility: {
    primary: { sets: 3, reps: 10, restSeconds: 60 },
    accessory: { sets: 2, reps: 12, restSeconds: 45 },
  },
  generalHealth: {
    primary: { sets: 3, reps: 10, restSeconds: 75 },
    accessory: { sets: 3, reps: 10, restSeconds: 60 },
  },
};

/** Of a user's goals, the first in this list determines the scheme. */
const GOAL_PRECEDENCE: readonly Goal[] = [
  'recovery',
  'strength',
  'muscle',
  'endurance',
  'fatLoss',
  'mobility',
];

/** Heavy sets need more rest than a short workout has, so it uses moderate loads for any goal. */
function getShortWorkoutScheme(minutes: number): SetScheme {
  return { sets: 3, reps: 10, restSeconds: minutes < 15 ? 20 : 30 };
}

/** Up to this duration, long rests would leave time for too few sets. */
const MAX_MEDIUM_WORKOUT_MINUTES = 40;
const MAX_MEDIUM_WORKOUT_REST_SECONDS = 75;

const PRIMARY_LIFT_COUNT = 3;

/** `index` is the position of `exercise` in its section. */
export function getLiftRole(exercise: Exercise, index: number): LiftRole {
  return isCompound(exercise) && index < PRIMARY_LIFT_COUNT ? 'primary' : 'accessory';
}

const MIN_MODERATE_REPS = 8;

export function isHeavySet({ tracking }: Exercise, reps: number | null): boolean {
  return tracking === 'loadAndReps' && reps !== null && reps < MIN_MODERATE_REPS;
}

/** Tells whether a loaded set may have fewer than MIN_MODERATE_REPS. */
export function allowsHeavySets({ intensity, isTeen, needsLowStrain }: GenerationContext): boolean {
  return intensity !== 'gentle' && !isTeen && !needsLowStrain;
}

export function getSetScheme(role: LiftRole, context: GenerationContext): SetScheme {
  const { intensity } = context;
  const goal = GOAL_PRECEDENCE.find((item) => context.goals.includes(item)) ?? 'generalHealth';
  let { sets, reps, restSeconds } = context.isShortWorkout
    ? getShortWorkoutScheme(context.request.minutes)
    : SCHEMES_BY_GOAL[goal][role];

  if (intensity === 'hard' && role === 'primary') sets += 1;
  if (intensity === 'gentle') sets = 2;
  if (context.request.minutes <= MAX_MEDIUM_WORKOUT_MINUTES) {
    restSeconds = Math.min(restSeconds, MAX_MEDIUM_WORKOUT_REST_SECONDS);
  }
  if (!allowsHeavySets(context)) {
    sets = Math.min(sets, 3);
    reps = Math.max(reps, MIN_MODERATE_REPS);
    restSeconds = Math.min(restSeconds, 90);
  }
  return { sets, reps, restSeconds };
}
