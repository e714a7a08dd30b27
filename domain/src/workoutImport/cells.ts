import type { z } from 'zod';
import { AppError } from '../errors';
import { roundTo } from '../numbers';
import { normalizeSearchText } from '../text';
import { parseClock } from '../workoutDrafts';
import type { Cell } from './table';

/** Exports never group thousands, so a comma is a decimal separator. */
const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const CLOCK = /^\d+(:\d\d:\d\d)?$/;
const UNIT_DURATION = /^(?:(\d+) ?hr?)? ?(?:(\d+) ?m(?:in)?)? ?(?:(\d+) ?s(?:ec)?)?$/i;

export function createCellError(
  { rowNumber, header, text }: Cell,
  reason: 'importValueInvalid' | 'importDateInvalid' = 'importValueInvalid',
): AppError {
  const value = text.slice(0, 40);
  return new AppError(
    text === '' ? 'importValueMissing' : reason,
    `row=${rowNumber} has an invalid value in column=${header}.`,
    { row: rowNumber, column: header, value },
  );
}

export function validateCell<Value>(cell: Cell, schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw createCellError(cell);
  return result.data;
}

/** Returns 0 for an empty cell, as Strong writes it. */
export function readNumber(cell: Cell): number {
  if (cell.text === '' || cell.text === '0') return 0;
  if (!NUMBER.test(cell.text)) throw createCellError(cell);
  // Removes the noise of an app's unit conversion, such as 61.23496995.
  return roundTo(Number(cell.text.replace(',', '.')), 2);
}

/** Looks up the text of `cell`, ignoring letter case and punctuation. */
export function readKeyword<Value>(cell: Cell, valueByKeyword: ReadonlyMap<string, Value>): Value {
  const value = valueByKeyword.get(normalizeSearchText(cell.text));
  if (value === undefined) throw createCellError(cell);
  return value;
}

/** Reads `2h 38m`, `21min`, `1:05:00` or a number of seconds. An empty cell is 0. */
export function readDurationSeconds(cell: Cell): number {
  if (CLOCK.test(cell.text)) return parseClock(cell.text) ?? 0;
  const match = UNIT_DURATION.exec(cell.text);
  if (!match) throw createCellError(cell);
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}
