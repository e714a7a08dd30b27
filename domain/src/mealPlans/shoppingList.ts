import { roundTo, sumBy } from '../numbers';
import { TEASPOONS_PER_TABLESPOON, type Amount, type AmountUnit } from './amounts';
import { AISLES, type Aisle, type PlannedDay, type PlannedIngredient } from './mealPlan';

interface ShoppingListSection {
  aisle: Aisle;
  items: PlannedIngredient[];
}

interface UnitConversion {
  unit: AmountUnit;
  divisor: number;
  minQuantity: number;
}

const LARGER_UNITS: Partial<Record<AmountUnit, UnitConversion>> = {
  tsp: { unit: 'tbsp', divisor: TEASPOONS_PER_TABLESPOON, minQuantity: 3 },
  tbsp: { unit: 'cup', divisor: 16, minQuantity: 8 },
  oz: { unit: 'lb', divisor: 16, minQuantity: 16 },
};

const PURCHASE_INCREMENTS: Partial<Record<AmountUnit, number>> = { cup: 0.25, lb: 0.25, tsp: 0.5 };

/** Converts to the largest fitting unit and rounds up, so that nothing runs short. */
function toPurchaseAmount({ quantity, unit }: Amount): Amount {
  const conversion = LARGER_UNITS[unit];
  if (conversion && quantity >= conversion.minQuantity) {
    return toPurchaseAmount({ quantity: quantity / conversion.divisor, unit: conversion.unit });
  }
  const increment = PURCHASE_INCREMENTS[unit] ?? 1;
  // A sum of thirds can exceed a whole number by a floating-point error.
  return { quantity: Math.ceil(roundTo(quantity / increment, 6)) * increment, unit };
}

/** Totals the ingredients of `days`, grouped by aisle and sorted by name. */
export function buildShoppingList(days: readonly PlannedDay[]): ShoppingListSection[] {
  const ingredients = days.flatMap(({ meals }) => meals).flatMap((meal) => meal.ingredients);
  const ingredientsById = new Map(ingredients.map((ingredient) => [ingredient.id, ingredient]));
  const items = [...ingredientsById.values()]
    .map((ingredient): PlannedIngredient => {
      const uses = ingredients.filter(({ id }) => id === ingredient.id);
      const quantity = sumBy(uses, (use) => use.quantity);
      const grams = Math.ceil(sumBy(uses, (use) => use.grams));
      return { ...ingredient, ...toPurchaseAmount({ quantity, unit: ingredient.unit }), grams };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
  return AISLES.map((aisle) => ({
    aisle,
    items: items.filter((item) => item.aisle === aisle),
  })).filter((section) => section.items.length > 0);
}
