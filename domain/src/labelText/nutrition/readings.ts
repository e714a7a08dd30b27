import type { MacroKey } from '../../nutrition';
import type { ColumnLayout } from './columns';
import type { Amount } from './rows';

/** The US and Canadian daily values in grams, before and since 2016. */
const DAILY_VALUES: Partial<Record<MacroKey, number[]>> = {
  fat: [65, 75, 78],
  carbs: [275, 300],
  fiber: [25, 28],
};

/** What a row may say about one serving. */
export interface Reading {
  /** The most literal first. Empty when the value is unknown. */
  values: number[];
  /** Whether a second figure of the row agrees with `values`. */
  isConfirmed: boolean;
}

export function omitPercentages(amounts: Amount[]): Amount[] {
  return amounts.filter(({ unit }) => unit !== '%');
}

/** The recognizer loses decimal points, so `35g` may be 3.5 g. */
function listPossibleValues(key: MacroKey, amount: Amount | undefined): number[] {
  if (!amount || amount.value === null) return [];
  const { value, digits, unit } = amount;
  if (key === 'kcal') return [value];
  if (unit !== 'g' && unit !== '') return [];
  if (/^0\d$/.test(digits)) return [value / 10];
  return /^\d{2,}$/.test(digits) ? [value, value / 10] : [value];
}

/** Half of the step to which a panel rounds `value`. */
function getRoundingError(value: number): number {
  return Number.isInteger(value) ? 0.55 : 0.15;
}

function matchesDailyValue(key: MacroKey, value: number, percent: number): boolean {
  return (DAILY_VALUES[key] ?? []).some(
    (dailyValue) => Math.abs((percent * dailyValue) / 100 - value) <= dailyValue / 200 + 0.5,
  );
}

export function readRow(key: MacroKey, amounts: Amount[], layout: ColumnLayout): Reading {
  const listColumnValues = (index: number | null): number[] =>
    index === null ? [] : listPossibleValues(key, omitPercentages(amounts)[index]);
  const { servingGrams } = layout;
  const printed = listColumnValues(layout.servingIndex);
  const scaled =
    servingGrams === null
      ? []
      : listColumnValues(layout.per100GramsIndex).map((value) => (value * servingGrams) / 100);
  const percent = amounts.find(({ unit }) => unit === '%')?.value ?? null;

  const confirmedValues = printed.filter(
    (value) =>
      scaled.some((other) => Math.abs(other - value) <= getRoundingError(value) + 0.03 * value) ||
      (percent !== null && matchesDailyValue(key, value, percent)),
  );
  if (confirmedValues.length > 0) return { values: confirmedValues, isConfirmed: true };
  // The energy is no check on fiber, so a contradiction within its row cannot be settled.
  const isContradicted =
    key === 'fiber' && printed.length > 0 && (scaled.length > 0 || percent !== null);
  return { values: isContradicted ? [] : [...printed, ...scaled], isConfirmed: false };
}
