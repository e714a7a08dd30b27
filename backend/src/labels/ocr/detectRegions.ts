import { sumBy } from '@fuelmark/domain/numbers';
import type { Warp } from './curvature';
import { type Bounds, type Point, rotatePoint } from './geometry';
import { listEvenPositions, type RgbImage, sampleStrip, scaleImage } from './image';
import { runModel } from './models';

/** The detector requires sides that are multiples of this. */
const SIDE_STEP_PIXELS = 32;
const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_REGION_PIXELS = 16;

/** The pixels that the detector marks for one line: a band along the middle of its letters. */
export type Region = Point[];

/** A part of an image, in page coordinates: those of the image rotated by `-angle` radians. */
export interface Viewport {
  angle: number;
  bounds: Bounds;
  /** Detector pixels per image pixel. */
  scale: number;
  /** With it, the detector sees curved print straight. */
  warp?: Warp;
}

/** Returns the pixel indices of each 4-connected component of probable text pixels. */
function findComponents(probabilities: Float32Array, width: number): number[][] {
  const isUnvisited = probabilities.map((value) => Number(value > MIN_PIXEL_PROBABILITY));
  const components: number[][] = [];
  for (let seed = isUnvisited.indexOf(1); seed >= 0; seed = isUnvisited.indexOf(1, seed)) {
    const component = [seed];
    isUnvisited[seed] = 0;
    for (const index of component) {
      const neighbors = [index - width, index + width];
      if (index % width > 0) neighbors.push(index - 1);
      if (index % width < width - 1) neighbors.push(index + 1);
      for (const neighbor of neighbors) {
        if (!isUnvisited[neighbor]) continue;
        isUnvisited[neighbor] = 0;
        component.push(neighbor);
      }
    }
    components.push(component);
  }
  return components.filter(
    (component) =>
      component.length >= MIN_REGION_PIXELS &&
      sumBy(component, (index) => probabilities[index] ?? 0) / component.length >=
        MIN_MEAN_PROBABILITY,
  );
}

function roundSide(pixels: number): number {
  return Math.max(1, Math.round(pixels / SIDE_STEP_PIXELS)) * SIDE_STEP_PIXELS;
}

/** Returns the text regions inside `viewport`, in its page coordinates. */
export async function detectRegions(image: RgbImage, viewport: Viewport): Promise<Region[]> {
  const { angle, bounds, scale, warp = (point) => point } = viewport;
  const width = roundSide(bounds.width * scale);
  const height = roundSide(bounds.height * scale);
  // Interpolation alone would alias when it shrinks.
  const scaled = scale < 1 ? await scaleImage(image, scale) : image;
  const toScaledPoint = (pagePoint: Point): Point => {
    const { x, y } = rotatePoint(warp(pagePoint), angle);
    return { x: (x * scaled.width) / image.width, y: (y * scaled.height) / image.height };
  };
  const columns = listEvenPositions(width).map((position) => {
    const x = bounds.left + position * bounds.width;
    return {
      top: toScaledPoint({ x, y: bounds.top }),
      bottom: toScaledPoint({ x, y: bounds.top + bounds.height }),
    };
  });
  const input = sampleStrip(scaled, columns, height);
  return findComponents(await runModel('detector', input), width).map((component) =>
    component.map((index) =>
      warp({
        x: bounds.left + (((index % width) + 0.5) / width) * bounds.width,
        y: bounds.top + ((Math.floor(index / width) + 0.5) / height) * bounds.height,
      }),
    ),
  );
}
