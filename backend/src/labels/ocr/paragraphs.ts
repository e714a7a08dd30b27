import { joinFragments } from './rows';
import { getCenterY, getWidth, mergeLines, type TextLine } from './textLine';

// In line heights, from centerline to centerline.
const MIN_LINE_SPACING = 0.4;
const MAX_LINE_SPACING = 2.4;
/** The share of the narrower of two lines that must lie above or below the other. */
const MIN_OVERLAP = 0.4;

/** The lines of one column of text, in reading order. */
export type Paragraph = TextLine[];

function getOverlapWidth(upper: TextLine, lower: TextLine): number {
  return Math.min(upper.right, lower.right) - Math.max(upper.left, lower.left);
}

function getLineSpacing(upper: TextLine, lower: TextLine): number {
  const x = Math.max(upper.left, lower.left) + getOverlapWidth(upper, lower) / 2;
  return (getCenterY(lower, x) - getCenterY(upper, x)) / upper.height;
}

/** Returns the fragments of the row below `upper`, from the left. */
function findNextRow(upper: TextLine, lines: TextLine[]): TextLine[] {
  const [nearest, ...others] = lines
    .filter(
      (line) =>
        getOverlapWidth(upper, line) > MIN_OVERLAP * Math.min(getWidth(upper), getWidth(line)),
    )
    .map((line) => ({ line, spacing: getLineSpacing(upper, line) }))
    .filter(({ spacing }) => spacing > MIN_LINE_SPACING && spacing < MAX_LINE_SPACING)
    .sort((first, second) => first.spacing - second.spacing);
  if (!nearest) return [];
  const fragments = others.filter(
    ({ line, spacing }) =>
      spacing - nearest.spacing < MIN_LINE_SPACING &&
      getOverlapWidth(nearest.line, line) < Math.min(line.height, getWidth(nearest.line) / 2),
  );
  return [nearest, ...fragments]
    .map(({ line }) => line)
    .sort((first, second) => first.left - second.left);
}

/** Returns the row of `firstLine` and the rows of `lines` that continue below it. */
export function followRows(firstLine: TextLine, lines: TextLine[]): TextLine[][] {
  const rows: TextLine[][] = [];
  const remainingLines = new Set(lines);
  for (
    let row = [firstLine];
    row.length > 0;
    row = findNextRow(mergeLines(row), [...remainingLines])
  ) {
    rows.push(row);
    row.forEach((line) => remainingLines.delete(line));
  }
  return rows;
}

/** Returns the leftmost of `lines` that covers part of `line`, which may be of another detection. */
export function findSameLine(line: TextLine, lines: TextLine[]): TextLine | undefined {
  return lines
    .filter((other) => getOverlapWidth(line, other) > line.height)
    .sort((first, second) => first.left - second.left)
    .find((other) => Math.abs(getLineSpacing(line, other)) < MIN_LINE_SPACING);
}

/** A speck or an accent that the detector marked apart from the line it lies on. */
function liesOnLine(fragment: TextLine, line: TextLine): boolean {
  const isWithin = line.left < fragment.left && fragment.right < line.right;
  return isWithin && Math.abs(getLineSpacing(line, fragment)) < MIN_LINE_SPACING;
}

/** Groups detected lines into paragraphs, from the top, so that columns are not interleaved. */
export function groupParagraphs(detectedLines: TextLine[]): Paragraph[] {
  const lines = joinFragments(detectedLines);
  const remainingLines = new Set(
    lines.filter((fragment) => !lines.some((line) => liesOnLine(fragment, line))),
  );
  const paragraphs: Paragraph[] = [];
  for (const firstLine of remainingLines) {
    const paragraph = followRows(firstLine, [...remainingLines]).flat();
    paragraph.forEach((line) => remainingLines.delete(line));
    paragraphs.push(paragraph);
  }
  return paragraphs;
}
