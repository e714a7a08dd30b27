import { ILLEGIBLE, type Recognition } from './decodeSteps';
import {
  getRecognizedLength,
  type OrientedImage,
  recognizeLine,
  type Rendition,
} from './recognizeLine';
import { getAspectRatio, getMeanY, type TextLine, truncateLine } from './textLine';

/** About two words. */
const LINE_START_ASPECT_RATIO = 4.5;
/** Reading a shorter line whole costs little more than reading its start. */
const MIN_TRUNCATED_ASPECT_RATIO = 7;
/** Below this, a line is a logo, a barcode or another script. */
const MIN_CONFIDENCE = 0.15;
const RETRY_CONFIDENCE = 0.65;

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

/**
 * `maxLength` bounds the CPU time: once the recognized lines add up to that many line heights,
 * further lines count as illegible.
 */
export function createPageReader(source: OrientedImage, maxLength: number): PageReader {
  let recognizedLength = 0;
  const recognitions = new Map<string, Recognition>();

  async function recognizeOnce(line: TextLine, rendition: Rendition): Promise<Recognition> {
    const key = [line.left, line.right, getMeanY(line), rendition].join();
    if (!recognitions.has(key) && recognizedLength < maxLength) {
      recognizedLength += getRecognizedLength(line);
      recognitions.set(key, await recognizeLine(source, line, rendition));
    }
    return recognitions.get(key) ?? ILLEGIBLE;
  }

  async function readLine(line: TextLine): Promise<string> {
    return getLegibleText(await recognizeOnce(line, 'plain'));
  }

  return {
    readLine,
    async readLineStart(line) {
      if (getAspectRatio(line) < MIN_TRUNCATED_ASPECT_RATIO) return readLine(line);
      const text = await readLine(truncateLine(line, LINE_START_ASPECT_RATIO));
      // The letter at the cut often reads as punctuation.
      return text.replace(/[.,]$/, '');
    },
    async readLineThoroughly(line) {
      const plain = await recognizeOnce(line, 'plain');
      if (plain.confidence >= RETRY_CONFIDENCE) return plain.text;
      const enhanced = await recognizeOnce(line, 'enhanced');
      return getLegibleText(enhanced.score > plain.score ? enhanced : plain);
    },
  };
}
