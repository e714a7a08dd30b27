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

export function scaleImage({ pixels, width, height }: RgbImage, scale: number): Promise<RgbImage> {
  return toRgbImage(
    sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } }).resize({
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
      fit: 'fill',
    }),
  );
}

/** Blends the channel value at `index` with that of the pixel to its right. */
function blendHorizontally(pixels: Buffer, index: number, weight: number): number {
  return (pixels[index] ?? 0) * (1 - weight) + (pixels[index + CHANNEL_COUNT] ?? 0) * weight;
}

/** Converts a coordinate to a fractional pixel index, repeating the edge pixels outside the image. */
function toPixelIndex(coordinate: number, size: number): number {
  return Math.max(0, Math.min(coordinate - 0.5, size - 1));
}

/** Returns the centers of `count` equal parts of the range from 0 to 1. */
export function listEvenPositions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (index + 0.5) / count);
}

/** Resamples a rotated or curved strip of `image`, given the end points of each output column. */
export function sampleStrip(
  image: RgbImage,
  columns: { top: Point; bottom: Point }[],
  height: number,
): PlanarImage {
  const width = columns.length;
  const values = new Float32Array(CHANNEL_COUNT * width * height);
  columns.forEach(({ top, bottom }, column) => {
    for (let row = 0; row < height; row++) {
      const x = toPixelIndex(top.x + ((bottom.x - top.x) * (row + 0.5)) / height, image.width);
      const y = toPixelIndex(top.y + ((bottom.y - top.y) * (row + 0.5)) / height, image.height);
      const weightX = x - Math.floor(x);
      const weightY = y - Math.floor(y);
      const blueIndex = (Math.floor(y) * image.width + Math.floor(x) + 1) * CHANNEL_COUNT - 1;
      for (let plane = 0; plane < CHANNEL_COUNT; plane++) {
        const index = blueIndex - plane;
        const upper = blendHorizontally(image.pixels, index, weightX);
        const lower = blendHorizontally(image.pixels, index + image.width * CHANNEL_COUNT, weightX);
        const intensity = upper * (1 - weightY) + lower * weightY;
        values[(plane * height + row) * width + column] = intensity / 127.5 - 1;
      }
    }
  });
  return { values, width, height };
}
