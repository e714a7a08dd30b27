import { getGenericFood } from '../genericFoods';
import type { KnownMacros, PlannedIngredient } from '../mealPlans';
import { roundTo } from '../numbers';
import { MACRO_KEYS, mapMacroKeys, type Macros } from '../nutrition';
import { INGREDIENTS, type IngredientId } from './ingredients';

export interface RecipeIngredient extends PlannedIngredient {
  id: IngredientId;
}

const macrosByIngredientId = new Map<IngredientId, Macros>();

export function getMacrosPer100Grams(id: IngredientId): Macros {
  const cachedMacros = macrosByIngredientId.get(id);
  if (cachedMacros) return cachedMacros;
  const { usdaNumber } = INGREDIENTS[id];
  const food = getGenericFood(usdaNumber);
  if (!food) throw new Error(`USDA food ${usdaNumber} of ingredient ${id} is not in the catalog.`);
  macrosByIngredientId.set(id, food.macrosPer100Grams);
  return food.macrosPer100Grams;
}

export function measureIngredient(id: IngredientId, quantity: number): RecipeIngredient {
  const { name, aisle, unit, gramsPerUnit } = INGREDIENTS[id];
  return { id, name, aisle, quantity, unit, grams: roundTo(quantity * gramsPerUnit, 1) };
}

/** A value that USDA does not give, such as the fiber of tempeh, adds nothing. */
export function computeMacros(ingredients: readonly RecipeIngredient[]): KnownMacros {
  const totals = mapMacroKeys(() => 0);
  for (const { id, grams } of ingredients) {
    const macros = getMacrosPer100Grams(id);
    for (const key of MACRO_KEYS) totals[key] += ((macros[key] ?? 0) * grams) / 100;
  }
  return mapMacroKeys((key) => roundTo(totals[key], key === 'kcal' ? 0 : 1));
}
