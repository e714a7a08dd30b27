import { sumBy } from '../numbers';
import type { LoadUnit } from '../workouts';

export const BAR_WEIGHTS = { kg: [20, 15, 10], lb: [45, 35, 25] } as const;
export const PLATE_WEIGHTS: Record<LoadUnit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

/** Every weight in PLATE_WEIGHTS is a multiple of this. */
const PLATE_STEP = 1.25;

/** All weights are in one unit. */
export interface BarbellSetup {
  barWeight: number;
  plateWeights: readonly number[];
}

interface PlateLoading {
  /** Heaviest first. */
  platesPerSide: number[];
  totalWeight: number;
}

/** Returns the heaviest loading up to `targetWeight`, with the fewest plates; at least the bar. */
export function calculatePlates(
  targetWeight: number,
  { barWeight, plateWeights }: BarbellSetup,
): PlateLoading {
  const maxStepCount = Math.floor((targetWeight - barWeight) / 2 / PLATE_STEP);
  const descendingWeights = [...plateWeights].sort((first, second) => second - first);
  // A greedy choice fails when sizes are missing: 30 from 25s and 15s is 15 + 15.
  const platesByStepCount = new Map<number, number[]>([[0, []]]);
  let platesPerSide: number[] = [];
  for (let stepCount = 1; stepCount <= maxStepCount; stepCount++) {
    for (const weight of descendingWeights) {
      const otherPlates = platesByStepCount.get(stepCount - weight / PLATE_STEP);
      const bestCount = platesByStepCount.get(stepCount)?.length ?? Infinity;
      if (otherPlates && otherPlates.length + 1 < bestCount) {
        platesPerSide = [weight, ...otherPlates];
        platesByStepCount.set(stepCount, platesPerSide);
      }
    }
  }
  return { platesPerSide, totalWeight: barWeight + 2 * sumBy(platesPerSide, (weight) => weight) };
}
