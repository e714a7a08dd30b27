import { detectLanguage } from '@fuelmark/domain/ingredients';
import type { LabelReading } from '@fuelmark/domain/labels';
import {
  cleanIngredientsText,
  extractHeadedSection,
  extractIngredientSection,
  isMostlyFood,
  isStatementLine,
} from '@fuelmark/domain/labelText';
import { findFoodLines, findHeadingLines, listHeadingCandidates } from './findListLines';
import { listLinesFrom } from './ocr/closeUp';
import { detectEnlargedPage, detectPerpendicularPage, type Page } from './ocr/detectPage';
import { createPageReader, type PageReader } from './ocr/pageReader';
import { groupParagraphs, type Paragraph } from './ocr/paragraphs';
import { haveSameStart, type TextLine } from './ocr/textLine';

// In line heights. The first covers the longest lists, and all stay within the function's timeout.
const MAX_RECOGNIZED_LENGTH = 3000;
const MAX_REDETECTED_LENGTH = 1000;

/** Reads `lines`, which start with a heading, only as far as the end of their list. */
async function readHeadedSection(reader: PageReader, lines: TextLine[]): Promise<string | null> {
  let text = '';
  for (const line of lines) {
    const draft = await reader.readLine(line);
    const lineText = isStatementLine(draft) ? draft : await reader.readLineThoroughly(line);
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
    findHeadedSection(otherPage, createPageReader(otherPage, MAX_REDETECTED_LENGTH), searchedLines);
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
