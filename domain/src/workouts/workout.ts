import { z } from 'zod';
import { timestampSchema } from '../contracts';
import { syncedRecordSchema, type SyncedCollection } from '../sync';
import { exerciseReferenceSchema } from './exerciseReference';
import { loadSchema } from './units';
import { workoutInputsSchema } from './workoutRequest';

// Workouts and logs share these bounds, so that any log can be saved as a workout.
export const MAX_EXERCISES_PER_WORKOUT = 60;
export const MAX_SETS_PER_EXERCISE = 100;
export const MAX_WARM_UP_SETS = 3;

export const repsSchema = z.int('repsRange').min(0, 'repsRange').max(10_000, 'repsRange');
export const setSecondsSchema = z
  .int('secondsRange')
  .min(0, 'secondsRange')
  .max(86_400, 'secondsRange');
export const workoutTitleSchema = z
  .string()
  .trim()
  .min(1, 'workoutTitleLength')
  .max(200, 'workoutTitleLength');

/** In the order that a workout runs. */
export const WORKOUT_SECTIONS = ['warmUp', 'main', 'finish'] as const;
export type WorkoutSection = (typeof WORKOUT_SECTIONS)[number];

/** The prescription for one exercise. With `isEachSide`, `reps` and `seconds` are per side. */
export const workoutBlockSchema = exerciseReferenceSchema.extend({
  section: z.enum(WORKOUT_SECTIONS),
  sets: z.int('setsRange').min(1, 'setsRange').max(MAX_SETS_PER_EXERCISE, 'setsRange'),
  /** Lighter sets before `sets`; listWarmUpSets gives their reps and loads. */
  warmUpSets: z.int().min(0).max(MAX_WARM_UP_SETS),
  reps: repsSchema.nullable(),
  seconds: setSecondsSchema.nullable(),
  isEachSide: z.boolean(),
  load: loadSchema.nullable(),
  restSeconds: z.int('restRange').min(0, 'restRange').max(900, 'restRange'),
});
export type WorkoutBlock = z.infer<typeof workoutBlockSchema>;

/** A workout without its identity. `minutes` is estimateWorkoutMinutes of `blocks`. */
export const workoutContentSchema = z.object({
  title: workoutTitleSchema,
  minutes: z.int().nonnegative(),
  blocks: z.array(workoutBlockSchema).min(1).max(MAX_EXERCISES_PER_WORKOUT),
});
export type WorkoutContent = z.infer<typeof workoutContentSchema>;

export const generatedWorkoutSchema = workoutContentSchema.extend({ inputs: workoutInputsSchema });
export type GeneratedWorkout = z.infer<typeof generatedWorkoutSchema>;

/** The document `users/{uid}/workouts/{id}`. `inputs` is null unless `origin` is `ai`. */
export const workoutSchema = syncedRecordSchema.extend({
  ...workoutContentSchema.shape,
  origin: z.enum(['manual', 'ai', 'program']),
  inputs: workoutInputsSchema.nullable(),
  createdAt: timestampSchema,
});
export type Workout = z.infer<typeof workoutSchema>;

export const workoutsCollection: SyncedCollection<Workout> = {
  name: 'workouts',
  schema: workoutSchema,
  sortField: 'createdAt',
  maxCacheBytes: 250_000,
};
