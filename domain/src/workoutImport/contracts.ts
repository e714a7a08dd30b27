import { z } from 'zod';
import { defineContract } from '../contracts';
import { customExerciseSchema, MAX_EXERCISES_PER_WORKOUT, workoutLogSchema } from '../workouts';

export const MAX_IMPORT_BYTES = 20_000_000;
const IMPORT_PAGE_SIZE = 100;

const importPageSchema = z.object({
  logs: z
    .array(workoutLogSchema.omit({ editedAt: true }).refine((log) => log.endedAt >= log.startedAt))
    .min(1)
    .max(IMPORT_PAGE_SIZE),
  customExercises: z
    .array(customExerciseSchema.omit({ editedAt: true }))
    .max(IMPORT_PAGE_SIZE * MAX_EXERCISES_PER_WORKOUT),
});
export type ImportPage = z.infer<typeof importPageSchema>;

/** Adds the logs whose ids are new, so a repeated call adds nothing. */
export const importWorkoutLogsContract = defineContract({
  name: 'importWorkoutLogs',
  request: importPageSchema,
  response: z.object({ addedCount: z.int() }),
  timeoutSeconds: 60,
});

/** Splits a history into requests, each with the custom exercises that its logs name. */
export function listImportPages({ logs, customExercises }: ImportPage): ImportPage[] {
  return Array.from({ length: Math.ceil(logs.length / IMPORT_PAGE_SIZE) }, (_, index) => {
    const pageLogs = logs.slice(index * IMPORT_PAGE_SIZE, (index + 1) * IMPORT_PAGE_SIZE);
    const usedIds = new Set(pageLogs.flatMap(({ exerciseIds }) => exerciseIds));
    return { logs: pageLogs, customExercises: customExercises.filter(({ id }) => usedIds.has(id)) };
  });
}
