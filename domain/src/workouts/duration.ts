import { sumBy } from '../numbers';
import type { WorkoutBlock } from './workout';

const SECONDS_PER_REP = 4;
const SIDE_SWITCH_SECONDS = 5;
const TRANSITION_SECONDS = 15;
const WARM_UP_SET_SECONDS = 60;

/**
 * Counts warm-up sets, work on both sides, rest between sets and the transition to the next block.
 * The transition replaces the last set's rest, so it is at least as long as `restSeconds`.
 */
export function estimateBlockSeconds(block: WorkoutBlock): number {
  const sideSeconds = block.seconds ?? (block.reps ?? 0) * SECONDS_PER_REP;
  const setSeconds = block.isEachSide ? 2 * sideSeconds + SIDE_SWITCH_SECONDS : sideSeconds;
  const transitionSeconds = Math.max(block.restSeconds, TRANSITION_SECONDS);
  const workSeconds = block.warmUpSets * WARM_UP_SET_SECONDS + block.sets * setSeconds;
  return workSeconds + (block.sets - 1) * block.restSeconds + transitionSeconds;
}

export function estimateWorkoutSeconds(blocks: readonly WorkoutBlock[]): number {
  return sumBy(blocks, estimateBlockSeconds);
}

export function estimateWorkoutMinutes(blocks: readonly WorkoutBlock[]): number {
  return Math.ceil(estimateWorkoutSeconds(blocks) / 60);
}
