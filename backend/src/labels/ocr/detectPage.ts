import { detectPrint } from './detectPrint';
import type { RgbImage } from './image';
import { type OrientedImage, recognizeLine } from './recognizeLine';
import { fitTextLine, getAspectRatio, invertLine, type TextLine, truncateLine } from './textLine';

/** Narrower regions are print that runs across the page's direction. */
const MIN_LINE_ASPECT_RATIO = 0.2;
/** Bounds the work on a photo of something other than a package, such as a newspaper. */
const MAX_LINE_COUNT = 300;
const ORIENTATION_SAMPLE_COUNT = 3;
const ORIENTATION_SAMPLE_ASPECT_RATIO = 4;
const UPRIGHT_LETTER_COUNT = 6;

export interface Page extends OrientedImage {
  /** The longest first. */
  lines: TextLine[];
}

/** Digits do not count, since several of them are legible upside down. */
async function countLegibleLetters(page: Page): Promise<number> {
  let letterCount = 0;
  for (const line of page.lines.slice(0, ORIENTATION_SAMPLE_COUNT)) {
    // The ends of a line are its least legible parts on a curved package.
    const middle = { ...line, left: (2 * line.left + line.right) / 3 };
    const sample = truncateLine(middle, ORIENTATION_SAMPLE_ASPECT_RATIO);
    const { text, confidence } = await recognizeLine(page, sample, 'plain');
    letterCount += text.replace(/[^a-z]/gi, '').length * confidence;
    if (letterCount >= UPRIGHT_LETTER_COUNT) break;
  }
  return letterCount;
}

/** Finds the lines of print in a photo that was taken at any rotation. */
export async function detectPage(image: RgbImage): Promise<Page> {
  const { viewport, regions } = await detectPrint(image);
  const lines = regions
    .map((region) => fitTextLine(region, viewport.scale))
    .filter((line) => getAspectRatio(line) >= MIN_LINE_ASPECT_RATIO)
    .sort((first, second) => getAspectRatio(second) - getAspectRatio(first))
    .slice(0, MAX_LINE_COUNT);
  const page = { image, angle: viewport.angle, lines };
  const letterCount = await countLegibleLetters(page);
  if (letterCount >= UPRIGHT_LETTER_COUNT) return page;

  const invertedPage = { image, angle: page.angle + Math.PI, lines: lines.map(invertLine) };
  return (await countLegibleLetters(invertedPage)) > letterCount ? invertedPage : page;
}
