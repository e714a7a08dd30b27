import { z } from 'zod';
import { idSchema } from '../contracts';
import { localDateSchema } from '../dates';
import { sumBy } from '../numbers';
import { type Macros, MEAL_SLOTS } from '../nutrition';
import { workoutLogSchema } from '../workouts';

export const RECENT_LOG_COUNT = 20;
export const RECENT_DAY_COUNT = 7;

const mealDaySchema = z.object({
  date: localDateSchema,
  // A day's sum can exceed the bounds that macrosSchema sets for one serving.
  macros: z.custom<Macros>(),
  foods: z.array(z.object({ id: idSchema, slot: z.enum(MEAL_SLOTS), name: z.string() })),
});
export type MealDay = z.infer<typeof mealDaySchema>;

/** `steps` is null on a day without a record. */
const stepDaySchema = z.object({ date: localDateSchema, steps: z.int().nullable() });
export type StepDay = z.infer<typeof stepDaySchema>;

/** Averages the days that have a record. Returns null when none has. */
export function getAverageSteps(days: readonly StepDay[]): number | null {
  const recordedDayCount = days.filter(({ steps }) => steps !== null).length;
  return recordedDayCount === 0 ? null : sumBy(days, ({ steps }) => steps ?? 0) / recordedDayCount;
}

/** All that a trainer sees of a client. A null list is one that the client does not share. */
export const clientActivitySchema = z.object({
  logs: z.array(workoutLogSchema),
  mealDays: z.array(mealDaySchema).nullable(),
  stepDays: z.array(stepDaySchema).nullable(),
});
export type ClientActivity = z.infer<typeof clientActivitySchema>;
