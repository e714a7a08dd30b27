import { sumBy } from '../numbers';
import { type Macros, sumMacros } from '../nutrition';
import { getPortionMacros, type Portion } from './portion';

export interface DayTotals {
  macros: Macros;
  additiveCount: number;
  flagCount: number;
}

/** Macros are multiplied by servings. Additives and flags count once for each entry. */
export function getDayTotals(entries: readonly Portion[]): DayTotals {
  return {
    macros: sumMacros(entries.map(getPortionMacros)),
    additiveCount: sumBy(entries, (entry) => entry.additiveIds.length),
    flagCount: sumBy(entries, (entry) => entry.flaggedIngredientIds.length),
  };
}
