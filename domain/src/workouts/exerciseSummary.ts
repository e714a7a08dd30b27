import { z } from 'zod';
import { idSchema, timestampSchema } from '../contracts';
import { exerciseNameSchema, TRACKING_TYPES } from './exerciseReference';
import { loggedSetSchema } from './workoutLog';

/** `oneRepMax`, `load` and `setVolume` are in kilograms, and `distance` is in meters. */
export const RECORD_TYPES = [
  'oneRepMax',
  'load',
  'setVolume',
  'reps',
  'seconds',
  'distance',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

const exerciseRecordSchema = z.object({
  value: z.number(),
  set: loggedSetSchema,
  logId: idSchema,
  /** The `startedAt` of the log. */
  achievedAt: timestampSchema,
});
export type ExerciseRecord = z.infer<typeof exerciseRecordSchema>;

/** The document `users/{uid}/exerciseSummaries/{id}`, where `id` is the exercise id. */
export const exerciseSummarySchema = z.object({
  id: idSchema,
  name: exerciseNameSchema,
  tracking: z.enum(TRACKING_TYPES),
  lastLogId: idSchema,
  /** The `startedAt` of the log `lastLogId`. */
  lastPerformedAt: timestampSchema,
  lastSets: z.array(loggedSetSchema),
  records: z.record(z.enum(RECORD_TYPES), exerciseRecordSchema.nullable()),
});
export type ExerciseSummary = z.infer<typeof exerciseSummarySchema>;
