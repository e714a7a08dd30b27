import type { PlanarImage } from './image';

/** In columns, on each side. */
const CONTRAST_WINDOW = 48;
/** Keeps the noise of an empty stretch from being amplified into print. */
const MIN_DEVIATION = 0.04;
const TARGET_DEVIATION = 0.4;
const INK_THRESHOLD = 0.2;

function toLuminance({ values, width, height }: PlanarImage): Float32Array {
  const luminance = new Float32Array(width * height);
  for (let index = 0; index < luminance.length; index++) {
    const blue = values[index] ?? 0;
    const green = values[luminance.length + index] ?? 0;
    const red = values[2 * luminance.length + index] ?? 0;
    luminance[index] = 0.114 * blue + 0.587 * green + 0.299 * red;
  }
  return luminance;
}

/** Returns the mean of the values within `CONTRAST_WINDOW` of each index. */
function getMovingAverages(values: number[]): number[] {
  let sum = 0;
  const prefixSums = [0, ...values.map((value) => (sum += value))];
  return values.map((_, index) => {
    const start = Math.max(0, index - CONTRAST_WINDOW);
    const end = Math.min(values.length, index + CONTRAST_WINDOW);
    return ((prefixSums[end] ?? 0) - (prefixSums[start] ?? 0)) / (end - start);
  });
}

/** Returns `strip` in gray with even contrast along its length, which undoes glare and shadow. */
export function normalizeContrast(strip: PlanarImage): PlanarImage {
  const { width, height } = strip;
  const luminance = toLuminance(strip);
  const columns = Array.from({ length: width }, (_, column) => {
    let sum = 0;
    let squareSum = 0;
    for (let index = column; index < luminance.length; index += width) {
      const value = luminance[index] ?? 0;
      sum += value;
      squareSum += value * value;
    }
    return { mean: sum / height, meanSquare: squareSum / height };
  });
  const means = getMovingAverages(columns.map(({ mean }) => mean));
  const meanSquares = getMovingAverages(columns.map(({ meanSquare }) => meanSquare));

  const values = new Float32Array(strip.values.length);
  for (const [column, mean] of means.entries()) {
    const variance = (meanSquares[column] ?? 0) - mean ** 2;
    const gain = TARGET_DEVIATION / Math.sqrt(variance + MIN_DEVIATION ** 2);
    for (let index = column; index < luminance.length; index += width) {
      values[index] = ((luminance[index] ?? 0) - mean) * gain;
    }
  }
  values.copyWithin(luminance.length, 0).copyWithin(2 * luminance.length, 0);
  return { values, width, height };
}

function measureRowContrast({ values, width }: PlanarImage, row: number): number {
  let contrast = 0;
  for (let index = row * width; index < (row + 1) * width - 2; index++) {
    contrast += ((values[index + 2] ?? 0) - (values[index] ?? 0)) ** 2;
  }
  return Math.sqrt(contrast);
}

/** `contrasts` runs from the middle row outward. */
function countInkRows(contrasts: number[], peak: number): number {
  const background = Math.min(...contrasts);
  return contrasts.findIndex(
    (contrast) => contrast <= background + INK_THRESHOLD * (peak - background),
  );
}

/** Returns how far the letters extend from the middle of a normalized strip, in strip heights. */
export function measureInk(strip: PlanarImage): { above: number; below: number } {
  const contrasts = Array.from({ length: strip.height }, (_, row) =>
    measureRowContrast(strip, row),
  );
  const peak = Math.max(...contrasts);
  return {
    above: countInkRows(contrasts.slice(0, strip.height / 2).reverse(), peak) / strip.height,
    below: countInkRows(contrasts.slice(strip.height / 2), peak) / strip.height,
  };
}
