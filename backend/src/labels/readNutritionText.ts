import {
  countNutritionFacts,
  hasEssentialFacts,
  hasPanelFacts,
  isNutritionPanelComplete,
  isNutritionText,
  isPanelTitle,
  namesNutritionFact,
  startsWithNutrient,
  startsWithOtherNutrient,
} from '@fuelmark/domain/labelText';
import { detectPanelCloseUp } from './ocr/closeUp';
import { invertPage, type Page } from './ocr/detectPage';
import { markMissingCells } from './ocr/missingCells';
import { createPageReader, type PageReader } from './ocr/pageReader';
import { groupTableRows } from './ocr/rows';
import { getAspectRatio, getMeanY, hasAmountShape, type TextLine } from './ocr/textLine';

/** In line heights: about two panels. */
const MAX_RECOGNIZED_LENGTH = 400;
const MAX_RETRY_LENGTH = 200;
/** With fewer rows below a nutrient's name, the detector missed the smaller print. */
const MIN_BODY_ROW_COUNT = 8;
const MAX_NAME_ASPECT_RATIO = 10;
const MAX_HEADER_ASPECT_RATIO = 25;
const MIN_PROSE_ASPECT_RATIO = 9;
/** Two amounts, or two column headings, that the detector joined. */
const MAX_CELL_ASPECT_RATIO = 8;
// In heights of a nutrient's name.
const MAX_INDENT = 4;
const MAX_HEADER_HEIGHT = 16;
const MAX_BODY_HEIGHT = 22;

/** `previousCells` are the texts to the left of `line` in its row. */
type CellReader = (reader: PageReader, line: TextLine, previousCells: string[]) => Promise<string>;

function listNamesBeforeAmounts(row: TextLine[]): TextLine[] {
  return row.filter((line, index) => {
    const nextLine = row[index + 1];
    const precedesAmount = nextLine && hasAmountShape(nextLine);
    return precedesAmount && getAspectRatio(line) < MAX_NAME_ASPECT_RATIO;
  });
}

async function findNutrientLine(reader: PageReader, lines: TextLine[]): Promise<TextLine | null> {
  for (const line of lines) {
    if (startsWithNutrient(await reader.readLineStart(line))) return line;
  }
  return null;
}

function isInPanelRows(line: TextLine, nutrientLine: TextLine): boolean {
  const distanceAbove = (getMeanY(nutrientLine) - getMeanY(line)) / nutrientLine.height;
  return distanceAbove < MAX_HEADER_HEIGHT && -distanceAbove < MAX_BODY_HEIGHT;
}

function isInTable(line: TextLine, nutrientLine: TextLine): boolean {
  const indent = (line.left - nutrientLine.left) / nutrientLine.height;
  const isCell = indent > 0 && getAspectRatio(line) < MAX_CELL_ASPECT_RATIO;
  return isInPanelRows(line, nutrientLine) && (Math.abs(indent) < MAX_INDENT || isCell);
}

function isProseAbove(line: TextLine, nutrientLine: TextLine): boolean {
  return getAspectRatio(line) > MAX_HEADER_ASPECT_RATIO && getMeanY(line) < getMeanY(nutrientLine);
}

/** Reads only the start of a long line that is not about nutrition. */
async function readCell(reader: PageReader, line: TextLine): Promise<string> {
  if (getAspectRatio(line) < MIN_PROSE_ASPECT_RATIO) return reader.readLine(line);
  const start = await reader.readLineStart(line);
  return isNutritionText(start) ? reader.readLine(line) : start;
}

/** Returns the index of the row above the panel's title, or else of the first row in reach. */
async function findStartIndex(
  reader: PageReader,
  rows: TextLine[][],
  nutrientLine: TextLine,
): Promise<number> {
  for (let index = rows.findIndex((row) => row.includes(nutrientLine)); index > 0; index--) {
    const firstLine = rows[index]?.find((line) => isInTable(line, nutrientLine));
    if (firstLine && isPanelTitle(await readCell(reader, firstLine))) return index - 1;
  }
  return rows.findIndex((row) => row.some((line) => isInPanelRows(line, nutrientLine)));
}

