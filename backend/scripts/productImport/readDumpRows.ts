import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

const REQUIRED_COLUMNS = ['code', 'product_name', 'ingredients_text'] as const;
const COLUMNS = [
  ...REQUIRED_COLUMNS,
  'brands',
  'categories_tags',
  'countries_tags',
  'serving_size',
  'serving_quantity',
  'energy-kcal_100g',
  'energy_100g',
  'proteins_100g',
  'carbohydrates_100g',
  'fat_100g',
  'fiber_100g',
] as const;

/** A column that the file lacks is empty. */
export type DumpRow = Record<(typeof COLUMNS)[number], string>;

const QUOTED_FIELD = /^"((?:[^"]|"")*)"$/;

/**
 * The dump does not escape quotes, so a CSV parser would join the rows after a stray one.
 * Fields are therefore split at tabs, and unquoted only when they are quoted as a whole.
 */
function cleanField(field = ''): string {
  const text = field.trim();
  return QUOTED_FIELD.exec(text)?.[1]?.replaceAll('""', '"').trim() ?? text;
}

function parseHeader(line: string): string[] {
  const header = line.split('\t').map((field) => cleanField(field).toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `the header lacks the columns ${missingColumns.join(', ')}. ` +
        'Expected the tab-separated UTF-8 export of Open Food Facts, named *.gz if compressed.',
    );
  }
  return header;
}

function parseRow(line: string, header: string[]): DumpRow | null {
  const fields = line.split('\t');
  if (fields.length !== header.length) return null;
  const entries = COLUMNS.map((column) => [column, cleanField(fields[header.indexOf(column)])]);
  return Object.fromEntries(entries) as DumpRow;
}

function openDump(dumpPath: string): Readable {
  const file = createReadStream(dumpPath);
  // `pipeline` also emits an error on its last stream, so the callback has nothing to handle.
  return dumpPath.endsWith('.gz') ? pipeline(file, createGunzip(), () => {}) : file;
}

/** Streams the rows of a dump. Yields null for a row whose field count differs from the header's. */
export async function* readDumpRows(dumpPath: string): AsyncGenerator<DumpRow | null> {
  let header: string[] | null = null;
  const lines = createInterface({ input: openDump(dumpPath), crlfDelay: Infinity });
  try {
    for await (const line of lines) {
      if (line.trim() === '') continue;
      if (header) yield parseRow(line, header);
      else header = parseHeader(line);
    }
  } catch (error) {
    throw new Error(`Cannot read ${dumpPath}: ${(error as Error).message}`, { cause: error });
  } finally {
    lines.close();
  }
  if (!header) throw new Error(`${dumpPath} is empty.`);
}
