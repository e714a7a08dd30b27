import { detectLanguage } from '@fuelmark/domain/ingredients';
import type { LabelReading } from '@fuelmark/domain/labels';
import {
  cleanIngredientsText,
  extractHeadedSection,
  extractIngredientSection,
  isMostlyFood,
  isOtherText,
} from '@fuelmark/domain/labelText';
import { sumBy } from '@fuelmark/domain/numbers';
import { findFoodLines, findHeadingLines, listHeadingCandidates } from './findListLines';
import {
  detectCloseUp,
  detectEnlargedPage,
  detectPerpendicularPage,
  needsCloseUp,
  type Page,
} from './ocr/detectPage';
import { createPageReader, type PageReader } from './ocr/pageReader';
import { findSameLine, followRows, groupParagraphs, type Paragraph } from './ocr/paragraphs';
import { getWidth, haveSameStart, mergeLines, type TextLine } from './ocr/textLine';

/** In line heights, for each detection: twice the longest lists, and within the function's timeout. */
const MAX_RECOGNIZED_LENGTH = 1200;
const MAX_LIST_LINE_COUNT = 80;
/** Of the length of the lines that it replaces. The detector sometimes misses enlarged print. */
const MIN_CLOSE_UP_COVERAGE = 0.8;

function followLines(firstLine: TextLine, pageLines: TextLine[]): TextLine[] {
  return followRows(firstLine, pageLines).slice(0, MAX_LIST_LINE_COUNT).map(mergeLines);
}

/** Returns the lines from `headingLine` down. Small ones come from a close-up if it shows more. */
async function listLinesFrom(page: Page, headingLine: TextLine): Promise<TextLine[]> {
  const lines = followLines(headingLine, groupParagraphs(page.lines).flat());
  if (!needsCloseUp(page, headingLine)) return lines;

  const closeUp = await detectCloseUp(page, headingLine, lines);
  const closeUpPageLines = groupParagraphs(closeUp.lines).flat();
  const closeUpHeading = findSameLine(headingLine, closeUpPageLines);
  const closeUpLines = closeUpHeading ? followLines(closeUpHeading, closeUpPageLines) : [];
  const isComplete =
    sumBy(closeUpLines, getWidth) >= MIN_CLOSE_UP_COVERAGE * sumBy(lines, getWidth);
  return isComplete ? closeUpLines : lines;
}

/** Reads `lines`, which start with a heading, only as far as the end of their list. */
async function readHeadedSection(reader: PageReader, lines: TextLine[]): Promise<string | null> {
  let text = '';
  for (const line of lines) {
    const draft = await reader.readLine(line);
    const lineText = isOtherText(draft) ? draft : await reader.readLineThoroughly(line);
    if (lineText) text += `${lineText}\n`;
    if (extractHeadedSection(text).isComplete) break;
  }
  return extractHeadedSection(text).section;
}

/** Returns the first English list with a heading. `searchedLines` are known to have none. */
async function findHeadedSection(
  page: Page,
  reader: PageReader,
  searchedLines: TextLine[] = [],
): Promise<string | null> {
  const candidates = listHeadingCandidates(groupParagraphs(page.lines)).filter(
    ({ line }) => !searchedLines.some((searchedLine) => haveSameStart(line, searchedLine)),
  );
  for await (const headingLine of findHeadingLines(reader, candidates)) {
    const section = await readHeadedSection(reader, await listLinesFrom(page, headingLine));
    if (section && detectLanguage(section) === 'english') return section;
  }
  return null;
}

/** Looks for a list that is much smaller than the other print of `page`, or runs across it. */
async function findUndetectedSection(page: Page): Promise<string | null> {
  const searchPage = (otherPage: Page, searchedLines?: TextLine[]): Promise<string | null> =>
    findHeadedSection(otherPage, createPageReader(otherPage, MAX_RECOGNIZED_LENGTH), searchedLines);
  return (
    (await searchPage(await detectEnlargedPage(page), page.lines)) ??
    searchPage(await detectPerpendicularPage(page))
  );
}

async function readText(reader: PageReader, paragraphs: Paragraph[]): Promise<string> {
  let text = '';
  for (const paragraph of paragraphs) {
    for (const line of paragraph) {
      const draft = await reader.readLine(line);
      const mayBeList = draft.includes(',') && isMostlyFood(draft);
      const lineText = mayBeList ? await reader.readLineThoroughly(line) : draft;
      if (lineText) text += `${lineText}\n`;
    }
    text = `${text.trimEnd()}\n\n`;
  }
  return text.trim();
}

/** Looks for a list whose heading is missing or illegible, around the lines that start with food. */
async function findUnheadedSection(page: Page, reader: PageReader): Promise<string | null> {
  const excerpts: Paragraph[] = [];
  for (const paragraph of groupParagraphs(page.lines)) {
    excerpts.push(await findFoodLines(reader, paragraph));
  }
  return extractIngredientSection(await readText(reader, excerpts));
}

/** Recognition takes most of the CPU time, so the whole page is read only as a last resort. */
export async function readIngredients(page: Page): Promise<Omit<LabelReading, 'nutritionFacts'>> {
  const reader = createPageReader(page, MAX_RECOGNIZED_LENGTH);
  const readAllText = (): Promise<string> => readText(reader, groupParagraphs(page.lines));
  const section =
    (await findHeadedSection(page, reader)) ??
    (await findUnheadedSection(page, reader)) ??
    (await findUndetectedSection(page)) ??
    extractIngredientSection(await readAllText());
  return section
    ? { ingredientsText: cleanIngredientsText(section), isSectionFound: true }
    : { ingredientsText: await readAllText(), isSectionFound: false };
}