/** Reads a doubtful cell again if it names a fact that the app uses, or is an amount of one. */
async function readCellThoroughly(
  reader: PageReader,
  line: TextLine,
  previousCells: string[],
): Promise<string> {
  const draft = await readCell(reader, line);
  const isAmount = hasAmountShape(line);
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
  for (const row of markMissingCells(rows)) {
    const cells: string[] = [];
    for (const line of row) cells.push(line ? await readRowCell(reader, line, cells) : '');
    if (cells.some(Boolean)) text += `${cells.join('\t')}\n`;
    if (isNutritionPanelComplete(text)) break;
  }
  return text;
}

/** Wraps `readRowCell` to read only the start of a row whose nutrient the app does not use. */
function skipOtherNutrients(readRowCell: CellReader): CellReader {
  return async (reader, line, previousCells) => {
    const rowName = previousCells.find((cell) => /[a-z]/i.test(cell)) ?? '';
    if (startsWithOtherNutrient(rowName)) return '';
    const isLong = getAspectRatio(line) >= MIN_PROSE_ASPECT_RATIO;
    const start = isLong ? await reader.readLineStart(line) : '';
    return startsWithOtherNutrient(start) ? start : readRowCell(reader, line, previousCells);
  };
}

/** Yields readings of the panel, the cheapest first. */
async function* generateReadings(reader: PageReader, rows: TextLine[][]): AsyncGenerator<string> {
  const nutrientLine = await findNutrientLine(reader, rows.flatMap(listNamesBeforeAmounts));
  if (nutrientLine) {
    const panelRows = rows.slice(await findStartIndex(reader, rows, nutrientLine));
    const tableRows = panelRows.map((row) => row.filter((line) => isInTable(line, nutrientLine)));
    yield readRows(reader, tableRows, skipOtherNutrients(readCell));
    yield readRows(reader, tableRows, skipOtherNutrients(readCellThoroughly));
    // The panel may have further blocks beside the table.
    const blockRows = panelRows.map((row) =>
      row.filter((line) => !isProseAbove(line, nutrientLine)),
    );
    const blockText = await readRows(reader, blockRows, readCellThoroughly);
    yield blockText;
    if (hasPanelFacts(blockText)) return;
  }
  yield readRows(reader, rows, readCellThoroughly);
}

/** Returns the first reading that has every essential fact, or else the one with the most facts. */
async function readPanel(reader: PageReader, page: Page): Promise<string> {
  let bestText = '';
  for await (const text of generateReadings(reader, groupTableRows(page.lines))) {
    if (hasEssentialFacts(text)) return text;
    if (countNutritionFacts(text) >= countNutritionFacts(bestText)) bestText = text;
  }
  return bestText;
}

/** Returns a view in which the panel may be more legible than in `page`, or null. */
async function findBetterPage(reader: PageReader, page: Page): Promise<Page | null> {
  const rows = groupTableRows(page.lines);
  const nutrientLine = await findNutrientLine(reader, rows.flat());
  // A page without the name of any nutrient may be upside down.
  if (!nutrientLine) return invertPage(page);
  const bodyRows = rows.filter((row) =>
    row.some((line) => isInTable(line, nutrientLine) && getMeanY(line) > getMeanY(nutrientLine)),
  );
  return bodyRows.length < MIN_BODY_ROW_COUNT ? detectPanelCloseUp(page, nutrientLine) : null;
}

/** Returns the rows of the nutrition panel, with tabs between their cells. */
export async function readNutritionText(page: Page): Promise<string> {
  const reader = createPageReader(page, MAX_RECOGNIZED_LENGTH);
  const text = await readPanel(reader, page);
  const betterPage = hasPanelFacts(text) ? null : await findBetterPage(reader, page);
  if (!betterPage) return text;

  const retryText = await readPanel(createPageReader(betterPage, MAX_RETRY_LENGTH), betterPage);
  return countNutritionFacts(retryText) > countNutritionFacts(text) ? retryText : text;
}
