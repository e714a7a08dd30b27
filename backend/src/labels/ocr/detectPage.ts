import { detectAllPrint, type Detection, detectPrint, SMALL_PRINT_QUANTILE } from './detectPrint';
import { getQuantile } from './geometry';
import { blurImage, type RgbImage } from './image';
import { type OrientedImage, recognizeLine } from './recognizeLine';
import { fitTextLine, getAspectRatio, invertLine, type TextLine, truncateLine } from './textLine';

/** Narrower regions are print that runs across the page's direction. */
const MIN_LINE_ASPECT_RATIO = 0.2;
/** Bounds the work on a photo of something other than a package, such as a newspaper. */
const MAX_LINE_COUNT = 300;
const ORIENTATION_SAMPLE_COUNT = 3;
const ORIENTATION_SAMPLE_ASPECT_RATIO = 4;
const UPRIGHT_LETTER_COUNT = 6;

/** In image pixels. */
const MAX_SHARP_LINE_HEIGHT = 50;
const BLUR_SIGMA_PER_LINE_HEIGHT = 0.02;

export interface Page extends OrientedImage {
  /** The longest first. */
  lines: TextLine[];
  /** Detector pixels per image pixel. */
  scale: number;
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

export function buildPage(image: RgbImage, { viewport, regions }: Detection): Page {
  const lines = regions
    .map((region) => fitTextLine(region, viewport.scale))
    .filter((line) => getAspectRatio(line) >= MIN_LINE_ASPECT_RATIO)
    .sort((first, second) => getAspectRatio(second) - getAspectRatio(first))
    .slice(0, MAX_LINE_COUNT);
  return { image, angle: viewport.angle, lines, scale: viewport.scale };
}

export function invertPage(page: Page): Page {
  return { ...page, angle: page.angle + Math.PI, lines: page.lines.map(invertLine) };
}

/** Returns `page`, rotated by half a turn if its print is upside down. */
async function orientPage(page: Page): Promise<Page> {
  const letterCount = await countLegibleLetters(page);
  if (letterCount >= UPRIGHT_LETTER_COUNT) return page;

  const invertedPage = invertPage(page);
  return (await countLegibleLetters(invertedPage)) > letterCount ? invertedPage : page;
}

/** Large print resolves the dots of its halftone screen, which the recognizer takes for strokes. */
async function smoothLargePrint(page: Page): Promise<Page> {
  const heights = page.lines.map(({ height }) => height);
  const height = getQuantile(heights, SMALL_PRINT_QUANTILE);
  if (height <= MAX_SHARP_LINE_HEIGHT) return page;
  return { ...page, image: await blurImage(page.image, BLUR_SIGMA_PER_LINE_HEIGHT * height) };
}

/** Finds the lines of print in a photo that was taken at any rotation. */
export async function detectPage(image: RgbImage): Promise<Page> {
  const page = buildPage(image, await detectPrint(image));
  return orientPage(await smoothLargePrint(page));
}

/** Finds the lines of `page` again, with those that were too small for its first detection. */
export async function detectEnlargedPage({ image, angle }: Page): Promise<Page> {
  return buildPage(image, await detectAllPrint(image, angle));
}

/** Finds the lines that run at a right angle to those of `page`. */
export async function detectPerpendicularPage({ image, angle }: Page): Promise<Page> {
  return orientPage(buildPage(image, await detectAllPrint(image, angle + Math.PI / 2)));
}
