import { AppError } from '@fuelmark/domain/errors';
import { LABEL_IMAGE_LIMITS } from '@fuelmark/domain/labels';
import { clampValue } from '@fuelmark/domain/numbers';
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

function interpolateChannel(image: RgbImage, x: number, y: number, channel: number): number {
  const { pixels, width, height } = image;
  const clampedX = clampValue(x - 0.5, 0, width - 1);
  const clampedY = clampValue(y - 0.5, 0, height - 1);
  const weightX = clampedX - Math.floor(clampedX);
  const weightY = clampedY - Math.floor(clampedY);
  const upperIndex =
    (Math.floor(clampedY) * width + Math.floor(clampedX)) * CHANNEL_COUNT + channel;
  const lowerIndex = upperIndex + width * CHANNEL_COUNT;
  const upper =
    (pixels[upperIndex] ?? 0) * (1 - weightX) + (pixels[upperIndex + CHANNEL_COUNT] ?? 0) * weightX;
  const lower =
    (pixels[lowerIndex] ?? 0) * (1 - weightX) + (pixels[lowerIndex + CHANNEL_COUNT] ?? 0) * weightX;
  return upper * (1 - weightY) + lower * weightY;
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
      const x = top.x + ((bottom.x - top.x) * (row + 0.5)) / height;
      const y = top.y + ((bottom.y - top.y) * (row + 0.5)) / height;
      for (let plane = 0; plane < CHANNEL_COUNT; plane++) {
        const intensity = interpolateChannel(image, x, y, CHANNEL_COUNT - 1 - plane);
        values[(plane * height + row) * width + column] = intensity / 127.5 - 1;
      }
    }
  });
  return { values, width, height };
}
