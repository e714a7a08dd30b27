import sharp from 'sharp';

const MARGIN_PIXELS = 60;

/** Renders `text` as a JPEG of black print on white. Long lines wrap. */
export async function renderLabelImage(
  text: string,
  { rotationDegrees = 0 } = {},
): Promise<Buffer> {
  const markup = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const print = await sharp({ text: { text: markup, font: 'sans 32', width: 900, rgba: true } })
    .flatten({ background: 'white' })
    .extend({
      top: MARGIN_PIXELS,
      right: MARGIN_PIXELS,
      bottom: MARGIN_PIXELS,
      left: MARGIN_PIXELS,
      background: 'white',
    })
    .png()
    .toBuffer();
  return sharp(print).rotate(rotationDegrees, { background: 'white' }).jpeg().toBuffer();
}

const ROW_HEIGHT_PIXELS = 44;

/** Renders `rows` as a JPEG table. The cells of a row start at the pixels in `columnOffsets`. */
export function renderTableImage(rows: string[][], columnOffsets: number[]): Promise<Buffer> {
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((cell, columnIndex) => {
      const x = MARGIN_PIXELS + (columnOffsets[columnIndex] ?? 0);
      const y = MARGIN_PIXELS + (rowIndex + 1) * ROW_HEIGHT_PIXELS;
      return `<text x="${x}" y="${y}" font-family="sans" font-size="28">${cell}</text>`;
    }),
  );
  const width = Math.max(...columnOffsets) + 4 * MARGIN_PIXELS;
  const height = rows.length * ROW_HEIGHT_PIXELS + 2 * MARGIN_PIXELS;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${cells.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
}
