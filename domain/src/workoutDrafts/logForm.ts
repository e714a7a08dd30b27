import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import {
  countDaysBetween,
  localDateSchema,
  MINUTE_MS,
  parseLocalDate,
  toLocalDate,
} from '../dates';
import { createDecimalTextSchema } from '../numbers';
import type { RecordDraft } from '../sync';
import { buildLogExerciseFields, type WorkoutLog, workoutLogSchema } from '../workouts';
import { type DraftExercise, resolveExercise } from './draftExercise';

const MAX_LOG_MINUTES = 24 * 60;

export const workoutDetailsSchema = workoutLogSchema.pick({ title: true, notes: true });

const minutesSchema = z
  .int('logMinutesRange')
  .min(1, 'logMinutesRange')
  .max(MAX_LOG_MINUTES, 'logMinutesRange');

export const logFormSchema = workoutDetailsSchema.extend({
  date: localDateSchema,
  minutes: createDecimalTextSchema(minutesSchema),
});

/** For a log that was imported without a duration, whose field may stay empty. */
export const untimedLogFormSchema = logFormSchema.extend({
  minutes: createDecimalTextSchema(minutesSchema.nullable().transform((minutes) => minutes ?? 0)),
});

type LogFormValues = z.output<typeof logFormSchema>;

/** The fields of a log that the form does not show. */
type LogIdentity = Pick<WorkoutLog, 'id' | 'workoutId' | 'date' | 'startedAt'>;

/** A new log is taken to have ended at `now`, unless it would then start before midnight. */
export function createLogIdentity(id: string, minutes: number, now: number): LogIdentity {
  const date = toLocalDate(now);
  const startedAt = Math.max(now - minutes * MINUTE_MS, parseLocalDate(date).getTime());
  return { id, workoutId: null, date, startedAt };
}

/** Another date moves the log by whole days and keeps its time of day. */
export function buildLogFromForm(
  identity: LogIdentity,
  { title, notes, date, minutes }: LogFormValues,
  exercises: readonly DraftExercise[],
): RecordDraft<WorkoutLog> {
  const startedAt = addDays(identity.startedAt, countDaysBetween(identity.date, date)).getTime();
  return {
    id: identity.id,
    workoutId: identity.workoutId,
    title,
    notes,
    date,
    startedAt,
    endedAt: startedAt + minutes * MINUTE_MS,
    ...buildLogExerciseFields(exercises.map(resolveExercise)),
  };
}
