import { z } from 'zod';
import { localDateSchema } from '../dates';
import { sumBy } from '../numbers';
import { MEAL_SLOTS, mapMacroKeys } from '../nutrition';
import { AMOUNT_UNITS } from './amounts';
import { knownMacrosSchema, mealPlanRequestSchema, type KnownMacros } from './mealPlanRequest';

/** In the order of a shopping list. */
export const AISLES = [
  'produce',
  'meatAndFish',
  'dairyAndEggs',
  'bakery',
  'grains',
  'cannedGoods',
  'frozen',
  'nutsAndDriedFruit',
  'pantry',
  'spices',
] as const;
export type Aisle = (typeof AISLES)[number];

const plannedIngredientSchema = z.object({
  id: z.string(),
  name: z.string(),
  aisle: z.enum(AISLES),
  quantity: z.number().positive(),
  unit: z.enum(AMOUNT_UNITS),
  grams: z.number().positive(),
});
export type PlannedIngredient = z.infer<typeof plannedIngredientSchema>;

/** One serving of a recipe, copied whole so that showing it needs no recipe catalog. */
const plannedMealSchema = z.object({
  recipeId: z.string(),
  name: z.string(),
  slot: z.enum(MEAL_SLOTS),
  minutes: z.int().positive(),
  ingredients: z.array(plannedIngredientSchema).min(1),
  steps: z.array(z.string()).min(1),
  macros: knownMacrosSchema,
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

/** `meals` is breakfast, lunch, dinner and one to three snacks. */
const plannedDaySchema = z.object({ meals: z.array(plannedMealSchema) });
export type PlannedDay = z.infer<typeof plannedDaySchema>;

export const mealPlanContentSchema = z.object({
  /** Holds the targets that the plan meets, which for a minor may be above those asked for. */
  request: mealPlanRequestSchema,
  selector: z.enum(['model', 'builtIn']),
  days: z.array(plannedDaySchema),
  swappedOutRecipeIds: z.array(z.string()),
});
export type MealPlanContent = z.infer<typeof mealPlanContentSchema>;

export const mealPlanSchema = mealPlanContentSchema.extend({
  id: z.string(),
  userId: z.string(),
  /** The date of `days[0]`. */
  startDate: localDateSchema,
  createdAt: z.int(),
});
export type MealPlan = z.infer<typeof mealPlanSchema>;

export function sumPlannedMacros(meals: readonly PlannedMeal[]): KnownMacros {
  return mapMacroKeys((key) => sumBy(meals, ({ macros }) => macros[key]));
}
