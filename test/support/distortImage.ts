import sharp from 'sharp';

const WHITE = 255;

type PixelReader = (x: number, y: number) => number;

/** Returns a gray PNG of the size of `imageBytes`. `readPixel` is white outside the image. */
async function mapPixels(
  imageBytes: Buffer,
  getPixel: (x: number, y: number, readPixel: PixelReader, width: number) => number,
): Promise<Buffer> {
  const { data, info } = await sharp(imageBytes)
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const readPixel: PixelReader = (x, y) => data[Math.round(y) * width + x] ?? WHITE;
  const pixels = data.map((_, index) =>
    getPixel(index % width, Math.floor(index / width), readPixel, width),
  );
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}

/** Lowers the ends of each line by `risePixels`, as on a bottle that is seen from below. */
export async function curveImage(imageBytes: Buffer, risePixels: number): Promise<Buffer> {
  const padded = await sharp(imageBytes)
    .extend({ bottom: risePixels, background: 'white' })
    .toBuffer();
  return mapPixels(padded, (x, y, readPixel, width) =>
    readPixel(x, y - risePixels * ((2 * x) / width - 1) ** 2),
  );
}

/** Enlarges the print to `width` pixels and covers it with the dots of a halftone screen. */
export async function addHalftone(imageBytes: Buffer, width: number): Promise<Buffer> {
  const enlarged = await sharp(imageBytes).resize(width).toBuffer();
  return mapPixels(
    enlarged,
    (x, y, readPixel) => readPixel(x, y) * (0.6 + 0.4 * Math.sin(x) * Math.sin(y)),
  );
}
