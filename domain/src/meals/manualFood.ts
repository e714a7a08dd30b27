import { z } from 'zod';
import { createDecimalTextSchema, roundTo } from '../numbers';
import { getMacronutrientKcal, type Macros, macrosSchema, mapMacroKeys } from '../nutrition';
import { MAX_PRODUCT_NAME_LENGTH } from '../products';
import type { Food } from './food';

export type ManualFood = Pick<Food, 'name' | 'macros'>;

function fillMissingKcal(macros: Macros): Macros {
  const { kcal, protein, carbs, fat } = macros;
  if (kcal !== null || protein === null || carbs === null || fat === null) return macros;
  return { ...macros, kcal: getMacronutrientKcal({ protein, carbs, fat }) };
}

/** A quick add as typed. Empty calories are derived when protein, carbs and fat are all given. */
export const manualFoodFormSchema = z
  .object({
    name: z.string().trim().max(MAX_PRODUCT_NAME_LENGTH),
    ...mapMacroKeys((key) => createDecimalTextSchema(macrosSchema.shape[key])),
  })
  .transform(({ name, ...macros }): ManualFood => ({ name, macros: fillMissingKcal(macros) }))
  .refine(({ macros }) => macrosSchema.safeParse(macros).success, {
    path: ['kcal'],
    error: 'nutritionTooLarge',
  });
type ManualFoodForm = z.input<typeof manualFoodFormSchema>;

export function toManualFoodForm({ name, macros }: ManualFood): ManualFoodForm {
  return {
    name,
    ...mapMacroKeys((key) => (macros[key] === null ? '' : String(roundTo(macros[key], 1)))),
  };
}
