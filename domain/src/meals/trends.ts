import type { LocalDate } from '../dates';
import { sumBy } from '../numbers';
import { MACRO_KEYS, UNKNOWN_MACROS } from '../nutrition';
import { getDayTotals } from './dayTotals';
import type { MealEntry } from './mealEntry';

export const TREND_METRICS = [...MACRO_KEYS, 'additiveCount', 'flagCount'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

/** Every metric is null on a day without entries. */
export type TrendDay = { date: LocalDate } & Record<TrendMetric, number | null>;

export function listTrendDays(
  entries: readonly MealEntry[],
  dates: readonly LocalDate[],
): TrendDay[] {
  return dates.map((date) => {
    const dayEntries = entries.filter((entry) => entry.date === date);
    if (dayEntries.length === 0) {
      return { date, ...UNKNOWN_MACROS, additiveCount: null, flagCount: null };
    }
    const { macros, ...counts } = getDayTotals(dayEntries);
    return { date, ...macros, ...counts };
  });
}

/** Averages the days that have a value. `today` is unfinished, so it counts only when alone. */
export function getDailyAverage(
  days: readonly TrendDay[],
  metric: TrendMetric,
  today: LocalDate,
): number | null {
  const knownDays = days.filter((day) => day[metric] !== null);
  const finishedDays = knownDays.filter(({ date }) => date < today);
  const averagedDays = finishedDays.length > 0 ? finishedDays : knownDays;
  if (averagedDays.length === 0) return null;
  return sumBy(averagedDays, (day) => day[metric] ?? 0) / averagedDays.length;
}
