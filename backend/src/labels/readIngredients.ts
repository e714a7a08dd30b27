import { detectLanguage } from '@fuelmark/domain/ingredients';
import type { LabelReading } from '@fuelmark/domain/labels';
import {
  cleanIngredientsText,
  extractHeadedSection,
  extractIngredientSection,
  hasIngredientsHeading,
  isMostlyFood,
} from '@fuelmark/domain/labelText';
import { sumBy } from '@fuelmark/domain/numbers';
import type { Page } from './ocr/detectPage';
import { createPageReader, type PageReader } from './ocr/pageReader';
import { followRows, groupParagraphs, type Paragraph } from './ocr/paragraphs';
import { getAspectRatio, mergeLines, type TextLine } from './ocr/textLine';

/** The word "Ingredients" in condensed type. */
const MIN_HEADING_ASPECT_RATIO = 2.5;
/** In line heights: several times the longest lists, and within the function's timeout. */
const MAX_RECOGNIZED_LENGTH = 3000;

function getMeanAspectRatio(paragraph: Paragraph): number {
  // The extra line in the divisor ranks a lone line below a paragraph of the same width.
  return sumBy(paragraph, getAspectRatio) / (paragraph.length + 1);
}

/** Yields the lines that contain a heading, the cheapest to find first. */
async function* findHeadingLines(reader: PageReader, lines: TextLine[]): AsyncGenerator<TextLine> {
  const candidates = lines.filter((line) => getAspectRatio(line) >= MIN_HEADING_ASPECT_RATIO);
  for (const line of candidates) {
    if (hasIngredientsHeading(await reader.readLineStart(line))) yield line;
  }
  // A heading in the middle of a line precedes a line that starts with food.
  for (const [index, line] of candidates.entries()) {
    const nextLine = candidates[index + 1];
    if (!nextLine || !isMostlyFood(await reader.readLineStart(nextLine))) continue;
    if (hasIngredientsHeading(await reader.readLine(line))) yield line;
  }
}

/** Reads from `headingLine` only as far as the end of its list. */
async function readHeadedSection(
  reader: PageReader,
  headingLine: TextLine,
  lines: TextLine[],
): Promise<string | null> {
  let text = '';
  for (const row of followRows(headingLine, lines)) {
    const rowText = await reader.readLineThoroughly(mergeLines(row));
    if (rowText) text += `${rowText}\n`;
    if (extractHeadedSection(text).isComplete) break;
  }
  return extractHeadedSection(text).section;
}

async function readAllText(reader: PageReader, paragraphs: Paragraph[]): Promise<string> {
  let text = '';
  for (const paragraph of paragraphs) {
    for (const line of paragraph) {
      const draft = await reader.readLine(line);
      const lineText = draft.includes(',') ? await reader.readLineThoroughly(line) : draft;
      if (lineText) text += `${lineText}\n`;
    }
    text = `${text.trimEnd()}\n\n`;
  }
  return text.trim();
}

/** Recognition takes most of the CPU time, so the whole page is read only as a last resort. */
export async function readIngredients(page: Page): Promise<Omit<LabelReading, 'nutritionFacts'>> {
  const reader = createPageReader(page, MAX_RECOGNIZED_LENGTH);
  const paragraphs = groupParagraphs(page.lines);
  const lines = paragraphs
    .toSorted((first, second) => getMeanAspectRatio(second) - getMeanAspectRatio(first))
    .flat();
  for await (const headingLine of findHeadingLines(reader, lines)) {
    const section = await readHeadedSection(reader, headingLine, lines);
    if (section && detectLanguage(section) === 'english') {
      return { ingredientsText: cleanIngredientsText(section), isSectionFound: true };
    }
  }

  const text = await readAllText(reader, paragraphs);
  const section = extractIngredientSection(text);
  return section
    ? { ingredientsText: cleanIngredientsText(section), isSectionFound: true }
    : { ingredientsText: text, isSectionFound: false };
}
