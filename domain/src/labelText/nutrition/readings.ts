import type { MacroKey } from '../../nutrition';
import type { ColumnLayout } from './columns';
import type { Amount } from './rows';

/** The US and Canadian daily values in grams, before and since 2016. */
const DAILY_VALUES: Partial<Record<MacroKey, number[]>> = {
  fat: [65, 75, 78],
  carbs: [275, 300],
  fiber: [25, 28],
};

/** As a share of the serving's value. Scaling multiplies the rounding error of that for 100 g. */
const COLUMN_TOLERANCE = 0.05;

/** What a row may say about one serving. */
export interface Reading {
  /** Empty when the value is unknown. */
  values: number[];
  /** The one of `values` that needs no repair. null when the row favors none of them. */
  literalValue: number | null;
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

/** Returns the amount in the column at `columnIndex`, which is null when the panel lacks it. */
function getColumnAmount(
  amounts: Amount[],
  columnIndex: number | null,
  { hasSecondColumn }: ColumnLayout,
): Amount | undefined {
  if (columnIndex === null) return undefined;
  const isFirstCellLost = hasSecondColumn && amounts.length === 1 && amounts[0]?.followsEmptyCell;
  return amounts[isFirstCellLost ? columnIndex - 1 : columnIndex];
}

/** Scales an amount for 100 g to the serving. */
function listScaledValues(
  key: MacroKey,
  amount: Amount | undefined,
  servingGrams: number | null,
): number[] {
  if (servingGrams === null) return [];
  return listPossibleValues(key, amount).map((value) => (value * servingGrams) / 100);
}

/** The energy often has a row without a name, in which a single amount may be of either column. */
function readLoneEnergy(amount: Amount | undefined, layout: ColumnLayout): Reading {
  const printed = layout.servingIndex === null ? [] : listPossibleValues('kcal', amount);
  const scaled =
    layout.per100GramsIndex === null ? [] : listScaledValues('kcal', amount, layout.servingGrams);
  return { values: [...printed, ...scaled], literalValue: null, isConfirmed: false };
}

export function readRow(key: MacroKey, row: Amount[], layout: ColumnLayout): Reading {
  const amounts = omitPercentages(row);
  if (key === 'kcal' && layout.hasSecondColumn && amounts.length === 1)
    return readLoneEnergy(amounts[0], layout);

  const printed = listPossibleValues(key, getColumnAmount(amounts, layout.servingIndex, layout));
  const per100Amount = getColumnAmount(amounts, layout.per100GramsIndex, layout);
  const scaled = listScaledValues(key, per100Amount, layout.servingGrams);
  const percent = row.find(({ unit }) => unit === '%')?.value ?? null;

  const confirmedValues = printed.filter(
    (value) =>
      scaled.some(
        (other) => Math.abs(other - value) <= getRoundingError(value) + COLUMN_TOLERANCE * value,
      ) ||
      (percent !== null && matchesDailyValue(key, value, percent)),
  );
  const isConfirmed = confirmedValues.length > 0;
  const values = isConfirmed ? confirmedValues : [...printed, ...scaled];
  if (isConfirmed || printed.length === 0)
    return { values, literalValue: values[0] ?? null, isConfirmed };

  const doColumnsConflict = scaled.length > 0;
  // The energy is no check on fiber, so a contradiction within its row cannot be settled.
  if (key === 'fiber' && (doColumnsConflict || percent !== null))
    return { values: [], literalValue: null, isConfirmed };
  return { values, literalValue: doColumnsConflict ? null : (values[0] ?? null), isConfirmed };
}
