import type { AmountUnit, PlannedMeal } from '../mealPlans';
import {
  computeMacros,
  getMacrosPer100Grams,
  measureIngredient,
  type RecipeIngredient,
} from './measureIngredients';
import type { Recipe } from './recipeCatalog';

interface RecipePortion {
  meal: PlannedMeal;
  /** Whether the main protein was scaled apart from the other ingredients. */
  hasAdjustedProtein: boolean;
}

const SIZE_FACTORS = [0.6, 0.8, 1, 1.2, 1.4, 1.7, 2];
const PROTEIN_FACTORS = [1, 0.7, 1.4];

/** Vegetables and fruits below this energy density are scaled less, or they would fill the plate. */
const LOW_ENERGY_KCAL_PER_100_GRAMS = 55;

/** The quantities that a cook can measure: `smallQuantities`, then multiples of `increment`. */
const MEASURES: Partial<Record<AmountUnit, { smallQuantities: number[]; increment: number }>> = {
  cup: { smallQuantities: [1 / 4, 1 / 3, 2 / 3, 3 / 4, 1.25, 1.75], increment: 0.5 },
  tbsp: { smallQuantities: [0.5, 1.5], increment: 1 },
  tsp: { smallQuantities: [0.25, 0.5, 1.5], increment: 1 },
  oz: { smallQuantities: [0.5, 1.5, 2.5, 3.5], increment: 1 },
  scoop: { smallQuantities: [], increment: 0.5 },
  piece: { smallQuantities: [0.25], increment: 0.5 },
};
const WHOLE_NUMBER_MEASURE = { smallQuantities: [], increment: 1 };

const MAX_PROTEIN_QUANTITIES: Partial<Record<AmountUnit, number>> = {
  oz: 10,
  cup: 2,
  whole: 4,
  scoop: 2,
};

function roundToMeasure(quantity: number, unit: AmountUnit): number {
  const { smallQuantities, increment } = MEASURES[unit] ?? WHOLE_NUMBER_MEASURE;
  const nearestMultiple = Math.max(1, Math.round(quantity / increment)) * increment;
  return smallQuantities.reduce(
    (nearest, other) =>
      Math.abs(other - quantity) < Math.abs(nearest - quantity) ? other : nearest,
    nearestMultiple,
  );
}

function scaleIngredients(
  recipe: Recipe,
  sizeFactor: number,
  proteinFactor: number,
): RecipeIngredient[] {
  function scaleQuantity({ id, quantity, unit, aisle }: RecipeIngredient): number {
    if (id === recipe.mainProtein) {
      const maxQuantity = MAX_PROTEIN_QUANTITIES[unit] ?? Infinity;
      return Math.min(quantity * sizeFactor * proteinFactor, maxQuantity);
    }
    const isLowEnergyProduce =
      aisle === 'produce' && (getMacrosPer100Grams(id).kcal ?? 0) < LOW_ENERGY_KCAL_PER_100_GRAMS;
    return quantity * (isLowEnergyProduce ? Math.sqrt(sizeFactor) : sizeFactor);
  }
  return recipe.ingredients.map((ingredient) =>
    measureIngredient(ingredient.id, roundToMeasure(scaleQuantity(ingredient), ingredient.unit)),
  );
}

function buildPortion(recipe: Recipe, sizeFactor: number, proteinFactor: number): RecipePortion {
  const { id: recipeId, name, slot, minutes, steps } = recipe;
  const ingredients = scaleIngredients(recipe, sizeFactor, proteinFactor);
  const macros = computeMacros(ingredients);
  return {
    meal: { recipeId, name, slot, minutes, ingredients, steps, macros },
    hasAdjustedProtein: proteinFactor !== 1,
  };
}

const portionsByRecipe = new Map<Recipe, readonly RecipePortion[]>();

/** Lists the ways to serve `recipe`. Macros are those of the amounts after rounding. */
export function listPortions(recipe: Recipe): readonly RecipePortion[] {
  const cachedPortions = portionsByRecipe.get(recipe);
  if (cachedPortions) return cachedPortions;
  const proteinFactors = recipe.mainProtein ? PROTEIN_FACTORS : [1];
  const portions = proteinFactors.flatMap((proteinFactor) =>
    SIZE_FACTORS.map((sizeFactor) => buildPortion(recipe, sizeFactor, proteinFactor)),
  );
  portionsByRecipe.set(recipe, portions);
  return portions;
}
