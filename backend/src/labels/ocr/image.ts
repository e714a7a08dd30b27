import { AppError } from '@fuelmark/domain/errors';
import { LABEL_IMAGE_LIMITS } from '@fuelmark/domain/labels';
import sharp, { type Sharp } from 'sharp';
import type { Point } from './geometry';

const MAX_SIDE_PIXELS = 2400;
const CHANNEL_COUNT = 3;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

/** Interleaved 8-bit RGB. */
export interface RgbImage {
  pixels: Buffer;
  width: number;
  height: number;
}

/** The models' input: a blue, a green and a red plane with values in [-1, 1]. */
export interface PlanarImage {
  values: Float32Array;
  width: number;
  height: number;
}

async function toRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function validateHeader(imageBytes: Buffer): Promise<void> {
  const { format, width, height } = await sharp(imageBytes, { limitInputPixels: false }).metadata();
  const { maxPixels } = LABEL_IMAGE_LIMITS;
  if (!PHOTO_FORMATS.includes(format)) {
    throw new AppError('labelImageCorrupt', `format=${format} is not a photo format.`);
  }
  if (width * height > maxPixels) {
    throw new AppError('labelImageTooLarge', `${width}x${height} exceeds maxPixels=${maxPixels}.`);
  }
}

export async function decodeImage(imageBytes: Buffer): Promise<RgbImage> {
  try {
    await validateHeader(imageBytes);
    return await toRgbImage(
      // Some phone cameras write JPEGs that decode with warnings.
      sharp(imageBytes, { autoOrient: true, failOn: 'truncated' })
        .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .toColorspace('srgb'),
    );
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('labelImageCorrupt', `The image cannot be decoded: ${String(error)}`);
  }
}

function toPipeline({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export function scaleImage(image: RgbImage, scale: number): Promise<RgbImage> {
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  return toRgbImage(toPipeline(image).resize({ width, height, fit: 'fill' }));
}

/** `sigma` is in pixels. */
export function blurImage(image: RgbImage, sigma: number): Promise<RgbImage> {
  return toRgbImage(toPipeline(image).blur(sigma));
}

/** Converts a coordinate to a fractional pixel index, repeating the edge pixels outside the image. */
function toPixelIndex(coordinate: number, size: number): number {
  if (coordinate < 0.5) return 0;
  return coordinate < size - 0.5 ? coordinate - 0.5 : size - 1;
}

function interpolate(start = 0, end = 0, weight = 0): number {
  return start + (end - start) * weight;
}

/** Returns the centers of `count` equal parts of the range from 0 to 1. */
export function listEvenPositions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (index + 0.5) / count);
}

/** Resamples a rotated or curved strip of `image`, given the end points of each output column. */
export function sampleStrip(
  { pixels, width: imageWidth, height: imageHeight }: RgbImage,
  columns: { top: Point; bottom: Point }[],
  height: number,
): PlanarImage {
  const width = columns.length;
  const values = new Float32Array(CHANNEL_COUNT * width * height);
  // Row by row, so that both images are traversed in the order of their memory.
  for (const [row, position] of listEvenPositions(height).entries()) {
    let outputIndex = row * width;
    for (const { top, bottom } of columns) {
      const x = toPixelIndex(top.x + (bottom.x - top.x) * position, imageWidth);
      const y = toPixelIndex(top.y + (bottom.y - top.y) * position, imageHeight);
      const weightX = x - Math.floor(x);
      const weightY = y - Math.floor(y);
      const rightOffset = weightX > 0 ? CHANNEL_COUNT : 0;
      const belowOffset = weightY > 0 ? CHANNEL_COUNT * imageWidth : 0;
      const blueIndex = (Math.floor(y) * imageWidth + Math.floor(x) + 1) * CHANNEL_COUNT - 1;
      for (let plane = 0; plane < CHANNEL_COUNT; plane++) {
        const above = blueIndex - plane;
        const below = above + belowOffset;
        const upper = interpolate(pixels[above], pixels[above + rightOffset], weightX);
        const lower = interpolate(pixels[below], pixels[below + rightOffset], weightX);
        values[plane * width * height + outputIndex] =
          interpolate(upper, lower, weightY) / 127.5 - 1;
      }
      outputIndex++;
    }
  }
  return { values, width, height };
}
