import { type LocalDate, parseLocalDate, toLocalDate } from '@fuelmark/domain/dates';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return toLocalDate(addMonths(startOfMonth(parseLocalDate(date)), monthOffset));
}
