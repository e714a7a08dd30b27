import type { Recognition } from './decodeSteps';
import { type OrientedImage, recognizeEnhancedLine, recognizeLine } from './recognizeLine';
import { getAspectRatio, type TextLine, truncateLine } from './textLine';

/** About two words. */
const LINE_START_ASPECT_RATIO = 5;
/** Below this, a line is a logo, a barcode or another script. */
const MIN_CONFIDENCE = 0.15;
const RETRY_CONFIDENCE = 0.75;

/** Reads the lines of one page at three levels of cost. An illegible line is an empty string. */
export interface PageReader {
  readLineStart(line: TextLine): Promise<string>;
  readLine(line: TextLine): Promise<string>;
  /** Reads a doubtful line twice and keeps the better reading. */
  readLineThoroughly(line: TextLine): Promise<string>;
}

function getLegibleText({ text, confidence }: Recognition): string {
  return confidence >= MIN_CONFIDENCE ? text : '';
}

export function createPageReader(source: OrientedImage): PageReader {
  const recognitions = new Map<TextLine, Recognition>();

  async function recognizeOnce(line: TextLine): Promise<Recognition> {
    const recognition = recognitions.get(line) ?? (await recognizeLine(source, line));
    recognitions.set(line, recognition);
    return recognition;
  }

  return {
    async readLineStart(line) {
      const isShort = getAspectRatio(line) < 1.5 * LINE_START_ASPECT_RATIO;
      return getLegibleText(
        await recognizeOnce(isShort ? line : truncateLine(line, LINE_START_ASPECT_RATIO)),
      );
    },
    async readLine(line) {
      return getLegibleText(await recognizeOnce(line));
    },
    async readLineThoroughly(line) {
      const first = await recognizeOnce(line);
      if (first.confidence >= RETRY_CONFIDENCE) return first.text;
      const second = await recognizeEnhancedLine(source, line);
      return getLegibleText(second.confidence > first.confidence ? second : first);
    },
  };
}
