import { sumBy } from '../../numbers';
import {
  getMacronutrientKcal,
  KCAL_PER_GRAM,
  MACRO_KEYS,
  type MacroKey,
  type Macros,
  mapMacroKeys,
  UNKNOWN_MACROS,
} from '../../nutrition';
import type { Reading } from './readings';

/** Panels round each figure, and foods differ from the general factors. */
const ENERGY_TOLERANCE = { kcal: 9, share: 0.12 };
const WEIGHT_TOLERANCE = { grams: 1.5, share: 0.4 };
/** Stands in for an unknown serving weight. */
const MAX_NUTRIENT_GRAMS = 200;

type Readings = Record<MacroKey, Reading>;

function fitsServingWeight(
  { kcal, protein, carbs, fat, fiber }: Macros,
  servingGrams: number,
): boolean {
  // A serving in milliliters of a syrup weighs more grams than that.
  const maxGrams = servingGrams * (1 + WEIGHT_TOLERANCE.share) + WEIGHT_TOLERANCE.grams;
  const grams = (protein ?? 0) + (fat ?? 0) + Math.max(carbs ?? 0, fiber ?? 0);
  return grams <= maxGrams && (kcal ?? 0) <= maxGrams * KCAL_PER_GRAM.fat;
}

export function fitsEnergy({ kcal, protein, carbs, fat, fiber }: Macros): boolean {
  if (kcal === null) return true;
  const computedKcal = getMacronutrientKcal({ protein, carbs, fat });
  const tolerance = ENERGY_TOLERANCE.kcal + ENERGY_TOLERANCE.share * kcal;
  // North American panels count fiber among the carbohydrates; others list it apart.
  const minKcal = computedKcal - Math.min(fiber ?? 0, carbs ?? 0) * KCAL_PER_GRAM.carbs - tolerance;
  const maxKcal = computedKcal + (fiber ?? 0) * KCAL_PER_GRAM.fiber + tolerance;
  return kcal >= minKcal && (kcal <= maxKcal || [protein, carbs, fat].includes(null));
}

function listCombinations(readings: Readings): Macros[] {
  return MACRO_KEYS.filter((key) => readings[key].values.length > 0).reduce(
    (combinations, key) =>
      combinations.flatMap((macros) =>
        readings[key].values.map((value) => ({ ...macros, [key]: value })),
      ),
    [UNKNOWN_MACROS],
  );
}

/**
 * Picks the most literal values that agree with the energy and the serving weight. When none do,
 * each value that may be the misread one becomes unknown.
 */
export function resolveMacros(readings: Readings, servingGrams: number | null): Macros {
  const isConsistent = (macros: Macros): boolean =>
    fitsEnergy(macros) && fitsServingWeight(macros, servingGrams ?? MAX_NUTRIENT_GRAMS);
  const literal = mapMacroKeys((key) => readings[key].literalValue);
  const countRepairs = (macros: Macros): number =>
    sumBy(MACRO_KEYS, (key) => Number(macros[key] !== literal[key]));
  const [best, ...others] = listCombinations(readings)
    .filter(isConsistent)
    .sort((first, second) => countRepairs(first) - countRepairs(second));
  if (best) {
    const ties = others.filter((macros) => countRepairs(macros) === countRepairs(best));
    return mapMacroKeys((key) => (ties.every((tie) => tie[key] === best[key]) ? best[key] : null));
  }

  const unconfirmedKeys = MACRO_KEYS.filter((key) => !readings[key].isConfirmed);
  const suspectKeys = unconfirmedKeys.filter((key) => isConsistent({ ...literal, [key]: null }));
  const unknownKeys = suspectKeys.length > 0 ? suspectKeys : unconfirmedKeys;
  return mapMacroKeys((key) => (unknownKeys.includes(key) ? null : literal[key]));
}
