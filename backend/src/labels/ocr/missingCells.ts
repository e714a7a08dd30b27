import { getMeanY, hasAmountShape, type TextLine } from './textLine';

/** In line heights. */
const MAX_NEIGHBOR_DISTANCE = 6;
const MIN_NEIGHBOR_COUNT = 2;

/** The cells of a table's row, from the left. null is a cell that the detector missed. */
export type TableRow = (TextLine | null)[];

/** Whether nearby rows have amounts in a column between `before` and `after`. */
function hasColumnBetween(before: TextLine, after: TextLine, rows: TextLine[][]): boolean {
  const isBetween = (cell: TextLine): boolean =>
    cell.left > before.right &&
    cell.right < after.left &&
    hasAmountShape(cell) &&
    Math.abs(getMeanY(cell) - getMeanY(after)) < MAX_NEIGHBOR_DISTANCE * after.height;
  return rows.filter((row) => row.slice(1).some(isBetween)).length >= MIN_NEIGHBOR_COUNT;
}

/** Marks the gaps in `rows`, so that an amount after one is not taken for that of the gap's column. */
export function markMissingCells(rows: TextLine[][]): TableRow[] {
  return rows.map((row) =>
    row.flatMap((line, index) => {
      const before = row[index - 1];
      return before && hasColumnBetween(before, line, rows) ? [null, line] : line;
    }),
  );
}
