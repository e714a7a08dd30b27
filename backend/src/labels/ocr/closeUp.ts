import { sumBy } from '@fuelmark/domain/numbers';
import { buildPage, type Page } from './detectPage';
import { detectPrintWithin } from './detectPrint';
import { getBounds, getQuantile } from './geometry';
import { findSameLine, followRows, groupParagraphs } from './paragraphs';
import { getCenterY, getWidth, mergeLines, type TextLine } from './textLine';

// In detector pixels. The detector breaks up and merges lines that are lower than the minimum.
const MIN_RELIABLE_LINE_HEIGHT = 17;
const CLOSE_UP_LINE_HEIGHT = 26;
// In line heights. The known lines may be mere fragments of their paragraph.
const MIN_CLOSE_UP_WIDTH = 36;
const MIN_CLOSE_UP_HEIGHT = 8;
const CLOSE_UP_PADDING = 4;
/** Of the length of the lines that a close-up replaces. The detector can miss enlarged print. */
const MIN_CLOSE_UP_COVERAGE = 0.8;

/** In line heights from the start of a panel's first nutrient. */
const PANEL_EXTENT = { left: 3, right: 21, above: 8, below: 20 };
/** In detector pixels. The print that a page lacks is smaller than its detected lines. */
const PANEL_LINE_HEIGHT = 36;

/** Detects the nutrition panel around `nameLine`, whose smaller print `page` may lack. */
export async function detectPanelCloseUp(page: Page, nameLine: TextLine): Promise<Page> {
  const heights = page.lines.map((line) => line.height);
  // "Calories" is larger than the other names.
  const height = Math.min(nameLine.height, getQuantile(heights, 0.5));
  const x = nameLine.left;
  const y = getCenterY(nameLine, x);
  const bounds = getBounds([
    { x: x - PANEL_EXTENT.left * height, y: y - PANEL_EXTENT.above * height },
    { x: x + PANEL_EXTENT.right * height, y: y + PANEL_EXTENT.below * height },
  ]);
  const viewport = { angle: page.angle, bounds, scale: PANEL_LINE_HEIGHT / height };
  return buildPage(page.image, await detectPrintWithin(page.image, viewport));
}

/** Detects around `firstLine` and `lines`, at the scale that suits the size of `firstLine`. */
async function detectCloseUp(page: Page, firstLine: TextLine, lines: TextLine[]): Promise<Page> {
  const { left, height } = firstLine;
  const lineEnds = lines.flatMap((line) =>
    [line.left, line.right].map((x) => ({ x, y: getCenterY(line, x) })),
  );
  const minCorner = {
    x: left + MIN_CLOSE_UP_WIDTH * height,
    y: getCenterY(firstLine, left) + MIN_CLOSE_UP_HEIGHT * height,
  };
  const viewport = {
    angle: page.angle,
    bounds: getBounds([...lineEnds, minCorner], CLOSE_UP_PADDING * height),
    scale: CLOSE_UP_LINE_HEIGHT / height,
  };
  return buildPage(page.image, await detectPrintWithin(page.image, viewport));
}

/** `firstLine` may come from another detection than that of `page`. */
function followLines(page: Page, firstLine: TextLine): TextLine[] {
  const pageLines = groupParagraphs(page.lines).flat();
  const startLine = findSameLine(firstLine, pageLines);
  return startLine ? followRows(startLine, pageLines).map(mergeLines) : [];
}

/** Returns the lines from `firstLine` down. Small ones are detected again in a close-up. */
export async function listLinesFrom(page: Page, firstLine: TextLine): Promise<TextLine[]> {
  const lines = followLines(page, firstLine);
  if (firstLine.height * page.scale >= MIN_RELIABLE_LINE_HEIGHT) return lines;

  const closeUpLines = followLines(await detectCloseUp(page, firstLine, lines), firstLine);
  const coverage = sumBy(closeUpLines, getWidth) / sumBy(lines, getWidth);
  return coverage >= MIN_CLOSE_UP_COVERAGE ? closeUpLines : lines;
}
