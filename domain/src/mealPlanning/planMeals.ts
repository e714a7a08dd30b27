import { sumPlannedMacros, type MealPlanRequest, type PlannedDay } from '../mealPlans';
import { createRandomSource } from '../numbers';
import { MEAL_SLOTS } from '../nutrition';
import type { Recipe } from '../recipes';
import { meetsTargets, type DayTargets } from './dayTargets';
import { fitDay, type FittedDay } from './fitDay';
import { listMealOptions } from './mealOptions';
import type { MealPlanFailure, MealPlanResult } from './mealPlanResult';
import {
  createPlanningContext,
  findRequestFailure,
  type MealPlanProfile,
  type PlanningContext,
} from './planningContext';
import { rankRecipes, type RankedRecipe } from './rankRecipes';

export interface MealPlanInput {
  request: MealPlanRequest;
  profile: MealPlanProfile;
  seed: number;
}

/** Low enough that a model's choice is replaced only when the day would miss its targets. */
const MODEL_CHOICE_COST = -30;
/** A missed day is attributed to the protein target when its protein is off by more than this. */
const PROTEIN_CAUSE_MARGIN = 0.1;
const SUGGESTED_PROTEIN_INCREMENT = 5;

/** Assigns the allowed `modelRecipeIds` to days: the nth dinner among them goes to day n. */
function getModelRecipes(
  { candidates, targets }: PlanningContext,
  modelRecipeIds: readonly string[],
  dayIndex: number,
): Recipe[] {
  const recipes = modelRecipeIds.flatMap(
    (id) => candidates.find((recipe) => recipe.id === id) ?? [],
  );
  return MEAL_SLOTS.flatMap((slot) => {
    const mealCount = targets.slots.filter((mealSlot) => mealSlot === slot).length;
    return recipes
      .filter((recipe) => recipe.slot === slot)
      .slice(dayIndex * mealCount, (dayIndex + 1) * mealCount);
  });
}

function planDay(
  rankedRecipes: readonly RankedRecipe[],
  modelRecipes: readonly Recipe[],
  targets: DayTargets,
): FittedDay | null {
  const options = rankedRecipes
    .map(({ recipe, cost }) => ({
      recipe,
      cost: modelRecipes.includes(recipe) ? MODEL_CHOICE_COST : cost,
    }))
    .sort((first, second) => first.cost - second.cost)
    .flatMap((rankedRecipe) => listMealOptions(rankedRecipe, targets));
  const optionsByMeal = targets.slots.map((slot) =>
    options.filter(({ meal }) => meal.slot === slot),
  );
  return fitDay(optionsByMeal, targets);
}

/** Returns null when every one of `days` meets `targets`, and otherwise the cause. */
function validateDays(days: readonly PlannedDay[], targets: DayTargets): MealPlanFailure | null {
  const missedProteins = days
    .map(({ meals }) => sumPlannedMacros(meals))
    .filter((totals) => !meetsTargets(totals, targets))
    // A missed day may have traded calories for protein, so compare at the calorie target.
    .map(({ kcal, protein }) => (protein * targets.macros.kcal) / kcal);
  if (missedProteins.length === 0) return null;
  const lowestProtein = Math.min(...missedProteins);
  const highestProtein = Math.max(...missedProteins);
  if (lowestProtein < targets.macros.protein * (1 - PROTEIN_CAUSE_MARGIN)) {
    return { cause: 'proteinTooHigh', suggestedProtein: roundProtein(lowestProtein) };
  }
  if (highestProtein > targets.macros.protein * (1 + PROTEIN_CAUSE_MARGIN)) {
    return { cause: 'proteinTooLow', suggestedProtein: roundProtein(highestProtein) };
  }
  return { cause: 'tooFewRecipes' };
}

function roundProtein(grams: number): number {
  return Math.round(grams / SUGGESTED_PROTEIN_INCREMENT) * SUGGESTED_PROTEIN_INCREMENT;
}

/**
 * Plans `request.dayCount` days, each within its calorie and protein tolerance. `modelRecipeIds`
 * is a language model's choice in day order. Forbidden and unknown ids are dropped, and the
 * built-in selector fills every meal that is left.
 */
export function planMeals(
  { request, profile, seed }: MealPlanInput,
  modelRecipeIds: readonly string[] = [],
): MealPlanResult {
  const context = createPlanningContext(request, profile);
  const requestFailure = findRequestFailure(context);
  if (requestFailure) return { plan: null, failure: requestFailure };

  const getRandom = createRandomSource(seed);
  const days: PlannedDay[] = [];
  let hasModelChoice = false;
  for (let dayIndex = 0; dayIndex < request.dayCount; dayIndex += 1) {
    const modelRecipes = getModelRecipes(context, modelRecipeIds, dayIndex);
    const rankedRecipes = rankRecipes(context, { days, dayIndex }, getRandom);
    const meals = planDay(rankedRecipes, modelRecipes, context.targets)?.meals;
    if (!meals) return { plan: null, failure: { cause: 'tooFewRecipes' } };
    days.push({ meals });
    hasModelChoice ||= modelRecipes.some(({ id }) => meals.some(({ recipeId }) => recipeId === id));
  }

  const failure = validateDays(days, context.targets);
  if (failure) return { plan: null, failure };
  const selector = hasModelChoice ? 'model' : 'builtIn';
  return {
    plan: { request: context.request, selector, days, swappedOutRecipeIds: [] },
    failure: null,
  };
}
