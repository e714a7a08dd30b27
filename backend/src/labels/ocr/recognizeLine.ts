import { clampValue } from '@fuelmark/domain/numbers';
import { listCandidates } from './candidates';
import { decodeSteps, type Recognition } from './decodeSteps';
import { rotatePoint } from './geometry';
import { type PlanarImage, type RgbImage, sampleStrip } from './image';
import { runModel } from './models';
import { countStrokes, measureInk, normalizeContrast } from './strip';
import { getCenterY, getWidth, type TextLine } from './textLine';

const STRIP_HEIGHT = 48;
/** The recognizer emits one step for this many columns. */
const STEP_WIDTH = 8;
const MAX_STRIP_WIDTH = 4000;
/** In line heights. The detector often leaves out a bracket or a comma at the end of a line. */
const END_MARGIN = 0.6;
const COLUMNS_PER_STROKE = 13;
const MIN_STRETCH = 1;
const MAX_STRETCH = 2.2;
/** The height of a strip over that of its letters. */
const INK_PADDING = 1.3;
// In detected line heights.
const MIN_CROP = 0.6;
const MAX_CROP = 1.2;
const ENHANCED_CROP = 0.9;
const ENHANCED_STRETCH = 1.3;

/** An image whose print runs at `angle` radians. */
export interface OrientedImage {
  image: RgbImage;
  angle: number;
}

function sampleLine({ image, angle }: OrientedImage, line: TextLine, stretch: number): PlanarImage {
  const margin = END_MARGIN * line.height;
  const length = getWidth(line) + 2 * margin;
  const stepCount = Math.ceil(((length / line.height) * STRIP_HEIGHT * stretch) / STEP_WIDTH);
  const width = Math.min(stepCount * STEP_WIDTH, MAX_STRIP_WIDTH);
  return sampleStrip(image, { width, height: STRIP_HEIGHT }, (fraction) => {
    const x = line.left - margin + fraction * length;
    const y = getCenterY(line, x);
    return [
      rotatePoint({ x, y: y - line.height / 2 }, angle),
      rotatePoint({ x, y: y + line.height / 2 }, angle),
    ];
  });
}

/** The detector's heights are rough, and parts of neighboring lines confuse the recognizer. */
function cropToInk(source: OrientedImage, line: TextLine): TextLine {
  const { above, below } = measureInk(normalizeContrast(sampleLine(source, line, 1)));
  const shift = (line.height * (below - above)) / 2;
  return {
    ...line,
    height: line.height * clampValue((above + below) * INK_PADDING, MIN_CROP, MAX_CROP),
    centerline: line.centerline.map(({ x, y }) => ({ x, y: y + shift })),
  };
}

/** Condensed type must be widened until each character spans enough recognizer steps. */
function chooseStretch(source: OrientedImage, line: TextLine): number {
  const strip = normalizeContrast(sampleLine(source, line, 1));
  return clampValue(
    (countStrokes(strip) * COLUMNS_PER_STROKE) / strip.width,
    MIN_STRETCH,
    MAX_STRETCH,
  );
}

async function recognizeStrip(strip: PlanarImage): Promise<Recognition> {
  return decodeSteps(listCandidates(await runModel('recognizer', strip)));
}

export async function recognizeLine(source: OrientedImage, line: TextLine): Promise<Recognition> {
  const cropped = cropToInk(source, line);
  return recognizeStrip(sampleLine(source, cropped, chooseStretch(source, cropped)));
}

/** A second opinion on a doubtful line: cropped closer, widened, and with even contrast. */
export async function recognizeEnhancedLine(
  source: OrientedImage,
  line: TextLine,
): Promise<Recognition> {
  const cropped = cropToInk(source, line);
  const closer = { ...cropped, height: cropped.height * ENHANCED_CROP };
  const strip = sampleLine(source, closer, chooseStretch(source, closer) * ENHANCED_STRETCH);
  return recognizeStrip(normalizeContrast(strip));
}
