import type { MealPlanContent, PlannedMeal } from '../mealPlans';
import { createRandomSource } from '../numbers';
import { fitDay } from './fitDay';
import { listMealOptions, type MealOption } from './mealOptions';
import type { MealPlanResult } from './mealPlanResult';
import {
  createPlanningContext,
  type MealPlanProfile,
  type PlanningContext,
} from './planningContext';
import { rankRecipes } from './rankRecipes';

interface MealSwapInput {
  plan: MealPlanContent;
  dayIndex: number;
  mealIndex: number;
  profile: MealPlanProfile;
  seed: number;
}

/** High enough that another meal's portion changes only when the day would miss its targets. */
const RESIZE_COST = 20;
/** A recipe that was swapped out returns only when little else fits. */
const SWAPPED_OUT_COST = 30;

/** Offers `meal` as it is, then its other portions. A recipe that left the catalog has none. */
function listResizeOptions(
  meal: PlannedMeal,
  { candidates, targets }: PlanningContext,
): MealOption[] {
  const recipe = candidates.find(({ id }) => id === meal.recipeId);
  const options = recipe ? listMealOptions({ recipe, cost: RESIZE_COST }, targets) : [];
  return [{ meal, mainIngredientIds: recipe?.mainIngredientIds ?? [], cost: 0 }, ...options];
}

/**
 * Replaces one meal with a different recipe and keeps every guarantee of `planMeals`. The day's
 * other meals keep their recipes, and their portions too unless the targets need a change.
 */
export function swapMeal({
  plan,
  dayIndex,
  mealIndex,
  profile,
  seed,
}: MealSwapInput): MealPlanResult {
  const meals = plan.days[dayIndex]?.meals ?? [];
  const swappedMeal = meals[mealIndex];
  if (!swappedMeal) {
    throw new RangeError(`plan has no meal at dayIndex ${dayIndex}, mealIndex ${mealIndex}.`);
  }
  const context = createPlanningContext(plan.request, profile);
  const alternatives = rankRecipes(context, { days: plan.days, dayIndex }, createRandomSource(seed))
    .filter(({ recipe }) => recipe.slot === swappedMeal.slot)
    .filter(({ recipe }) => meals.every(({ recipeId }) => recipeId !== recipe.id))
    .map(({ recipe, cost }) => ({
      recipe,
      cost: cost + (plan.swappedOutRecipeIds.includes(recipe.id) ? SWAPPED_OUT_COST : 0),
    }))
    .flatMap((rankedRecipe) => listMealOptions(rankedRecipe, context.targets));
  const optionsByMeal = meals.map((meal, index) =>
    index === mealIndex ? alternatives : listResizeOptions(meal, context),
  );
  const fittedDay = fitDay(optionsByMeal, context.targets);
  if (!fittedDay?.isOnTarget) return { plan: null, failure: { cause: 'noAlternative' } };
  const days = plan.days.map((day, index) =>
    index === dayIndex ? { meals: fittedDay.meals } : day,
  );
  const swappedOutRecipeIds = [...new Set([...plan.swappedOutRecipeIds, swappedMeal.recipeId])];
  return { plan: { ...plan, days, swappedOutRecipeIds }, failure: null };
}
