import {
  countNutritionFacts,
  hasEssentialFacts,
  isNutritionPanelComplete,
  isNutritionText,
  isPanelTitle,
  namesNutritionFact,
  startsWithNutrient,
  startsWithOtherNutrient,
} from '@fuelmark/domain/labelText';
import type { Page } from './ocr/detectPage';
import { createPageReader, type PageReader } from './ocr/pageReader';
import { groupTableRows } from './ocr/rows';
import { getAspectRatio, getMeanY, type TextLine } from './ocr/textLine';

/** In line heights: about two panels. */
const MAX_RECOGNIZED_LENGTH = 330;
const MAX_NAME_ASPECT_RATIO = 10;
const MIN_PROSE_ASPECT_RATIO = 9;
const MAX_AMOUNT_ASPECT_RATIO = 4;
/** Two amounts, or two column headings, that the detector joined. */
const MAX_CELL_ASPECT_RATIO = 8;
// In heights of a nutrient's name.
const MAX_INDENT = 4;
const MAX_HEADER_HEIGHT = 16;
const MAX_BODY_HEIGHT = 22;

/** `previousCells` are the texts to the left of `line` in its row. */
type CellReader = (reader: PageReader, line: TextLine, previousCells: string[]) => Promise<string>;

/** Finds the topmost nutrient name that has an amount beside it. */
async function findNutrientLine(reader: PageReader, rows: TextLine[][]): Promise<TextLine | null> {
  const candidates = rows.flatMap((row) =>
    row.filter((line, index) => {
      const nextLine = row[index + 1];
      const precedesAmount = nextLine && getAspectRatio(nextLine) < MAX_AMOUNT_ASPECT_RATIO;
      return precedesAmount && getAspectRatio(line) < MAX_NAME_ASPECT_RATIO;
    }),
  );
  for (const line of candidates) {
    if (startsWithNutrient(await reader.readLineStart(line))) return line;
  }
  return null;
}

function isInTable(line: TextLine, nutrientLine: TextLine): boolean {
  const indent = (line.left - nutrientLine.left) / nutrientLine.height;
  const distanceAbove = (getMeanY(nutrientLine) - getMeanY(line)) / nutrientLine.height;
  const isCell = indent > 0 && getAspectRatio(line) < MAX_CELL_ASPECT_RATIO;
  const isInRows = distanceAbove < MAX_HEADER_HEIGHT && -distanceAbove < MAX_BODY_HEIGHT;
  return isInRows && (Math.abs(indent) < MAX_INDENT || isCell);
}

/** Reads only the start of a long line that is not about nutrition. */
async function readCell(reader: PageReader, line: TextLine): Promise<string> {
  if (getAspectRatio(line) < MIN_PROSE_ASPECT_RATIO) return reader.readLine(line);
  const start = await reader.readLineStart(line);
  return isNutritionText(start) ? reader.readLine(line) : start;
}

/** Returns the rows around `nutrientLine`, from the one above the panel's title if it has one. */
async function findTableRows(
  reader: PageReader,
  rows: TextLine[][],
  nutrientLine: TextLine,
): Promise<TextLine[][]> {
  const tableRows = rows.map((row) => row.filter((line) => isInTable(line, nutrientLine)));
  for (let index = tableRows.findIndex((row) => row.includes(nutrientLine)); index > 0; index--) {
    const firstLine = tableRows[index]?.[0];
    const isTitle = firstLine && isPanelTitle(await readCell(reader, firstLine));
    if (isTitle) return tableRows.slice(index - 1);
  }
  return tableRows;
}

/** Reads a doubtful cell again if it names a fact that the app uses, or is an amount of one. */
async function readCellThoroughly(
  reader: PageReader,
  line: TextLine,
  previousCells: string[],
): Promise<string> {
  const draft = await readCell(reader, line);
  const isAmount = getAspectRatio(line) < MAX_AMOUNT_ASPECT_RATIO;
  const isNeeded =
    namesNutritionFact(draft) || (isAmount && previousCells.some(namesNutritionFact));
  return isNeeded ? reader.readLineThoroughly(line) : draft;
}

/** Returns `rows` from the top to the end of the panel, with tabs between cells. */
async function readRows(
  reader: PageReader,
  rows: TextLine[][],
  readRowCell: CellReader,
): Promise<string> {
  let text = '';
  for (const row of rows) {
    const cells: string[] = [];
    for (const line of row) cells.push(await readRowCell(reader, line, cells));
    if (cells.some(Boolean)) text += `${cells.join('\t')}\n`;
    if (isNutritionPanelComplete(text)) break;
  }
  return text;
}

/** Wraps `readRowCell` to skip the amounts of a row whose nutrient the app does not use. */
function skipOtherNutrients(readRowCell: CellReader): CellReader {
  return async (reader, line, previousCells) =>
    startsWithOtherNutrient(previousCells[0] ?? '') ? '' : readRowCell(reader, line, previousCells);
}

/** Yields readings of the panel, the cheapest first. */
async function* generateReadings(reader: PageReader, rows: TextLine[][]): AsyncGenerator<string> {
  const nutrientLine = await findNutrientLine(reader, rows);
  if (nutrientLine) {
    const tableRows = await findTableRows(reader, rows, nutrientLine);
    yield readRows(reader, tableRows, skipOtherNutrients(readCell));
    yield readRows(reader, tableRows, skipOtherNutrients(readCellThoroughly));
  }
  yield readRows(reader, rows, readCellThoroughly);
}

/** Returns the first reading that has every essential fact, or else the one with the most facts. */
export async function readNutritionText(page: Page): Promise<string> {
  const reader = createPageReader(page, MAX_RECOGNIZED_LENGTH);
  let bestText = '';
  for await (const text of generateReadings(reader, groupTableRows(page.lines))) {
    if (hasEssentialFacts(text)) return text;
    if (countNutritionFacts(text) >= countNutritionFacts(bestText)) bestText = text;
  }
  return bestText;
}
