import { hasIngredientsHeading, isMostlyFood } from '@fuelmark/domain/labelText';
import { sumBy } from '@fuelmark/domain/numbers';
import type { PageReader } from './ocr/pageReader';
import type { Paragraph } from './ocr/paragraphs';
import { getAspectRatio, type TextLine } from './ocr/textLine';

/** The word "Ingredients" in condensed type. */
const MIN_HEADING_ASPECT_RATIO = 2.5;
/** Of a paragraph's longest line. The rows of a nutrition panel above a list are shorter. */
const MIN_RUNNING_TEXT_SHARE = 0.65;

/** A line that may contain a heading. */
interface HeadingCandidate {
  line: TextLine;
  nextLine: TextLine | undefined;
  /** Whether `line` or `nextLine` is about as long as any in its paragraph. */
  isRunningText: boolean;
}

function getMeanAspectRatio(paragraph: Paragraph): number {
  // The extra line in the divisor ranks a lone line below a paragraph of the same width.
  return sumBy(paragraph, getAspectRatio) / (paragraph.length + 1);
}

function listParagraphCandidates(paragraph: Paragraph): HeadingCandidate[] {
  const lines = paragraph.filter((line) => getAspectRatio(line) >= MIN_HEADING_ASPECT_RATIO);
  const minAspectRatio = MIN_RUNNING_TEXT_SHARE * Math.max(...lines.map(getAspectRatio));
  return lines.map((line, index) => ({
    line,
    nextLine: lines[index + 1],
    isRunningText: lines
      .slice(index, index + 2)
      .some((other) => getAspectRatio(other) >= minAspectRatio),
  }));
}

/** Returns the most probable first: the running text of the widest paragraphs, from the top. */
export function listHeadingCandidates(paragraphs: Paragraph[]): HeadingCandidate[] {
  return paragraphs
    .toSorted((first, second) => getMeanAspectRatio(second) - getMeanAspectRatio(first))
    .flatMap(listParagraphCandidates)
    .sort((first, second) => Number(second.isRunningText) - Number(first.isRunningText));
}

/** Yields the lines that contain a heading, the cheapest to find first. */
export async function* findHeadingLines(
  reader: PageReader,
  candidates: HeadingCandidate[],
): AsyncGenerator<TextLine> {
  for (const { line } of candidates) {
    if (hasIngredientsHeading(await reader.readLineStart(line))) yield line;
  }
  // A heading in the middle of a line precedes a line that starts with food.
  for (const { line, nextLine, isRunningText } of candidates) {
    if (!isRunningText || !nextLine || !isMostlyFood(await reader.readLineStart(nextLine)))
      continue;
    if (hasIngredientsHeading(await reader.readLine(line))) yield line;
  }
}

/**
 * Returns the lines of `paragraph` that may be a list: none unless one starts with food and a
 * separator, and otherwise all from the line above the first that starts with food.
 */
export async function findFoodLines(reader: PageReader, paragraph: Paragraph): Promise<Paragraph> {
  const foodLines: { line: TextLine; start: string }[] = [];
  for (const { line, isRunningText } of listParagraphCandidates(paragraph)) {
    const start = isRunningText ? await reader.readLineStart(line) : '';
    if (isMostlyFood(start)) foodLines.push({ line, start });
  }
  const [first] = foodLines;
  if (!first || !foodLines.some(({ start }) => /[,(]/.test(start))) return [];
  return paragraph.slice(Math.max(0, paragraph.indexOf(first.line) - 1));
}
