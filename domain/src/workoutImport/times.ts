import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { memoizeByText } from '../memoization';
import { createCellError } from './cells';
import type { Cell, Row } from './table';

const ISO_DATE = /^\d{4}-\d\d-\d\d/;
const DATE_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy', 'd.M.yyyy', 'yyyy/M/d'];
const TIME_FORMATS = ['H:mm', 'h:mm a', 'H:mm:ss', 'h:mm:ss a'];

/** `01/02/2026` is ambiguous, so it is read only if a day above 12 in the file shows the order. */
function listSlashFormats(rows: readonly Row[]): string[] {
  const hasDate = (pattern: RegExp): boolean =>
    rows.some((row) => pattern.test(row.getCell('start').text));
  if (hasDate(/^(1[3-9]|[23]\d)\//)) return ['d/M/yyyy'];
  return hasDate(/^\d\d?\/(1[3-9]|[23]\d)\//) ? ['M/d/yyyy'] : [];
}

/** Returns NaN when no format matches. */
function parseTime(text: string, formats: readonly string[]): number {
  if (ISO_DATE.test(text)) return parseISO(text).getTime();
  // British and Australian locales write `Sept`, which date-fns does not parse.
  const spacedText = text.replace(/[,\s]+/g, ' ').replace(/\bSept\b/i, 'Sep');
  for (const format of formats) {
    const time = parse(spacedText, format, 0).getTime();
    if (time > 0) return time;
  }
  return NaN;
}

/** Returns a reader for the dates of `rows`, which are local times in the device's time zone. */
export function createTimeReader(rows: readonly Row[]): (cell: Cell) => number {
  const formats = [...listSlashFormats(rows), ...DATE_FORMATS].flatMap((dateFormat) =>
    TIME_FORMATS.map((timeFormat) => `${dateFormat} ${timeFormat}`),
  );
  const getTime = memoizeByText((text) => parseTime(text, formats));
  return (cell) => {
    const time = getTime(cell.text);
    if (Number.isNaN(time) || time < 0) throw createCellError(cell, 'importDateInvalid');
    return time;
  };
}
