import { detectAllPrint, type Detection, detectPrint, detectPrintWithin } from './detectPrint';
import { getBounds, getQuantile } from './geometry';
import { blurImage, type RgbImage } from './image';
import { type OrientedImage, recognizeLine } from './recognizeLine';
import {
  fitTextLine,
  getAspectRatio,
  getCenterY,
  invertLine,
  type TextLine,
  truncateLine,
} from './textLine';

/** Narrower regions are print that runs across the page's direction. */
const MIN_LINE_ASPECT_RATIO = 0.2;
/** Bounds the work on a photo of something other than a package, such as a newspaper. */
const MAX_LINE_COUNT = 300;
const ORIENTATION_SAMPLE_COUNT = 3;
const ORIENTATION_SAMPLE_ASPECT_RATIO = 4;
const UPRIGHT_LETTER_COUNT = 6;

/** In image pixels. Taller print resolves halftone dots, which the recognizer takes for strokes. */
const MAX_SHARP_LINE_HEIGHT = 50;
const BLUR_SIGMA_PER_LINE_HEIGHT = 0.02;
const SMALL_PRINT_QUANTILE = 0.2;

// In detector pixels. The detector breaks up and merges lines that are lower than the minimum.
const MIN_RELIABLE_LINE_HEIGHT = 17;
const CLOSE_UP_LINE_HEIGHT = 26;
// In line heights. The known lines may be mere fragments of the paragraph.
const MIN_CLOSE_UP_WIDTH = 36;
const MIN_CLOSE_UP_HEIGHT = 8;
const CLOSE_UP_PADDING = 4;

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

function buildPage(image: RgbImage, { viewport, regions }: Detection): Page {
  const lines = regions
    .map((region) => fitTextLine(region, viewport.scale))
    .filter((line) => getAspectRatio(line) >= MIN_LINE_ASPECT_RATIO)
    .sort((first, second) => getAspectRatio(second) - getAspectRatio(first))
    .slice(0, MAX_LINE_COUNT);
  return { image, angle: viewport.angle, lines, scale: viewport.scale };
}

/** Returns `page`, rotated by half a turn if its print is upside down. */
async function orientPage(page: Page): Promise<Page> {
  const letterCount = await countLegibleLetters(page);
  if (letterCount >= UPRIGHT_LETTER_COUNT) return page;

  const invertedPage = { ...page, angle: page.angle + Math.PI, lines: page.lines.map(invertLine) };
  return (await countLegibleLetters(invertedPage)) > letterCount ? invertedPage : page;
}

async function smoothLargePrint(page: Page): Promise<Page> {
  const heights = page.lines.map(({ height }) => height);
  const height = getQuantile(heights, SMALL_PRINT_QUANTILE);
  if (height <= MAX_SHARP_LINE_HEIGHT) return page;
  return { ...page, image: await blurImage(page.image, BLUR_SIGMA_PER_LINE_HEIGHT * height) };
}

/** Finds the lines of print in a photo that was taken at any rotation. */
export async function detectPage(image: RgbImage): Promise<Page> {
  return orientPage(await smoothLargePrint(buildPage(image, await detectPrint(image))));
}

/** Finds the lines of `page` again, with those that were too small for its first detection. */
export async function detectEnlargedPage({ image, angle }: Page): Promise<Page> {
  return buildPage(image, await detectAllPrint(image, angle));
}

/** Finds the lines that run at a right angle to those of `page`. */
export async function detectPerpendicularPage({ image, angle }: Page): Promise<Page> {
  return orientPage(buildPage(image, await detectAllPrint(image, angle + Math.PI / 2)));
}

/** Whether print of the size of `line` was too small for the detection of `page`. */
export function needsCloseUp(page: Page, line: TextLine): boolean {
  return line.height * page.scale < MIN_RELIABLE_LINE_HEIGHT;
}

/** Detects the paragraph of `firstLine` again, at the scale that suits it. `lines` are its known lines. */
export async function detectCloseUp(
  { image, angle }: Page,
  firstLine: TextLine,
  lines: TextLine[],
): Promise<Page> {
  const { left, height } = firstLine;
  const ends = lines.flatMap((line) =>
    [line.left, line.right].map((x) => ({ x, y: getCenterY(line, x) })),
  );
  const minCorner = {
    x: left + MIN_CLOSE_UP_WIDTH * height,
    y: getCenterY(firstLine, left) + MIN_CLOSE_UP_HEIGHT * height,
  };
  const bounds = getBounds([...ends, minCorner], CLOSE_UP_PADDING * height);
  const scale = CLOSE_UP_LINE_HEIGHT / height;
  return buildPage(image, await detectPrintWithin(image, { angle, bounds, scale }));
}
