import { sumBy } from '@fuelmark/domain/numbers';
import { getBounds, getQuantile, type Point } from './geometry';
import { sampleSlopes, type SlopeSample, type TextLine } from './textLine';

const MIN_SAMPLE_COUNT = 12;
/** The detector breaks up lines that are steeper than this at their ends. */
const MAX_STRAIGHT_SLOPE = 0.13;
const STEEP_QUANTILE = 0.9;
/** Of the squared slopes. More remains on a crumpled bag, which no smooth curve describes. */
const MAX_RESIDUAL_SHARE = 0.2;
const ITERATION_COUNT = 50;
/** Keeps a coefficient small when the samples say little about it, as two lines do about y. */
const REGULARIZATION = 0.002;

/** Maps a point of straight print to the point of the page that its line curves to. */
export type Warp = (point: Point) => Point;

/** `coefficient * x ** powerX * y ** powerY`. The terms add up to the slope of print at a point. */
interface Term {
  coefficient: number;
  powerX: number;
  powerY: number;
}

function getMonomial({ powerX, powerY }: Term, { x, y }: Point): number {
  return x ** powerX * y ** powerY;
}

function getResidual(terms: Term[], sample: SlopeSample): number {
  return sample.slope - sumBy(terms, (term) => term.coefficient * getMonomial(term, sample));
}

/** The integral of the slope from x = 0 to `point`. */
function getRise(terms: Term[], point: Point): number {
  return sumBy(
    terms,
    (term) => (term.coefficient * getMonomial(term, point) * point.x) / (term.powerX + 1),
  );
}

/** Fits a slope that is linear in x and in y: least squares, by coordinate descent. */
function fitTerms(samples: SlopeSample[]): Term[] {
  const terms = [0, 1].flatMap((powerX) =>
    [0, 1].map((powerY) => ({ coefficient: 0, powerX, powerY })),
  );
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const term of terms) {
      const otherTerms = terms.filter((other) => other !== term);
      term.coefficient =
        sumBy(samples, (sample) => getResidual(otherTerms, sample) * getMonomial(term, sample)) /
        sumBy(samples, (sample) => getMonomial(term, sample) ** 2 + REGULARIZATION);
    }
  }
  return terms;
}

/** Returns how `lines` curve around a can or a bottle, or null when they are straight enough. */
export function fitWarp(lines: TextLine[]): Warp | null {
  const pageSamples = lines.flatMap(sampleSlopes);
  const slopes = pageSamples.map(({ slope }) => Math.abs(slope));
  if (slopes.length < MIN_SAMPLE_COUNT) return null;
  if (getQuantile(slopes, STEEP_QUANTILE) <= MAX_STRAIGHT_SLOPE) return null;

  const { left, top, width, height } = getBounds(pageSamples);
  const radius = Math.max(width, height) / 2;
  const normalizePoint = ({ x, y }: Point): Point => ({
    x: (x - left - width / 2) / radius,
    y: (y - top - height / 2) / radius,
  });
  const samples = pageSamples.map((sample) => ({ ...sample, ...normalizePoint(sample) }));
  const terms = fitTerms(samples);
  const residual = sumBy(samples, (sample) => getResidual(terms, sample) ** 2);
  if (residual > MAX_RESIDUAL_SHARE * sumBy(slopes, (slope) => slope ** 2)) return null;

  return (point) => ({ x: point.x, y: point.y + radius * getRise(terms, normalizePoint(point)) });
}
