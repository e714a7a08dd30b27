import { z } from 'zod';
import { createDecimalTextSchema, roundTo } from '../numbers';
import { hasKnownMacros, macrosSchema, mapMacroKeys, scaleMacros } from './macros';

export const KILOJOULES_PER_KCAL = 4.184;

export const nutritionFactsSchema = z.object({
  /** As printed, such as `1 bar`. Empty when unknown. */
  servingSize: z.string().trim().max(60),
  servingGrams: z.number().min(0.1).max(5000).nullable(),
  macrosPerServing: macrosSchema,
});
export type NutritionFacts = z.infer<typeof nutritionFactsSchema>;

/** A nutrition panel as typed: per serving or per 100 g, in kcal or kJ. */
export const nutritionFormSchema = z
  .object({
    basis: z.enum(['serving', 'per100Grams']),
    energyUnit: z.enum(['kcal', 'kJ']),
    servingSize: nutritionFactsSchema.shape.servingSize,
    servingGrams: createDecimalTextSchema(nutritionFactsSchema.shape.servingGrams),
    energy: createDecimalTextSchema(macrosSchema.shape.kcal),
    protein: createDecimalTextSchema(macrosSchema.shape.protein),
    carbs: createDecimalTextSchema(macrosSchema.shape.carbs),
    fat: createDecimalTextSchema(macrosSchema.shape.fat),
    fiber: createDecimalTextSchema(macrosSchema.shape.fiber),
  })
  .transform((form): NutritionFacts => {
    const isPer100Grams = form.basis === 'per100Grams';
    const servingGrams = form.servingGrams ?? (isPer100Grams ? 100 : null);
    const energyDivisor = form.energyUnit === 'kJ' ? KILOJOULES_PER_KCAL : 1;
    const kcal = form.energy === null ? null : form.energy / energyDivisor;
    const scaled = scaleMacros({ ...form, kcal }, isPer100Grams ? (servingGrams ?? 100) / 100 : 1);
    const hasUnweighedServing = isPer100Grams && form.servingGrams === null;
    return {
      servingSize: hasUnweighedServing ? '100 g' : form.servingSize,
      servingGrams,
      macrosPerServing: mapMacroKeys((key) =>
        scaled[key] === null ? null : roundTo(scaled[key], 1),
      ),
    };
  })
  .refine((facts) => hasKnownMacros(facts.macrosPerServing), {
    path: ['energy'],
    error: 'nutritionEmpty',
  })
  .refine((facts) => macrosSchema.safeParse(facts.macrosPerServing).success, {
    path: ['energy'],
    error: 'nutritionTooLarge',
  });
export type NutritionForm = z.input<typeof nutritionFormSchema>;

export function toNutritionForm(facts: NutritionFacts | null): NutritionForm {
  const { kcal, ...macronutrients } = mapMacroKeys((key) =>
    String(facts?.macrosPerServing[key] ?? ''),
  );
  return {
    basis: 'serving',
    energyUnit: 'kcal',
    servingSize: facts?.servingSize ?? '',
    servingGrams: String(facts?.servingGrams ?? ''),
    energy: kcal,
    ...macronutrients,
  };
}
