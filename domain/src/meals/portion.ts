import { z } from 'zod';
import { type Macros, scaleMacros } from '../nutrition';
import { type Food, foodSchema } from './food';

export const SERVINGS_RANGE = { min: 0.25, max: 20 };
export const GRAMS_RANGE = { min: 0.1, max: 5000 };

export const servingsSchema = z.number().min(SERVINGS_RANGE.min).max(SERVINGS_RANGE.max);
export const gramsSchema = z.number().min(GRAMS_RANGE.min).max(GRAMS_RANGE.max);

/** An amount of a food. */
export const portionSchema = foodSchema.extend({
  /** Multiplies `macros`. Derived from `grams` when that is set, and then outside SERVINGS_RANGE too. */
  servings: z.number().positive(),
  /** The weight as entered. null when the amount was entered in servings. */
  grams: gramsSchema.nullable(),
  source: z.enum(['search', 'barcode', 'photo', 'plan', 'manual']),
});
export type Portion = z.infer<typeof portionSchema>;

/** Returns one serving of `food`. */
export function buildPortion(food: Food, source: Portion['source']): Portion {
  return { ...food, servings: 1, grams: null, source };
}

export function getPortionMacros({
  macros,
  servings,
}: Pick<Portion, 'macros' | 'servings'>): Macros {
  return scaleMacros(macros, servings);
}
