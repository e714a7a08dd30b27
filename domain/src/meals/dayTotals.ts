import { sumBy } from '../numbers';
import { type Macros, sumMacros } from '../nutrition';
import type { ProcessingLevel } from '../products';
import { getPortionMacros, type Portion } from './portion';

interface DayTotals {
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

export interface AdditiveOccurrence {
  additiveId: string;
  isFlagged: boolean;
  /** The entries that contain the additive. */
  entries: Portion[];
}

export function listAdditiveOccurrences(entries: readonly Portion[]): AdditiveOccurrence[] {
  const additiveIds = new Set(entries.flatMap((entry) => entry.additiveIds));
  return [...additiveIds].map((additiveId) => ({
    additiveId,
    isFlagged: entries.some((entry) => entry.flaggedIngredientIds.includes(additiveId)),
    entries: entries.filter((entry) => entry.additiveIds.includes(additiveId)),
  }));
}

/** With `level` null, counts the entries that have no label. */
export function countByProcessingLevel(
  entries: readonly Portion[],
  level: ProcessingLevel | null,
): number {
  return entries.filter((entry) => entry.processingLevel === level).length;
}
