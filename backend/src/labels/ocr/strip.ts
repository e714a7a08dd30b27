import { sumBy } from '@fuelmark/domain/numbers';
import type { PlanarImage } from './image';

/** In columns, on each side. */
const CONTRAST_WINDOW = 48;
/** Keeps the noise of an empty stretch from being amplified into print. */
const MIN_DEVIATION = 0.04;
const TARGET_DEVIATION = 0.4;
const INK_THRESHOLD = 0.2;

function toLuminance({ values, width, height }: PlanarImage): Float32Array {
  const planeSize = width * height;
  return values
    .subarray(0, planeSize)
    .map(
      (blue, index) =>
        0.114 * blue +
        0.587 * (values[planeSize + index] ?? 0) +
        0.299 * (values[2 * planeSize + index] ?? 0),
    );
}

/** Returns `strip` in gray with even contrast along its length, which undoes glare and shadow. */
export function normalizeContrast(strip: PlanarImage): PlanarImage {
  const { width, height } = strip;
  const luminance = toLuminance(strip);
  const columns = Array.from({ length: width }, (_, column) => {
    const moments = { mean: 0, meanSquare: 0 };
    for (let row = 0; row < height; row++) {
      const value = luminance[row * width + column] ?? 0;
      moments.mean += value / height;
      moments.meanSquare += value ** 2 / height;
    }
    return moments;
  });

  const values = new Float32Array(strip.values.length);
  for (let column = 0; column < width; column++) {
    const window = columns.slice(Math.max(0, column - CONTRAST_WINDOW), column + CONTRAST_WINDOW);
    const mean = sumBy(window, (moments) => moments.mean) / window.length;
    const variance = sumBy(window, (moments) => moments.meanSquare) / window.length - mean ** 2;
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
