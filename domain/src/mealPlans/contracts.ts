import { z } from 'zod';
import { defineContract, idSchema } from '../contracts';
import { localDateSchema } from '../dates';
import { AI_FUNCTION_TIMEOUT_SECONDS } from '../pro';
import { mealPlanSchema } from './mealPlan';
import { mealPlanRequestSchema } from './mealPlanRequest';

export const generateMealPlanContract = defineContract({
  name: 'generateMealPlan',
  request: z.object({ request: mealPlanRequestSchema, startDate: localDateSchema }),
  response: mealPlanSchema,
  timeoutSeconds: AI_FUNCTION_TIMEOUT_SECONDS,
});

/** Replaces one meal. The day's other meals may be resized to keep its targets. */
export const swapMealContract = defineContract({
  name: 'swapMeal',
  request: z.object({
    planId: idSchema,
    dayIndex: z.int().nonnegative(),
    mealIndex: z.int().nonnegative(),
  }),
  response: mealPlanSchema,
});
