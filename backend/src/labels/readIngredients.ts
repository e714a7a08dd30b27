import type { LabelReading } from '@fuelmark/domain/labels';
import {
  cleanIngredientsText,
  extractHeadedSection,
  extractIngredientSection,
  hasIngredientsHeading,
} from '@fuelmark/domain/labelText';
import { sumBy } from '@fuelmark/domain/numbers';
import type { Page } from './ocr/detectPage';
import { followParagraph, groupParagraphs, type Paragraph } from './ocr/paragraphs';
import { createPageReader, type PageReader } from './ocr/pageReader';
import { getAspectRatio } from './ocr/textLine';

/** The word "Ingredients" in condensed type. */
const MIN_HEADING_ASPECT_RATIO = 2.5;

/** Reads `paragraph` only as far as the end of its ingredient section. */
async function readSection(reader: PageReader, paragraph: Paragraph): Promise<string | null> {
  let text = '';
  for (const line of paragraph) {
    text += `${await reader.readLineThoroughly(line)}\n`;
    if (extractHeadedSection(text).isComplete) break;
  }
  return extractHeadedSection(text).section;
}

function getMeanAspectRatio(paragraph: Paragraph): number {
  // The extra line in the divisor ranks a lone line below a paragraph of the same width.
  return sumBy(paragraph, getAspectRatio) / (paragraph.length + 1);
}

/**
 * Recognition takes most of the CPU time, so this looks for the heading in the first words of each
 * line, in running text before tables, and reads the whole page only when that fails.
 */
export async function readIngredients(page: Page): Promise<Omit<LabelReading, 'nutritionFacts'>> {
  const reader = createPageReader(page);
  const paragraphs = groupParagraphs(page.lines);
  const lines = paragraphs
    .toSorted((first, second) => getMeanAspectRatio(second) - getMeanAspectRatio(first))
    .flat();
  for (const line of lines) {
    if (getAspectRatio(line) < MIN_HEADING_ASPECT_RATIO) continue;
    if (!hasIngredientsHeading(await reader.readLineStart(line))) continue;
    const section = await readSection(reader, followParagraph(line, lines));
    if (section) return { ingredientsText: cleanIngredientsText(section), isSectionFound: true };
  }

  let text = '';
  for (const paragraph of paragraphs) {
    for (const line of paragraph) {
      const lineText = await reader.readLine(line);
      if (lineText) text += `${lineText}\n`;
    }
    text = `${text.trimEnd()}\n\n`;
  }
  const section = extractIngredientSection(text);
  return section
    ? { ingredientsText: cleanIngredientsText(section), isSectionFound: true }
    : { ingredientsText: text.trim(), isSectionFound: false };
}
