import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

/** A calendar date without a time zone, as `yyyy-MM-dd`. Sorts as a string. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** Returns the date of `time` in the device's time zone. */
export function toLocalDate(time: number | Date): LocalDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function listLocalDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(startDate, index));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(date)));
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return toLocalDate(addMonths(startOfMonth(parseLocalDate(date)), monthOffset));
}

/** Tells whether `date` is the current date in some time zone (UTC-12 to UTC+14). */
export function isCurrentLocalDate(date: LocalDate, now: number): boolean {
  const getDateAtOffset = (hours: number): LocalDate =>
    new Date(now + hours * HOUR_MS).toISOString().slice(0, 10);
  return date >= getDateAtOffset(-12) && date <= getDateAtOffset(14);
}
