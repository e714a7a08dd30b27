import { z } from 'zod';
import { sumBy } from '../numbers';

export const MACRONUTRIENTS = ['protein', 'carbs', 'fat', 'fiber'] as const;
export type Macronutrient = (typeof MACRONUTRIENTS)[number];

export const MACRO_KEYS = ['kcal', ...MACRONUTRIENTS] as const;
export type MacroKey = (typeof MACRO_KEYS)[number];

const gramsSchema = z.number().min(0).max(5000).nullable();

/** Energy in kcal, the rest in grams. null is an unknown value, never 0. */
export const macrosSchema = z.object({
  kcal: z.number().min(0).max(50_000).nullable(),
  protein: gramsSchema,
  carbs: gramsSchema,
  fat: gramsSchema,
  fiber: gramsSchema,
});
export type Macros = z.infer<typeof macrosSchema>;

export function mapMacroKeys<Value>(getValue: (key: MacroKey) => Value): Record<MacroKey, Value> {
  return {
    kcal: getValue('kcal'),
    protein: getValue('protein'),
    carbs: getValue('carbs'),
    fat: getValue('fat'),
    fiber: getValue('fiber'),
  };
}

export const UNKNOWN_MACROS: Macros = mapMacroKeys(() => null);

export function hasKnownMacros(macros: Macros): boolean {
  return MACRO_KEYS.some((key) => macros[key] !== null);
}

export function scaleMacros(macros: Macros, factor: number): Macros {
  return mapMacroKeys((key) => (macros[key] === null ? null : macros[key] * factor));
}

/** Sums the known values. A sum is unknown only when there are items and none has the value. */
export function sumMacros(items: readonly Macros[]): Macros {
  return mapMacroKeys((key) => {
    const isUnknown = items.length > 0 && items.every((macros) => macros[key] === null);
    return isUnknown ? null : sumBy(items, (macros) => macros[key] ?? 0);
  });
}

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9, fiber: 2 };

/** Adds nothing for fiber, which `carbs` usually includes, or for an unknown value. */
export function getMacronutrientKcal(macros: Pick<Macros, 'protein' | 'carbs' | 'fat'>): number {
  return sumBy(
    ['protein', 'carbs', 'fat'] as const,
    (key) => (macros[key] ?? 0) * KCAL_PER_GRAM[key],
  );
}
