import { z } from 'zod';
import { profileSchema } from '../accounts';
import { macrosSchema, mapMacroKeys } from '../nutrition';

export const MAX_PLAN_DAYS = 7;
const MAX_DISLIKES_LENGTH = 200;

const CUISINES = ['mediterranean', 'asian', 'mexican', 'homestyle'] as const;
export type Cuisine = (typeof CUISINES)[number];

export const MEAL_PREFERENCES = ['quick', 'plantForward', 'highFiber', ...CUISINES] as const;
export type MealPreference = (typeof MEAL_PREFERENCES)[number];

export const knownMacrosSchema = z.object(mapMacroKeys((key) => macrosSchema.shape[key].unwrap()));
export type KnownMacros = z.infer<typeof knownMacrosSchema>;

export const mealPlanRequestSchema = z.object({
  dayCount: z.int().min(1).max(MAX_PLAN_DAYS),
  /** Favored where the targets allow. `dislikes` and `restrictions` always hold. */
  preferences: z.array(z.enum(MEAL_PREFERENCES)).max(MEAL_PREFERENCES.length),
  /** Free text, such as `mushrooms, no spicy food`. */
  dislikes: z.string().trim().max(MAX_DISLIKES_LENGTH),
  restrictions: profileSchema.shape.restrictions,
  /** For one day. */
  targets: knownMacrosSchema,
});
export type MealPlanRequest = z.infer<typeof mealPlanRequestSchema>;
