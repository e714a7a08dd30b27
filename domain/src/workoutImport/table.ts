import Papa from 'papaparse';
import { AppError } from '../errors';
import { normalizeSearchText } from '../text';

/** Each column's headers in Strong and Hevy files, as normalizeSearchText returns them. */
const COLUMN_HEADERS = {
  start: /^(date|start time)$/,
  end: /^end time$/,
  duration: /^(workout )?duration( sec)?$/,
  title: /^(workout name|title)$/,
  workoutNotes: /^(workout notes|description)$/,
  exercise: /^exercise (name|title)$/,
  exerciseNotes: /^(exercise )?notes$/,
  setType: /^set (order|type)$/,
  load: /^weight( kg| lbs?)?$/,
  loadUnit: /^weight unit$/,
  reps: /^reps$/,
  distance: /^distance( meters| km| miles)?$/,
  distanceUnit: /^distance unit$/,
  seconds: /^(duration )?seconds$/,
};
export type Column = keyof typeof COLUMN_HEADERS;

/** With the header that an error message names. */
const REQUIRED_COLUMNS: [Column, string][] = [
  ['exercise', 'Exercise Name'],
  ['start', 'Date'],
  ['title', 'Workout Name'],
  ['setType', 'Set Order'],
  ['load', 'Weight'],
  ['reps', 'Reps'],
];

export interface Cell {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  header: string;
  /** Empty when the file lacks the column. */
  text: string;
}

export interface Row {
  getCell: (column: Column) => Cell;
}

function findColumnIndexes(headers: readonly string[]): Record<Column, number> {
  const names = headers.map(normalizeSearchText);
  const indexes = Object.fromEntries(
    Object.entries(COLUMN_HEADERS).map(([column, pattern]) => [
      column,
      names.findIndex((name) => pattern.test(name)),
    ]),
  ) as Record<Column, number>;
  for (const [column, header] of REQUIRED_COLUMNS) {
    if (indexes[column] === -1) {
      throw new AppError('importFormatUnknown', `No header matches column=${header}.`, {
        column: header,
      });
    }
  }
  return indexes;
}

function createRowError(rowNumber: number, cause: string): AppError {
  return new AppError('importRowMalformed', `row=${rowNumber} has ${cause}.`, { row: rowNumber });
}

function isBlank(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** Returns the non-empty rows below the header row. */
export function readRows(csvText: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(csvText.replace(/\r\n?/g, '\n').trimEnd());
  const headerIndex = data.findIndex((cells) =>
    cells.some((cell) => COLUMN_HEADERS.exercise.test(normalizeSearchText(cell))),
  );
  const headers = data[headerIndex] ?? [];
  const indexes = findColumnIndexes(headers);
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw createRowError((quoteError.row ?? 0) + 1, 'an unclosed quote');

  // A spreadsheet can drop trailing empty cells, so only the required ones must be present.
  const minCellCount = Math.max(...REQUIRED_COLUMNS.map(([column]) => indexes[column])) + 1;
  return data.flatMap((cells, index) => {
    if (index <= headerIndex || isBlank(cells)) return [];
    const rowNumber = index + 1;
    if (cells.length < minCellCount || !isBlank(cells.slice(headers.length))) {
      throw createRowError(rowNumber, `${cells.length} cells; expected ${headers.length}`);
    }
    const getCell = (column: Column): Cell => ({
      rowNumber,
      header: headers[indexes[column]]?.trim() ?? '',
      text: cells[indexes[column]]?.trim() ?? '',
    });
    return { getCell };
  });
}
