import type { BodyArea, Equipment } from '../accounts';
import type { Muscle, TrackingType } from '../workouts';

export type ExerciseCategory = 'strength' | 'core' | 'cardio' | 'warmUp' | 'stretch';

/** In ascending order. `gentle` suits someone who is recovering from surgery. */
type Difficulty = 'gentle' | 'beginner' | 'intermediate' | 'advanced';

/** `reclined` is on a bench or a machine; `floor` and `kneeling` need getting down and up. */
type Position = 'standing' | 'seated' | 'reclined' | 'floor' | 'kneeling' | 'suspended';

const COMPOUND_PATTERNS = [
  'olympicLift',
  'squat',
  'hinge',
  'lunge',
  'bridge',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
] as const;

export type MovementPattern =
  | (typeof COMPOUND_PATTERNS)[number]
  | 'carry'
  | 'chestFly'
  | 'pullover'
  | 'shoulderRaise'
  | 'shoulderRetraction'
  | 'shoulderRotation'
  | 'shrug'
  | 'elbowFlexion'
  | 'elbowExtension'
  | 'grip'
  | 'hipExtension'
  | 'hipAbduction'
  | 'hipAdduction'
  | 'kneeExtension'
  | 'kneeFlexion'
  | 'ankleFlexion'
  | 'balance'
  | 'trunkStability'
  | 'trunkFlexion'
  | 'trunkRotation'
  | 'trunkExtension'
  | 'steadyCardio'
  | 'intervalCardio'
  | 'generalWarmUp'
  | 'mobility'
  | 'stretch';

export interface Exercise {
  /** Stored in workouts and logs, so it never changes. */
  id: string;
  name: string;
  /** Other names, except those that differ only in word order, plurals or punctuation. */
  aliases: readonly string[];
  category: ExerciseCategory;
  pattern: MovementPattern;
  primaryMuscles: readonly Muscle[];
  secondaryMuscles: readonly Muscle[];
  /** Every area that moves or steadies a load, bears weight, or is stretched. */
  loadedAreas: readonly BodyArea[];
  /** All of it is required. A wall, a sturdy chair, a step and a towel are assumed. */
  equipment: readonly Equipment[];
  impact: 'low' | 'high';
  position: Position;
  difficulty: Difficulty;
  tracking: TrackingType;
  isEachSide: boolean;
  /** The minimum and maximum reps to prescribe, when `tracking` counts reps. */
  repRange: readonly [number, number];
  instructions: string;
}

export function isCompound(exercise: Exercise): boolean {
  return COMPOUND_PATTERNS.some((pattern) => pattern === exercise.pattern);
}

export function isResistanceExercise({ category }: Exercise): boolean {
  return category === 'strength' || category === 'core';
}

export function isFloorExercise({ position }: Exercise): boolean {
  return position === 'floor' || position === 'kneeling';
}

export function suitsBeginners({ difficulty }: Exercise): boolean {
  return difficulty === 'gentle' || difficulty === 'beginner';
}
