import { addLocalDays, countDaysBetween, type LocalDate } from '../dates';

/** Five years of logging every other day. Older ranges are dropped. */
const MAX_RANGE_COUNT = 1000;

/** Consecutive dates; both ends are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** The dates that have a meal entry. A trigger maintains it, so a streak of any length is one read. */
export interface LoggedDates {
  /** Ascending, with a gap between any two. */
  ranges: DateRange[];
}

export function getLoggedDatesPath(userId: string): string {
  return `users/${userId}/mealSummaries/loggedDates`;
}

function findRange(ranges: readonly DateRange[], date: LocalDate): DateRange | undefined {
  return ranges.findLast(({ start, end }) => start <= date && date <= end);
}

export function includesDate(ranges: readonly DateRange[], date: LocalDate): boolean {
  return findRange(ranges, date) !== undefined;
}

export function addDate(ranges: DateRange[], date: LocalDate): DateRange[] {
  if (includesDate(ranges, date)) return ranges;
  const start = findRange(ranges, addLocalDays(date, -1))?.start ?? date;
  const end = findRange(ranges, addLocalDays(date, 1))?.end ?? date;
  return [
    ...ranges.filter((range) => range.end < start),
    { start, end },
    ...ranges.filter((range) => range.start > end),
  ].slice(-MAX_RANGE_COUNT);
}

export function removeDate(ranges: DateRange[], date: LocalDate): DateRange[] {
  const splitRange = findRange(ranges, date);
  if (!splitRange) return ranges;
  const remainders = [
    { start: splitRange.start, end: addLocalDays(date, -1) },
    { start: addLocalDays(date, 1), end: splitRange.end },
  ].filter(({ start, end }) => start <= end);
  return ranges.flatMap((range) => (range === splitRange ? remainders : range));
}

/** Counts the consecutive logged days up to `today`, or up to yesterday while today has no entry. */
export function countStreakDays(ranges: readonly DateRange[], today: LocalDate): number {
  const lastDate = includesDate(ranges, today) ? today : addLocalDays(today, -1);
  const range = findRange(ranges, lastDate);
  return range ? countDaysBetween(range.start, lastDate) + 1 : 0;
}

/**
 * Applies what a device knows to the server's `ranges`. Each of `entryDates` is logged. Any other
 * of `loadedDates`, whose entries the device has, is not.
 */
export function overlayLoggedDates(
  ranges: DateRange[],
  entryDates: ReadonlySet<LocalDate>,
  loadedDates: ReadonlySet<LocalDate>,
): DateRange[] {
  const emptyDates = [...loadedDates].filter((date) => !entryDates.has(date));
  return [...entryDates].reduce(addDate, emptyDates.reduce(removeDate, ranges));
}
