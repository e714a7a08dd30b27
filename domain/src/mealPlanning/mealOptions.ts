import type { PlannedMeal } from '../mealPlans';
import { listPortions, type IngredientId } from '../recipes';
import { isInRange, type DayTargets } from './dayTargets';
import type { RankedRecipe } from './rankRecipes';

/** One portion of one recipe that a meal of the day can take. */
export interface MealOption {
  meal: PlannedMeal;
  /** Two meals that share one of these feel repetitive on the same day. */
  mainIngredientIds: readonly IngredientId[];
  /** Lower is better. */
  cost: number;
}

/** A meal's calories, relative to its slot's share of the day. */
const MEAL_SIZE_RANGE = { min: 0.6, max: 1.45 };
const COSTS = { sizeDeviation: 10, adjustedProtein: 0.3 };

/** Lists the portions of `recipe` that suit its slot, best first. */
export function listMealOptions({ recipe, cost }: RankedRecipe, targets: DayTargets): MealOption[] {
  const slotKcal = targets.kcalBySlot[recipe.slot];
  return listPortions(recipe)
    .filter(({ meal }) => isInRange(meal.macros.kcal / slotKcal, MEAL_SIZE_RANGE))
    .map(({ meal, hasAdjustedProtein }) => ({
      meal,
      mainIngredientIds: recipe.mainIngredientIds,
      cost:
        cost +
        COSTS.sizeDeviation * (meal.macros.kcal / slotKcal - 1) ** 2 +
        (hasAdjustedProtein ? COSTS.adjustedProtein : 0),
    }))
    .sort((first, second) => first.cost - second.cost);
}
