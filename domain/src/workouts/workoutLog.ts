import { z } from 'zod';
import { idSchema, timestampSchema } from '../contracts';
import { localDateSchema } from '../dates';
import { syncedRecordSchema, type SyncedCollection } from '../sync';
import { exerciseReferenceSchema } from './exerciseReference';
import { distanceSchema, loadSchema } from './units';
import {
  MAX_EXERCISES_PER_WORKOUT,
  MAX_SETS_PER_EXERCISE,
  repsSchema,
  setSecondsSchema,
  workoutTitleSchema,
} from './workout';

export const SET_TYPES = ['normal', 'warmUp', 'drop', 'failure'] as const;
export type SetType = (typeof SET_TYPES)[number];

/** One completed set, with the values and units as entered. */
const loggedSetSchema = z.object({
  type: z.enum(SET_TYPES),
  reps: repsSchema.nullable(),
  seconds: setSecondsSchema.nullable(),
  distance: distanceSchema.nullable(),
  load: loadSchema.nullable(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

const loggedExerciseSchema = exerciseReferenceSchema.extend({
  sets: z.array(loggedSetSchema).min(1).max(MAX_SETS_PER_EXERCISE),
});
export type LoggedExercise = z.infer<typeof loggedExerciseSchema>;

/** The document `users/{uid}/workoutLogs/{id}`. A duration-only log has no `exercises`. */
export const workoutLogSchema = syncedRecordSchema.extend({
  title: workoutTitleSchema,
  /** The local date at `startedAt`, where the workout was logged. */
  date: localDateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  completedSets: z.int().nonnegative(),
  notes: z.string().trim().max(5000, 'workoutNotesLength'),
  workoutId: idSchema.nullable(),
  exercises: z.array(loggedExerciseSchema).max(MAX_EXERCISES_PER_WORKOUT),
  /** The distinct ids in `exercises`: Firestore cannot query a field inside an array of maps. */
  exerciseIds: z.array(idSchema).max(MAX_EXERCISES_PER_WORKOUT),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;

/** Returns `exercises` with the log fields that are derived from it. */
export function buildLogExerciseFields(
  exercises: LoggedExercise[],
): Pick<WorkoutLog, 'exercises' | 'exerciseIds' | 'completedSets'> {
  return {
    exercises,
    exerciseIds: [...new Set(exercises.map(({ exerciseId }) => exerciseId))],
    completedSets: exercises.flatMap(({ sets }) => sets).length,
  };
}

export const workoutLogsCollection: SyncedCollection<WorkoutLog> = {
  name: 'workoutLogs',
  schema: workoutLogSchema,
  sortField: 'startedAt',
  maxCacheBytes: 600_000,
};
