import { clampValue } from '@fuelmark/domain/numbers';
import { type Candidate, listCandidates } from './candidates';
import { decodeSteps, type Recognition } from './decodeSteps';
import { rotatePoint } from './geometry';
import { listEvenPositions, type PlanarImage, type RgbImage, sampleStrip } from './image';
import { runModel } from './models';
import { spreadColumns } from './stretch';
import { measureInk, normalizeContrast } from './strip';
import { getAspectRatio, getCenterY, getWidth, type TextLine } from './textLine';

const STRIP_HEIGHT = 48;
/** The recognizer emits one step for this many columns. */
const STEP_WIDTH = 8;
/** The recognizer was trained on short lines, and drops whole words of long ones. */
const MAX_WINDOW_STEPS = 80;
const WINDOW_OVERLAP_STEPS = 4;
/** In line heights. The detector often leaves out a bracket or a comma at the end of a line. */
const END_MARGIN = 0.7;
/** The height of a strip over that of its letters. */
const INK_PADDING = 1.35;
// In detected line heights.
const MIN_CROP = 0.6;
const MAX_CROP = 1.2;

/** The ways to present a line. `enhanced` is for a second reading of a doubtful one. */
const RENDITIONS = {
  plain: { crop: 1, stretch: { middle: 1, ends: 1 }, filterStrip: (strip: PlanarImage) => strip },
  enhanced: { crop: 0.9, stretch: { middle: 1.3, ends: 1.625 }, filterStrip: normalizeContrast },
};

export type Rendition = keyof typeof RENDITIONS;

/** An image whose print runs at `angle` radians. */
export interface OrientedImage {
  image: RgbImage;
  angle: number;
}

/** `positions` run from 0 to 1 along the line and its margins. */
function sampleLine(
  { image, angle }: OrientedImage,
  line: TextLine,
  positions: number[],
): PlanarImage {
  const margin = END_MARGIN * line.height;
  const columns = positions.map((position) => {
    const x = line.left - margin + position * (getWidth(line) + 2 * margin);
    const y = getCenterY(line, x);
    return {
      top: rotatePoint({ x, y: y - line.height / 2 }, angle),
      bottom: rotatePoint({ x, y: y + line.height / 2 }, angle),
    };
  });
  return sampleStrip(image, columns, STRIP_HEIGHT);
}

/** The length in line heights that recognizing `line` covers, which its cost is proportional to. */
export function getRecognizedLength(line: TextLine): number {
  return getAspectRatio(line) + 2 * END_MARGIN;
}

function sampleForMeasurement(source: OrientedImage, line: TextLine): PlanarImage {
  const width = Math.round(getRecognizedLength(line) * STRIP_HEIGHT);
  return normalizeContrast(sampleLine(source, line, listEvenPositions(width)));
}

/** The detector's heights are rough, and parts of neighboring lines confuse the recognizer. */
function cropToInk(source: OrientedImage, line: TextLine, crop: number): TextLine {
  const { above, below } = measureInk(sampleForMeasurement(source, line));
  const shift = (line.height * (below - above)) / 2;
  return {
    ...line,
    height: crop * line.height * clampValue((above + below) * INK_PADDING, MIN_CROP, MAX_CROP),
    centerline: line.centerline.map(({ x, y }) => ({ x, y: y + shift })),
  };
}

export async function recognizeLine(
  source: OrientedImage,
  detectedLine: TextLine,
  rendition: Rendition,
): Promise<Recognition> {
  const { crop, stretch, filterStrip } = RENDITIONS[rendition];
  const line = cropToInk(source, detectedLine, crop);
  const positions = spreadColumns(sampleForMeasurement(source, line), stretch);
  const stepCount = Math.floor(positions.length / STEP_WIDTH);
  const windowSteps = Math.ceil(stepCount / Math.ceil(stepCount / MAX_WINDOW_STEPS));

  const steps: Candidate[][] = [];
  for (let start = 0; start < stepCount; start += windowSteps) {
    const overlap = Math.min(start, WINDOW_OVERLAP_STEPS);
    const end = start + windowSteps + WINDOW_OVERLAP_STEPS;
    const strip = sampleLine(
      source,
      line,
      positions.slice((start - overlap) * STEP_WIDTH, end * STEP_WIDTH),
    );
    const probabilities = await runModel('recognizer', filterStrip(strip));
    steps.push(...listCandidates(probabilities).slice(overlap, overlap + windowSteps));
  }
  return decodeSteps(steps);
}
