import type { KnownMacros } from '../mealPlans';
import { mapMacroKeys, type MealSlot } from '../nutrition';
import { MIN_KCAL_FOR_MINORS } from '../targets';

export const PLAN_KCAL_LIMITS = { minKcal: 1200, maxKcal: 4500 };

const KCAL_TOLERANCE = 0.05;
const PROTEIN_TOLERANCE = 0.15;

/** A day has one snack for each of these that its calorie target reaches. */
const SNACK_KCAL_THRESHOLDS = [0, 2200, 3200];
const SNACK_KCAL_SHARE = 0.11;
const MAIN_MEAL_KCAL_SHARES = { breakfast: 0.28, lunch: 0.34, dinner: 0.38 };

export interface Range {
  min: number;
  max: number;
}

export interface DayTargets {
  macros: KnownMacros;
  kcalRange: Range;
  proteinRange: Range;
  /** The slot of each meal of a day, in order. */
  slots: MealSlot[];
  kcalBySlot: Record<MealSlot, number>;
}

/** Raises the calories, and the carbs and fat that supply them, to the minimum for a minor. */
function removeDeficit(macros: KnownMacros): KnownMacros {
  if (macros.kcal >= MIN_KCAL_FOR_MINORS) return macros;
  const factor = MIN_KCAL_FOR_MINORS / Math.max(macros.kcal, PLAN_KCAL_LIMITS.minKcal);
  const { carbs, fat } = mapMacroKeys((key) => Math.round(macros[key] * factor));
  return { ...macros, kcal: MIN_KCAL_FOR_MINORS, carbs, fat };
}

export function getDayTargets(requestedMacros: KnownMacros, isMinor: boolean): DayTargets {
  const macros = isMinor ? removeDeficit(requestedMacros) : requestedMacros;
  const { kcal, protein } = macros;
  const snackCount = SNACK_KCAL_THRESHOLDS.filter((threshold) => kcal >= threshold).length;
  const mainMealsKcal = kcal * (1 - snackCount * SNACK_KCAL_SHARE);
  return {
    macros,
    kcalRange: {
      min: isMinor ? kcal : kcal * (1 - KCAL_TOLERANCE),
      max: kcal * (1 + KCAL_TOLERANCE),
    },
    proteinRange: {
      min: protein * (1 - PROTEIN_TOLERANCE),
      max: protein * (1 + PROTEIN_TOLERANCE),
    },
    slots: ['breakfast', 'lunch', 'dinner', ...Array<MealSlot>(snackCount).fill('snack')],
    kcalBySlot: {
      breakfast: mainMealsKcal * MAIN_MEAL_KCAL_SHARES.breakfast,
      lunch: mainMealsKcal * MAIN_MEAL_KCAL_SHARES.lunch,
      dinner: mainMealsKcal * MAIN_MEAL_KCAL_SHARES.dinner,
      snack: kcal * SNACK_KCAL_SHARE,
    },
  };
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function meetsTargets(totals: KnownMacros, targets: DayTargets): boolean {
  return (
    isInRange(totals.kcal, targets.kcalRange) && isInRange(totals.protein, targets.proteinRange)
  );
}
