import { hasIngredientsHeading, isMostlyFood } from '@fuelmark/domain/labelText';
import { sumBy } from '@fuelmark/domain/numbers';
import type { PageReader } from './ocr/pageReader';
import type { Paragraph } from './ocr/paragraphs';
import { getAspectRatio, type TextLine } from './ocr/textLine';

/** The word "Ingredients" in condensed type. */
const MIN_HEADING_ASPECT_RATIO = 2.5;
/** Of a paragraph's longest line. The rows of a nutrition panel above a list are shorter. */
const MIN_RUNNING_TEXT_SHARE = 0.65;
/** A list's first and last lines may start with other words than food. */
const FOOD_LINE_MARGIN = 2;

/** A line that may contain a heading. */
export interface HeadingCandidate {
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

/** Returns the part of `paragraph` in which lines start like a list: with food and a separator. */
export async function findFoodLines(reader: PageReader, paragraph: Paragraph): Promise<Paragraph> {
  const indices: number[] = [];
  for (const { line, isRunningText } of listParagraphCandidates(paragraph)) {
    const start = isRunningText ? await reader.readLineStart(line) : '';
    if (/[,(]/.test(start) && isMostlyFood(start)) indices.push(paragraph.indexOf(line));
  }
  if (indices.length === 0) return [];
  const startIndex = Math.max(0, Math.min(...indices) - FOOD_LINE_MARGIN);
  return paragraph.slice(startIndex, Math.max(...indices) + 1 + FOOD_LINE_MARGIN);
}
