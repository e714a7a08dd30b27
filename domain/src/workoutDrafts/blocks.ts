import { z } from 'zod';
import { createDecimalTextSchema } from '../numbers';
import type { RecordDraft } from '../sync';
import {
  estimateWorkoutMinutes,
  type ExerciseReference,
  type LoggedExercise,
  MAX_WARM_UP_SETS,
  TRACKED_FIELDS,
  type Workout,
  type WorkoutBlock,
  workoutBlockSchema,
} from '../workouts';
import {
  DEFAULT_HOLD_SECONDS,
  type ExerciseDefaults,
  getDefaultRestSeconds,
  getDefaultSetCount,
  isWarmUpSet,
} from './draftExercise';
import { SET_TEXT_SCHEMAS } from './draftSet';

const DEFAULT_REPS = 10;
const DEFAULT_CARDIO_SECONDS = 600;

export const blockFormSchema = z.object({
  sets: createDecimalTextSchema(workoutBlockSchema.shape.sets),
  reps: SET_TEXT_SCHEMAS.reps,
  seconds: SET_TEXT_SCHEMAS.seconds,
  load: SET_TEXT_SCHEMAS.load,
  restSeconds: workoutBlockSchema.shape.restSeconds,
});

export function createBlock(
  reference: ExerciseReference,
  defaults: ExerciseDefaults,
): WorkoutBlock {
  const { exerciseId, name, tracking } = reference;
  const hasReps = TRACKED_FIELDS[tracking].includes('reps');
  const seconds = tracking === 'distanceAndTime' ? DEFAULT_CARDIO_SECONDS : DEFAULT_HOLD_SECONDS;
  return {
    exerciseId,
    name,
    tracking,
    section: 'main',
    sets: getDefaultSetCount(reference),
    warmUpSets: 0,
    reps: hasReps ? DEFAULT_REPS : null,
    seconds: hasReps ? null : seconds,
    isEachSide: defaults.isEachSide,
    load: null,
    restSeconds: getDefaultRestSeconds(defaults),
  };
}

/** The block has no `load`, so that each run of the workout starts from the latest loads. */
export function createBlockFromLog(
  exercise: LoggedExercise,
  defaults: ExerciseDefaults,
): WorkoutBlock {
  const workingSets = exercise.sets.filter((set) => !isWarmUpSet(set));
  const sets = workingSets.length > 0 ? workingSets : exercise.sets;
  const warmUpCount = exercise.tracking === 'loadAndReps' ? exercise.sets.length - sets.length : 0;
  return {
    ...createBlock(exercise, defaults),
    sets: sets.length,
    warmUpSets: Math.min(warmUpCount, MAX_WARM_UP_SETS),
    reps: sets[0]?.reps ?? null,
    seconds: sets[0]?.seconds ?? null,
  };
}

export function buildManualWorkout(
  fields: Pick<Workout, 'id' | 'title' | 'blocks' | 'createdAt'>,
): RecordDraft<Workout> {
  const minutes = estimateWorkoutMinutes(fields.blocks);
  return { ...fields, minutes, origin: 'manual', inputs: null };
}
