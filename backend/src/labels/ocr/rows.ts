import { sumBy } from '@fuelmark/domain/numbers';
import { getCentroid, type Point } from './geometry';
import {
  getCenterY,
  getMeanY,
  mergeLines,
  sampleSlopes,
  type SlopeSample,
  type TextLine,
} from './textLine';

// Distances are in line heights.
const MAX_ROW_OFFSET = 0.5;
const MAX_WORD_GAP = 1;
const MAX_JUSTIFIED_GAP = 6;
const MAX_CELL_GAP = 25;
const NEIGHBOR_DISTANCE = 3;
const ALIGNMENT_TOLERANCE = 0.5;
const MAX_HEIGHT_RATIO = 1.8;

/** Two lines that may be neighbors in a row. `width` is in line heights. */
interface Gap {
  before: TextLine;
  after: TextLine;
  width: number;
}

/** How far apart the two sides of `gap` are vertically, after the slope of the print around it. */
function getRowOffset({ before, after }: Gap, samples: SlopeSample[]): number {
  const start = { x: before.right, y: getCenterY(before, before.right) };
  const end = { x: after.left, y: getCenterY(after, after.left) };
  const center = getCentroid([start, end]);
  const height = (before.height + after.height) / 2;
  const getWeight = ({ x, y }: Point): number =>
    1 / ((x - center.x) ** 2 + (y - center.y) ** 2 + (2 * height) ** 2) ** 2;
  const weightSum = sumBy(samples, getWeight);
  const slope = sumBy(samples, (sample) => (sample.slope * getWeight(sample)) / weightSum);
  return Math.abs(end.y - start.y - slope * (end.x - start.x)) / height;
}

function listGaps(lines: TextLine[], maxWidth: number): Gap[] {
  return lines.flatMap((before) =>
    lines.flatMap((after) => {
      const height = (before.height + after.height) / 2;
      const width = (after.left - before.right) / height;
      const rise =
        Math.abs(getCenterY(after, after.left) - getCenterY(before, before.right)) / height;
      const isInOrder = after.left > before.left && after.right > before.right && width > -0.7;
      return isInOrder && width <= maxWidth && rise < 1 + width / 3
        ? [{ before, after, width }]
        : [];
    }),
  );
}

/** Chains lines across `gaps`, the narrowest and straightest first. Returns rows from the top. */
function linkRows(lines: TextLine[], gaps: Gap[]): TextLine[][] {
  const samples = lines.flatMap(sampleSlopes);
  const links = gaps
    .map((gap) => ({ ...gap, offset: getRowOffset(gap, samples) }))
    .filter(({ offset }) => offset < MAX_ROW_OFFSET)
    .sort((first, second) => first.width - second.width + 4 * (first.offset - second.offset));
  const successors = new Map<TextLine, TextLine>();
  const rowStarts = new Set(lines);
  for (const { before, after } of links) {
    if (successors.has(before) || !rowStarts.has(after)) continue;
    successors.set(before, after);
    rowStarts.delete(after);
  }
  const listRow = (line: TextLine | undefined): TextLine[] =>
    line ? [line, ...listRow(successors.get(line))] : [];
  return [...rowStarts].sort((first, second) => getMeanY(first) - getMeanY(second)).map(listRow);
}

/**
 * Tells a space in justified text, or a spot of glare, from the gutter between two columns: the
 * lines above and below run across the former, and start at the latter.
 */
function isInsideColumn({ before, after, width }: Gap, lines: TextLine[]): boolean {
  const height = Math.max(before.height, after.height);
  if (height > MAX_HEIGHT_RATIO * Math.min(before.height, after.height)) return false;
  const y = getCenterY(after, after.left);
  const tolerance = ALIGNMENT_TOLERANCE * height;
  const neighbors = lines.filter(
    (line) =>
      line !== before &&
      line !== after &&
      Math.abs(getCenterY(line, after.left) - y) < NEIGHBOR_DISTANCE * height,
  );
  const alignedCount = neighbors.filter(
    ({ left }) => Math.abs(left - after.left) < tolerance,
  ).length;
  const crossingCounts = [0.1, 0.3, 0.5, 0.7, 0.9].map((fraction) => {
    const x = before.right + fraction * (after.left - before.right);
    return neighbors.filter(({ left, right }) => left < x && x < right).length;
  });
  return Math.min(...crossingCounts) + Number(width <= MAX_WORD_GAP) > alignedCount;
}

/** Joins the fragments into which the detector splits a line of running text. */
export function joinFragments(lines: TextLine[], maxGap = MAX_JUSTIFIED_GAP): TextLine[] {
  const gaps = listGaps(lines, maxGap).filter((gap) => isInsideColumn(gap, lines));
  return linkRows(lines, gaps).map(mergeLines);
}

/** Returns the rows from the top, each with its cells from the left. */
export function groupTableRows(lines: TextLine[]): TextLine[][] {
  const cells = joinFragments(lines, MAX_WORD_GAP);
  return linkRows(cells, listGaps(cells, MAX_CELL_GAP));
}
