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
