import { z } from 'zod';
import { idSchema } from '../contracts';
import { localDateSchema } from '../dates';
import { type SyncedCollection, syncedRecordSchema } from '../sync';

export const MAX_DAILY_STEPS = 500_000;

/** Its id is `date`. A day without steps has no record, because iOS reports a denial as no steps. */
const dailyStepsSchema = syncedRecordSchema.extend({
  userId: idSchema,
  date: localDateSchema,
  steps: z.int().min(1).max(MAX_DAILY_STEPS),
});
export type DailySteps = z.infer<typeof dailyStepsSchema>;

export const dailyStepsCollection: SyncedCollection<DailySteps> = {
  name: 'dailySteps',
  schema: dailyStepsSchema,
  sortField: 'date',
  maxCacheBytes: 20_000,
};
