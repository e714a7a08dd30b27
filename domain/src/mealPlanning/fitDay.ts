import { sumPlannedMacros, type KnownMacros, type PlannedMeal } from '../mealPlans';
import { KCAL_PER_GRAM } from '../nutrition';
import { meetsTargets, type DayTargets, type Range } from './dayTargets';
import type { MealOption } from './mealOptions';

export interface FittedDay {
  meals: PlannedMeal[];
  isOnTarget: boolean;
}

/** Each round weighs a missed target more, so variety and even portions give way only as needed. */
const MISS_WEIGHTS = [1, 10, 100, 10_000];
/** A total counts as a miss from this fraction of its tolerance, which steers it inside. */
const MISS_THRESHOLD = 0.85;
const COSTS = {
  kcal: 0.8,
  protein: 1.5,
  carbsAndFat: 40,
  fiberShortfall: 1,
  fiberExcess: 40,
  repeatedIngredient: 4,
};
/** A quarter above the recommended 14 g per 1,000 kcal. Much more is hard to digest. */
const MAX_FIBER_GRAMS_PER_KCAL = 0.0175;
const MAX_FIBER_GRAMS = 45;
const MIN_IMPROVEMENT = 0.001;

/** Returns 0 in the middle of `range` and 1 at either end. */
function getDeviation(value: number, { min, max }: Range): number {
  return Math.abs(2 * value - min - max) / Math.max(max - min, 1);
}

/** The cost of a day that consists of `meal` and other meals that total `others`. */
function getDayCost(
  meal: KnownMacros,
  others: KnownMacros,
  targets: DayTargets,
  missWeight: number,
): number {
  const { kcal, carbs, fat, fiber } = targets.macros;
  const kcalDeviation = getDeviation(meal.kcal + others.kcal, targets.kcalRange);
  const proteinDeviation = getDeviation(meal.protein + others.protein, targets.proteinRange);
  const carbsDeviation = ((meal.carbs + others.carbs - carbs) * KCAL_PER_GRAM.carbs) / kcal;
  const fatDeviation = ((meal.fat + others.fat - fat) * KCAL_PER_GRAM.fat) / kcal;
  const fiberShortfall = Math.max(0, fiber - meal.fiber - others.fiber) / Math.max(fiber, 1);
  const maxFiber = Math.max(fiber, Math.min(kcal * MAX_FIBER_GRAMS_PER_KCAL, MAX_FIBER_GRAMS));
  const fiberExcess = Math.max(0, meal.fiber + others.fiber - maxFiber) / maxFiber;
  return (
    missWeight * Math.max(0, kcalDeviation - MISS_THRESHOLD) ** 2 +
    missWeight * Math.max(0, proteinDeviation - MISS_THRESHOLD) ** 2 +
    COSTS.kcal * kcalDeviation ** 2 +
    COSTS.protein * proteinDeviation ** 2 +
    COSTS.carbsAndFat * (carbsDeviation ** 2 + fatDeviation ** 2) +
    COSTS.fiberShortfall * fiberShortfall +
    COSTS.fiberExcess * fiberExcess ** 2
  );
}

/** Returns `selection` with the one change that lowers its cost most, or null if none does. */
function improveSelection(
  selection: readonly MealOption[],
  optionsByMeal: readonly (readonly MealOption[])[],
  targets: DayTargets,
  missWeight: number,
): MealOption[] | null {
  let bestSelection: MealOption[] | null = null;
  let bestImprovement = MIN_IMPROVEMENT;
  for (const [mealIndex, currentOption] of selection.entries()) {
    const others = selection.filter((_option, index) => index !== mealIndex);
    const otherMacros = sumPlannedMacros(others.map(({ meal }) => meal));
    const getCost = (option: MealOption): number =>
      option.cost +
      getDayCost(option.meal.macros, otherMacros, targets, missWeight) +
      COSTS.repeatedIngredient * countSimilarMeals(others, option);
    const currentCost = getCost(currentOption);
    for (const option of optionsByMeal[mealIndex] ?? []) {
      const improvement = currentCost - getCost(option);
      if (improvement <= bestImprovement || hasRecipe(others, option)) continue;
      bestImprovement = improvement;
      bestSelection = selection.map((other, index) => (index === mealIndex ? option : other));
    }
  }
  return bestSelection;
}

/**
 * Counts each pair of meals alike from both sides. Every improvement of one meal then lowers the
 * whole day's cost, so the search cannot cycle.
 */
function countSimilarMeals(selection: readonly MealOption[], option: MealOption): number {
  let count = 0;
  for (const { mainIngredientIds } of selection) {
    if (mainIngredientIds.some((id) => option.mainIngredientIds.includes(id))) count += 1;
  }
  return count;
}

function hasRecipe(selection: readonly MealOption[], option: MealOption): boolean {
  return selection.some(({ meal }) => meal.recipeId === option.meal.recipeId);
}

function selectFirstOptions(
  optionsByMeal: readonly (readonly MealOption[])[],
): MealOption[] | null {
  const selection: MealOption[] = [];
  for (const options of optionsByMeal) {
    const firstOption = options.find((option) => !hasRecipe(selection, option));
    if (!firstOption) return null;
    selection.push(firstOption);
  }
  return selection;
}

/**
 * Picks one option for each meal, no recipe twice, so that the day comes close to `targets`.
 * It is a local search from each meal's first option. Returns null if a meal has no option.
 */
export function fitDay(
  optionsByMeal: readonly (readonly MealOption[])[],
  targets: DayTargets,
): FittedDay | null {
  let selection = selectFirstOptions(optionsByMeal);
  if (!selection) return null;
  for (const missWeight of MISS_WEIGHTS) {
    let improvedSelection: MealOption[] | null = selection;
    while (improvedSelection) {
      selection = improvedSelection;
      improvedSelection = improveSelection(selection, optionsByMeal, targets, missWeight);
    }
    const meals = selection.map(({ meal }) => meal);
    if (meetsTargets(sumPlannedMacros(meals), targets)) return { meals, isOnTarget: true };
  }
  return { meals: selection.map(({ meal }) => meal), isOnTarget: false };
}
