/** Epley's formula. A single rep is its own maximum. */
function getOneRepMaxRatio(reps: number): number {
  return reps <= 1 ? 1 : 1 + reps / 30;
}

/** Returns the estimated one-rep maximum, in the unit of `loadValue`; 0 when `reps` is 0. */
export function estimateOneRepMax(loadValue: number, reps: number): number {
  return reps === 0 ? 0 : loadValue * getOneRepMaxRatio(reps);
}

/** The inverse of estimateOneRepMax. */
export function estimateLoadForReps(oneRepMax: number, reps: number): number {
  return oneRepMax / getOneRepMaxRatio(reps);
}
