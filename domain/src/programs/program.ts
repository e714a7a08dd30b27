import { z } from 'zod';
import { idSchema, timestampSchema } from '../contracts';
import { DAYS_PER_WEEK } from '../dates';
import { sumBy } from '../numbers';
import { MAX_EXERCISES_PER_WORKOUT, workoutBlockSchema, workoutTitleSchema } from '../workouts';

export const MAX_PROGRAM_COUNT = 100;
export const MAX_PROGRAM_NAME_LENGTH = 60;
export const MAX_WEEKS_PER_PROGRAM = 26;
export const MAX_WORKOUTS_PER_PROGRAM = 60;
/** Keeps the document under Firestore's limit of 1 MiB. */
const MAX_BLOCKS_PER_PROGRAM = 600;

const programWorkoutSchema = z.object({
  id: idSchema,
  title: workoutTitleSchema,
  blocks: z.array(workoutBlockSchema).min(1, 'programWorkoutEmpty').max(MAX_EXERCISES_PER_WORKOUT),
});
export type ProgramWorkout = z.infer<typeof programWorkoutSchema>;

/** An object, because Firestore rejects nested arrays. null is a rest day. */
const programWeekSchema = z.object({
  workoutIds: z.array(idSchema.nullable()).length(DAYS_PER_WEEK),
});
export type ProgramWeek = z.infer<typeof programWeekSchema>;

/** Returns one id for each training day, in order. */
export function listScheduledWorkoutIds(weeks: readonly ProgramWeek[]): string[] {
  return weeks.flatMap(({ workoutIds }) => workoutIds).filter((id) => id !== null);
}

export const programContentSchema = z
  .object({
    id: idSchema,
    name: z
      .string()
      .trim()
      .min(1, 'programNameRequired')
      .max(MAX_PROGRAM_NAME_LENGTH, 'programNameLength'),
    workouts: z
      .array(programWorkoutSchema)
      .min(1, 'programWorkoutsRequired')
      .max(MAX_WORKOUTS_PER_PROGRAM)
      .refine((workouts) => new Set(workouts.map(({ id }) => id)).size === workouts.length)
      .refine(
        (workouts) => sumBy(workouts, ({ blocks }) => blocks.length) <= MAX_BLOCKS_PER_PROGRAM,
        'programTooLarge',
      ),
    weeks: z
      .array(programWeekSchema)
      .max(MAX_WEEKS_PER_PROGRAM)
      .refine((weeks) => listScheduledWorkoutIds(weeks).length > 0, 'programScheduleEmpty'),
  })
  .refine(
    ({ workouts, weeks }) =>
      listScheduledWorkoutIds(weeks).every((id) => findWorkout(workouts, id) !== null),
    { path: ['weeks'] },
  );
export type ProgramContent = z.infer<typeof programContentSchema>;

/** The document `programs/{id}`. It embeds its workouts, so that a client needs one read. */
export interface Program extends ProgramContent {
  trainerId: string;
  updatedAt: number;
}

export const programSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  weeks: z.array(programWeekSchema),
  updatedAt: timestampSchema,
});
export type ProgramSummary = z.infer<typeof programSummarySchema>;

export function findWorkout(
  workouts: readonly ProgramWorkout[],
  workoutId: string | null,
): ProgramWorkout | null {
  return workouts.find(({ id }) => id === workoutId) ?? null;
}
