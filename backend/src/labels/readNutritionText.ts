import {
  hasEssentialFacts,
  isNutritionPanelComplete,
  isNutritionText,
  startsWithNutrient,
  startsWithOtherNutrient,
} from '@fuelmark/domain/labelText';
import type { Page } from './ocr/detectPage';
import { createPageReader, type PageReader } from './ocr/pageReader';
import { groupTableRows } from './ocr/rows';
import { getAspectRatio, getMeanY, type TextLine } from './ocr/textLine';

/** In line heights: about three panels. */
const MAX_RECOGNIZED_LENGTH = 350;
const MAX_NAME_ASPECT_RATIO = 10;
const MIN_PROSE_ASPECT_RATIO = 12;
const MAX_AMOUNT_ASPECT_RATIO = 4;
/** Two amounts, or two column headings, that the detector joined. */
const MAX_CELL_ASPECT_RATIO = 8;
// In heights of a nutrient's name.
const MAX_INDENT = 4;
const MAX_HEADER_HEIGHT = 16;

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
    if (startsWithNutrient(await reader.readLine(line))) return line;
  }
  return null;
}

function isInTable(line: TextLine, nutrientLine: TextLine): boolean {
  const indent = (line.left - nutrientLine.left) / nutrientLine.height;
  const distanceAbove = (getMeanY(nutrientLine) - getMeanY(line)) / nutrientLine.height;
  const isCell = indent > 0 && getAspectRatio(line) < MAX_CELL_ASPECT_RATIO;
  return distanceAbove < MAX_HEADER_HEIGHT && (Math.abs(indent) < MAX_INDENT || isCell);
}

async function readTableCell(reader: PageReader, line: TextLine): Promise<string> {
  const isProse =
    getAspectRatio(line) > MIN_PROSE_ASPECT_RATIO &&
    !isNutritionText(await reader.readLineStart(line));
  return isProse ? '' : reader.readLine(line);
}

/** Returns `rows` from the top to the end of the panel, with tabs between cells. */
async function readRows(
  rows: TextLine[][],
  readCell: (line: TextLine, firstCell: string) => Promise<string>,
): Promise<string> {
  let text = '';
  for (const row of rows) {
    const cells: string[] = [];
    for (const line of row) cells.push(await readCell(line, cells[0] ?? ''));
    if (cells.some(Boolean)) text += `${cells.join('\t')}\n`;
    if (isNutritionPanelComplete(text)) break;
  }
  return text;
}

/** Reads the table around a nutrient's name. The rest of the page is read only if values are missing. */
export async function readNutritionText(page: Page): Promise<string> {
  const reader = createPageReader(page, MAX_RECOGNIZED_LENGTH);
  const rows = groupTableRows(page.lines);
  const nutrientLine = await findNutrientLine(reader, rows);
  if (nutrientLine) {
    const tableRows = rows.map((row) => row.filter((line) => isInTable(line, nutrientLine)));
    const tableText = await readRows(tableRows, async (line, firstCell) =>
      startsWithOtherNutrient(firstCell) ? '' : readTableCell(reader, line),
    );
    if (hasEssentialFacts(tableText)) return tableText;
  }
  return readRows(rows, async (line) => {
    const isRead = nutrientLine && isInTable(line, nutrientLine);
    const draft = await (isRead ? reader.readLine(line) : reader.readLineStart(line));
    return isRead || isNutritionText(draft) ? reader.readLineThoroughly(line) : draft;
  });
}
