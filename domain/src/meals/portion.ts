import { z } from 'zod';
import { clampValue } from '../numbers';
import { type Macros, scaleMacros } from '../nutrition';
import { type Food, foodSchema } from './food';

const SERVINGS_RANGE = { min: 0.25, max: 20 };
const GRAMS_RANGE = { min: 0.1, max: 5000 };
const GRAMS_STEP = 10;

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

export type AmountUnit = 'servings' | 'grams';

export interface Amount {
  value: number;
  unit: AmountUnit;
}

export function getAmount({ servings, grams }: Portion): Amount {
  return grams === null ? { value: servings, unit: 'servings' } : { value: grams, unit: 'grams' };
}

/** An amount in grams leaves a `portion` without `servingGrams` unchanged. */
export function resizePortion(portion: Portion, { value, unit }: Amount): Portion {
  if (unit === 'servings') return { ...portion, servings: value, grams: null };
  if (portion.servingGrams === null) return portion;
  return { ...portion, servings: value / portion.servingGrams, grams: value };
}

/** Returns the next stepper value: tens of grams, quarters up to one serving, then whole servings. */
export function stepAmount({ value, unit }: Amount, direction: 1 | -1): number {
  const isFraction = direction === 1 ? value < 1 : value <= 1;
  const servingsStep = isFraction ? SERVINGS_RANGE.min : 1;
  const step = unit === 'grams' ? GRAMS_STEP : servingsStep;
  const stepCount = direction === 1 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  const { min, max } = unit === 'grams' ? { ...GRAMS_RANGE, min: 1 } : SERVINGS_RANGE;
  return clampValue(stepCount * step, min, max);
}
