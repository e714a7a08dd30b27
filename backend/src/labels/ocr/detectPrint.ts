import { sumBy } from '@fuelmark/domain/numbers';
import { fitWarp } from './curvature';
import { detectRegions, type Region, type Viewport } from './detectRegions';
import {
  type Bounds,
  getBounds,
  getCentroid,
  getQuantile,
  intersectBounds,
  rotateBounds,
} from './geometry';
import type { RgbImage } from './image';
import { fitTextLine } from './textLine';

const PREVIEW_PIXELS = 300_000;
const MAX_VIEWPORT_PIXELS = 900_000;
const MAX_SCALE = 2.5;
/** The region thickness, in detector pixels, at which the detector separates lines best. */
const TARGET_THICKNESS = 7;
/** Ingredient lists are among the smallest print of a package. */
export const SMALL_PRINT_QUANTILE = 0.2;
const MIN_LINE_ELONGATION = 5;
/** In preview pixels. It covers the faint ends of lines, which the preview misses. */
const VIEWPORT_PADDING = 30;
/** Of a viewport's width. Straightening moves the ends of lines up or down by about this much. */
const WARP_PADDING_SHARE = 0.1;

/** In detector pixels. */
const MIN_RELIABLE_THICKNESS = 4.5;
const UNRELIABLE_THICKNESS_ZOOM = 1.3;
const MAX_PASS_COUNT = 3;
const MAX_TILT_RADIANS = 0.08;
/** A smaller gain in scale is not worth another detection. */
const MIN_ZOOM = 1.3;

export interface Detection {
  viewport: Viewport;
  regions: Region[];
}

interface RegionAxis {
  angle: number;
  length: number;
  thickness: number;
}

/** Measures the principal axis of `region`, as if the region were a rectangle. */
function measureAxis(region: Region, scale: number): RegionAxis {
  const center = getCentroid(region);
  const varianceX = sumBy(region, ({ x }) => (x - center.x) ** 2) / region.length;
  const varianceY = sumBy(region, ({ y }) => (y - center.y) ** 2) / region.length;
  const covariance = sumBy(region, ({ x, y }) => (x - center.x) * (y - center.y)) / region.length;
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const length = Math.sqrt(6 * (varianceX + varianceY + spread));
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return { angle, length, thickness: region.length / scale ** 2 / length };
}

/** The weighted mean direction of `axes`, modulo half a turn. */
function getMeanAngle(axes: RegionAxis[]): number {
  const sine = sumBy(axes, ({ angle, length }) => length * Math.sin(2 * angle));
  const cosine = sumBy(axes, ({ angle, length }) => length * Math.cos(2 * angle));
  return Math.atan2(sine, cosine) / 2;
}

function getPageBounds({ width, height }: RgbImage, angle: number): Bounds {
  return rotateBounds({ left: 0, top: 0, width, height }, -angle);
}

function getMaxScale({ width, height }: Bounds, pixelCount: number): number {
  return Math.min(MAX_SCALE, Math.sqrt(pixelCount / (width * height)));
}

/** Returns the viewport that levels, crops and scales the print of `detection`. */
function fitViewport({ viewport, regions }: Detection): Viewport {
  const axes = regions
    .map((region) => measureAxis(region, viewport.scale))
    .filter(({ length, thickness }) => length > MIN_LINE_ELONGATION * thickness);
  if (axes.length === 0) {
    return { ...viewport, scale: getMaxScale(viewport.bounds, MAX_VIEWPORT_PIXELS) };
  }
  const rotation = getMeanAngle(axes);
  // The detector misses whole paragraphs of tilted print, so only level print decides the crop.
  const isLevel = Math.abs(rotation) < MAX_TILT_RADIANS;
  const extent = isLevel
    ? getBounds(regions.flat(), VIEWPORT_PADDING / viewport.scale)
    : viewport.bounds;
  const bounds = rotateBounds(extent, -rotation);
  const thicknesses = axes.map(({ thickness }) => thickness);
  const thickness = getQuantile(thicknesses, SMALL_PRINT_QUANTILE);
  // At the limit of its resolution, the detector overstates the print's size and misses some.
  const isAtLimit = thickness * viewport.scale < MIN_RELIABLE_THICKNESS;
  const targetScale = ((isAtLimit ? UNRELIABLE_THICKNESS_ZOOM : 1) * TARGET_THICKNESS) / thickness;
  const scale = Math.min(targetScale, getMaxScale(bounds, MAX_VIEWPORT_PIXELS));
  return { angle: viewport.angle + rotation, bounds, scale };
}

async function detectViewport(image: RgbImage, viewport: Viewport): Promise<Detection> {
  return { viewport, regions: await detectRegions(image, viewport) };
}

/** Detects on a small preview, and again for as long as the print is tilted or too small. */
async function detectLevelPrint(image: RgbImage): Promise<Detection> {
  const bounds = getPageBounds(image, 0);
  const scale = getMaxScale(bounds, PREVIEW_PIXELS);
  let detection = await detectViewport(image, { angle: 0, bounds, scale });
  for (let passCount = 1; passCount < MAX_PASS_COUNT; passCount++) {
    const fitted = fitViewport(detection);
    const isLevel = Math.abs(fitted.angle - detection.viewport.angle) < MAX_TILT_RADIANS;
    if (isLevel && fitted.scale < MIN_ZOOM * detection.viewport.scale) break;
    detection = await detectViewport(image, fitted);
  }
  return detection;
}

/** Detects print at any tilt and size. Print that curves is detected again, straightened. */
export async function detectPrint(image: RgbImage): Promise<Detection> {
  const detection = await detectLevelPrint(image);
  const { bounds, scale } = detection.viewport;
  const warp = fitWarp(detection.regions.map((region) => fitTextLine(region, scale)));
  if (!warp) return detection;

  const padding = WARP_PADDING_SHARE * bounds.width;
  const paddedBounds = {
    ...bounds,
    top: bounds.top - padding,
    height: bounds.height + 2 * padding,
  };
  const viewport = {
    ...detection.viewport,
    bounds: paddedBounds,
    scale: Math.min(scale, getMaxScale(paddedBounds, MAX_VIEWPORT_PIXELS)),
    warp,
  };
  return detectViewport(image, viewport);
}

/** Detects print that runs at `angle` in the whole of `image`, at the highest scale. */
export function detectAllPrint(image: RgbImage, angle: number): Promise<Detection> {
  const bounds = getPageBounds(image, angle);
  const viewport = { angle, bounds, scale: getMaxScale(bounds, MAX_VIEWPORT_PIXELS) };
  return detectViewport(image, viewport);
}

/** Detects in `requested`, which is cropped to `image` and scaled down to the pixel limit. */
export function detectPrintWithin(image: RgbImage, requested: Viewport): Promise<Detection> {
  const bounds = intersectBounds(requested.bounds, getPageBounds(image, requested.angle));
  const scale = Math.min(requested.scale, getMaxScale(bounds, MAX_VIEWPORT_PIXELS));
  const viewport = { ...requested, bounds, scale };
  return detectViewport(image, viewport);
}
