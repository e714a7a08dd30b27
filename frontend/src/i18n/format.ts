import {
  countDaysBetween,
  DAY_MS,
  HOUR_MS,
  type LocalDate,
  MINUTE_MS,
  parseLocalDate,
} from '@fuelmark/domain/dates';
import { roundTo } from '@fuelmark/domain/numbers';
import type { NutritionFacts } from '@fuelmark/domain/nutrition';
import { i18n } from '.';

const UNKNOWN_VALUE = '–';

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  fullDate: { month: 'short', day: 'numeric', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const numberFormat = new Intl.NumberFormat(i18n.language);
// Creating a DateTimeFormat is slow on Hermes, and a calendar formats a date in every cell.
const dateFormats: Record<string, Intl.DateTimeFormat> = {};

/** An unknown `value` is a dash. */
export function formatNumber(value: number | null, maxDecimalPlaces = 0): string {
  return value === null ? UNKNOWN_VALUE : numberFormat.format(roundTo(value, maxDecimalPlaces));
}

export function formatGrams(grams: number | null): string {
  return grams === null ? UNKNOWN_VALUE : `${formatNumber(grams)}${i18n.t('units.grams')}`;
}

export function formatDate(date: LocalDate | number, style: keyof typeof DATE_STYLES): string {
  const time = typeof date === 'string' ? parseLocalDate(date) : date;
  // A format keeps the time zone of its creation, and the device's zone can change.
  const key = `${style} ${new Date(time).getTimezoneOffset()}`;
  dateFormats[key] ??= new Intl.DateTimeFormat(i18n.language, DATE_STYLES[style]);
  return dateFormats[key].format(time);
}

/** "Today", "Yesterday", the weekday within the last week, or else the date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return i18n.t('time.today');
  if (dayCount === 1) return i18n.t('time.yesterday');
  return formatDate(date, dayCount > 0 && dayCount < 7 ? 'weekday' : 'fullDate');
}

/** "just now", "25 min ago", "2 h ago", "3 days ago", or after 30 days the date. */
export function formatRelativeTime(time: number, now: number): string {
  const elapsedMs = now - time;
  if (elapsedMs < MINUTE_MS) return i18n.t('time.justNow');
  if (elapsedMs < HOUR_MS)
    return i18n.t('time.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
  if (elapsedMs < DAY_MS)
    return i18n.t('time.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
  if (elapsedMs < 30 * DAY_MS)
    return i18n.t('time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
  return formatDate(time, 'fullDate');
}

const NO_BREAK_SPACE = '\u00a0';
/** A longer detail might not fit on one line with large text. */
const MAX_UNBROKEN_LENGTH = 12;

/** Joins the non-empty `parts` with a middle dot. A short one, like "rest 30 s", does not wrap. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts
    .flatMap((part) => part || [])
    .map((part) =>
      part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', NO_BREAK_SPACE),
    )
    .join(' · ');
}

/** "1 bar (40 g)". Empty when neither the serving nor its weight is known. */
export function formatServing({ servingSize, servingGrams }: NutritionFacts): string {
  if (servingGrams === null || /\d ?g\b/i.test(servingSize)) return servingSize;
  const weight = `${formatNumber(servingGrams, 1)} ${i18n.t('units.grams')}`;
  return servingSize ? `${servingSize} (${weight})` : weight;
}
