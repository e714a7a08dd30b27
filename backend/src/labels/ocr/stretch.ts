import { clampValue, sumBy } from '@fuelmark/domain/numbers';
import { getQuantile } from './geometry';
import type { PlanarImage } from './image';

/** The change in normalized intensity that separates two strokes. */
const STROKE_CONTRAST = 0.12;
/** Averaging several rows removes noise. */
const MIDDLE_ROW_OFFSETS = [-2, 0, 2, 4];
/** The distance between strokes, in columns, at which the recognizer reads best. */
const TARGET_STROKE_PITCH = 14;
/** The strokes on each side over which the local pitch is measured. */
const PITCH_WINDOW = 7;
const MIN_STRETCH = 0.9;
const MAX_STRETCH = 3;
/** In strip heights. */
const END_LENGTH = 2.5;

/** Factors on the measured stretch, for print so blurred that its strokes run together. */
export interface ExtraStretch {
  middle: number;
  ends: number;
}

/** Returns the column of each intensity peak along the middle row of a normalized strip. */
function findStrokes({ values, width, height }: PlanarImage): number[] {
  const middleRow = Array.from(
    { length: width },
    (_, column) =>
      sumBy(MIDDLE_ROW_OFFSETS, (offset) => values[(height / 2 + offset) * width + column] ?? 0) /
      MIDDLE_ROW_OFFSETS.length,
  );
  const columns: number[] = [];
  let direction = 1;
  let extreme = -1;
  middleRow.forEach((value, column) => {
    const change = (value - extreme) * direction;
    if (change > 0) extreme = value;
    if (change > -STROKE_CONTRAST) return;
    if (direction > 0) columns.push(column);
    direction = -direction;
    extreme = value;
  });
  return columns;
}

/**
 * Returns the positions (0 to 1) at which to sample the columns of `strip` so that its strokes are
 * evenly spaced. The recognizer drops letters that are condensed or foreshortened by a bottle.
 */
export function spreadColumns(strip: PlanarImage, extraStretch: ExtraStretch): number[] {
  const strokes = findStrokes(strip);
  const pitches = strokes.slice(1).map((column, index) => column - (strokes[index] ?? 0));
  const positions: number[] = [];
  let column = 0;
  [...strokes, strip.width].forEach((endColumn, index) => {
    const pitch = getQuantile(
      pitches.slice(Math.max(0, index - PITCH_WINDOW), index + PITCH_WINDOW),
      0.5,
    );
    const stretch =
      pitch > 0 ? clampValue(TARGET_STROKE_PITCH / pitch, MIN_STRETCH, MAX_STRETCH) : 1;
    while (column < endColumn) {
      positions.push(column / strip.width);
      const isNearEnd = Math.min(column, strip.width - column) < END_LENGTH * strip.height;
      column += 1 / (stretch * (isNearEnd ? extraStretch.ends : extraStretch.middle));
    }
  });
  return positions;
}
