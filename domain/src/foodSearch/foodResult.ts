import type { LocalDate } from '../dates';
import {
  buildPortion,
  type Food,
  getAmount,
  getFoodKey,
  type MealEntry,
  type Portion,
  resizePortion,
} from '../meals';
import { hasKnownMacros } from '../nutrition';

export interface FoodResult {
  /** From getFoodKey. */
  id: string;
  /** The last logged amount, or else one serving. */
  portion: Portion;
  lastLoggedDate: LocalDate | null;
}

/** A `food` without nutrition takes the values that the user typed for `lastEntry`. */
export function buildFoodResult(food: Food, lastEntry: MealEntry | null): FoodResult {
  const id = getFoodKey(food);
  if (!lastEntry) return { id, portion: buildPortion(food, 'search'), lastLoggedDate: null };
  const { servingSize, servingGrams, macros } = hasKnownMacros(food.macros) ? food : lastEntry;
  const portion = buildPortion({ ...food, servingSize, servingGrams, macros }, 'search');
  return {
    id,
    portion: resizePortion(portion, getAmount(lastEntry)),
    lastLoggedDate: lastEntry.date,
  };
}

/** Nutrition is asked for only the first time that a product without it is logged. */
export function shouldAskForNutrition({ portion, lastLoggedDate }: FoodResult): boolean {
  return portion.productId !== null && lastLoggedDate === null && !hasKnownMacros(portion.macros);
}
