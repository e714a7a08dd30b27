import { clampValue, sumBy } from '@fuelmark/domain/numbers';
import type { Region } from './detectRegions';
import { getBounds, getCentroid, type Point } from './geometry';

const MAX_AMOUNT_ASPECT_RATIO = 4;
/** The detector shrinks each line to a band. This ratio of its paper, DBNet, expands it again. */
const UNCLIP_RATIO = 2;
/** The distance between centerline points, in region thicknesses. */
const CENTERLINE_SPACING = 5;

/** A roughly horizontal line of print, in page coordinates. */
export interface TextLine {
  left: number;
  right: number;
  height: number;
  /** From left to right. It follows print that curves around a can or a bottle. */
  centerline: Point[];
}

/** `scale` is that of the viewport in which `region` was detected. */
export function fitTextLine(region: Region, scale: number): TextLine {
  const { left, width } = getBounds(region, 0.5 / scale);
  const thickness = region.length / scale ** 2 / width;
  const binCount = Math.max(1, Math.round(width / (thickness * CENTERLINE_SPACING)));
  const bins = Array.from({ length: binCount }, (): Point[] => []);
  for (const point of region) bins[Math.floor(((point.x - left) / width) * binCount)]?.push(point);
  return {
    left,
    right: left + width,
    height: thickness + (UNCLIP_RATIO * width * thickness) / (width + thickness),
    centerline: bins.map(getCentroid),
  };
}

export function getWidth({ left, right }: TextLine): number {
  return right - left;
}

export function getAspectRatio(line: TextLine): number {
  return getWidth(line) / line.height;
}

/** Whether `line` is short enough to be one amount of a table. */
export function hasAmountShape(line: TextLine): boolean {
  return getAspectRatio(line) < MAX_AMOUNT_ASPECT_RATIO;
}

export function getMeanY(line: TextLine): number {
  return getCentroid(line.centerline).y;
}

/** Interpolates the centerline at `x`. Beyond the line's ends it stays level. */
export function getCenterY(line: TextLine, x: number): number {
  const { centerline, left, right } = line;
  const precedingIndex = centerline.findLastIndex((point) => point.x <= x);
  const startIndex = clampValue(precedingIndex, 0, centerline.length - 2);
  const start = centerline[startIndex];
  const end = centerline[startIndex + 1];
  if (!start || !end) return getMeanY(line);
  return start.y + ((end.y - start.y) * (clampValue(x, left, right) - start.x)) / (end.x - start.x);
}

export interface SlopeSample extends Point {
  slope: number;
}

/** Returns the slope of each segment of the centerline, at the middle of that segment. */
export function sampleSlopes({ centerline }: TextLine): SlopeSample[] {
  return centerline.flatMap((start, index) => {
    const end = centerline[index + 1];
    return end
      ? [{ ...getCentroid([start, end]), slope: (end.y - start.y) / (end.x - start.x) }]
      : [];
  });
}

/** Whether two detections of a page found lines that start at the same point. */
export function haveSameStart(first: TextLine, second: TextLine): boolean {
  const offsetY = getCenterY(first, first.left) - getCenterY(second, first.left);
  return Math.abs(first.left - second.left) < first.height && Math.abs(offsetY) < first.height / 2;
}

/** Joins the fragments of one printed line, given from left to right. */
export function mergeLines(fragments: TextLine[]): TextLine {
  return {
    left: Math.min(...fragments.map(({ left }) => left)),
    right: Math.max(...fragments.map(({ right }) => right)),
    height: sumBy(fragments, (line) => line.height * getWidth(line)) / sumBy(fragments, getWidth),
    centerline: fragments.flatMap(({ centerline }) => centerline),
  };
}

/** Returns `line` in the coordinates of a page that is rotated by half a turn. */
export function invertLine({ left, right, height, centerline }: TextLine): TextLine {
  const inverted = centerline.map(({ x, y }) => ({ x: -x, y: -y })).reverse();
  return { left: -right, right: -left, height, centerline: inverted };
}

/** Returns the start of `line`, at most `aspectRatio` heights long. */
export function truncateLine(line: TextLine, aspectRatio: number): TextLine {
  return { ...line, right: Math.min(line.right, line.left + aspectRatio * line.height) };
}
