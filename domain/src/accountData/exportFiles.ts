import Papa from 'papaparse';
import type { MealEntry } from '../meals';
import type { SyncedRecord } from '../sync';
import type { WorkoutLog } from '../workouts';
import type { ExportPage, ExportPosition } from './contracts';
import {
  type CsvRow,
  listMealRows,
  listWorkoutRows,
  MEAL_COLUMNS,
  WORKOUT_COLUMNS,
} from './csvRows';

type FetchPage = (position: ExportPosition) => Promise<ExportPage>;

/** A file is generated in chunks, because an account with photos does not fit in a phone's memory. */
interface ExportFile {
  fileName: string;
  mimeType: string;
  generateChunks: (fetchPage: FetchPage) => AsyncGenerator<string>;
}

/** Generates `{"formatVersion": 1, "<section>": [<documents>], ...}`. */
async function* generateJson(fetchPage: FetchPage): AsyncGenerator<string> {
  yield '{"formatVersion":1';
  let position: ExportPosition | null = { section: 'profile', afterPath: null };
  while (position) {
    const section: string = position.section;
    yield `,\n"${section}":[`;
    let separator = '\n';
    while (position?.section === section) {
      const { documents, next }: ExportPage = await fetchPage(position);
      if (documents.length > 0) {
        yield separator + documents.map((document) => JSON.stringify(document)).join(',\n');
        separator = ',\n';
      }
      position = next;
    }
    yield ']';
  }
  yield '}\n';
}

function formatCsvRows(rows: CsvRow[]): string {
  // The library's default pattern misses a formula that spans several lines.
  return `${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}

function createCsvGenerator<Item extends SyncedRecord>(
  section: string,
  columns: string[],
  listRows: (record: Item) => CsvRow[],
): ExportFile['generateChunks'] {
  return async function* (fetchPage) {
    // Excel reads the file as UTF-8 only with a byte-order mark.
    yield Papa.BYTE_ORDER_MARK + formatCsvRows([columns]);
    let position: ExportPosition | null = { section, afterPath: null };
    while (position?.section === section) {
      const { documents, next }: ExportPage = await fetchPage(position);
      const rows = (documents as Item[]).flatMap(listRows);
      if (rows.length > 0) yield formatCsvRows(rows);
      position = next;
    }
  };
}

export const EXPORT_FILES = {
  everything: {
    fileName: 'fuelmark-data.json',
    mimeType: 'application/json',
    generateChunks: generateJson,
  },
  meals: {
    fileName: 'fuelmark-meals.csv',
    mimeType: 'text/csv',
    generateChunks: createCsvGenerator<MealEntry>('mealEntries', MEAL_COLUMNS, listMealRows),
  },
  workouts: {
    fileName: 'fuelmark-workouts.csv',
    mimeType: 'text/csv',
    generateChunks: createCsvGenerator<WorkoutLog>('workoutLogs', WORKOUT_COLUMNS, listWorkoutRows),
  },
} satisfies Record<string, ExportFile>;
export type ExportKind = keyof typeof EXPORT_FILES;
