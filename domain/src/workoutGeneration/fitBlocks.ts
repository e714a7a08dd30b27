import { estimateBlockSeconds, type WorkoutBlock } from '../workouts';

export const MIN_SETS = 2;
const MIN_CONTINUOUS_SECONDS = 30;

/** Returns the smallest useful form of `target`: two sets, or one short continuous effort. */
function shrinkBlock(target: WorkoutBlock): WorkoutBlock {
  if (target.sets > 1) return { ...target, sets: MIN_SETS };
  return { ...target, seconds: MIN_CONTINUOUS_SECONDS };
}

/** Returns `block` one step closer to `target`, or null when it has reached `target`. */
function growBlock(block: WorkoutBlock, target: WorkoutBlock): WorkoutBlock | null {
  if (block.sets < target.sets) return { ...block, sets: block.sets + 1 };
  if (block.seconds === null || block.seconds >= (target.seconds ?? 0)) return null;
  // The steps keep durations round: 30 s, 45 s, ..., 2 min, 3 min.
  return { ...block, seconds: block.seconds + (block.seconds < 120 ? 15 : 60) };
}

/**
 * Returns as much of `targets` as fits in `maxSeconds`, with earlier ones taking priority.
 * The first `minBlockCount` blocks enter in their smallest form before any of them grows, so a
 * short section has several exercises rather than many sets of one.
 */
export function fitBlocks(
  targets: readonly WorkoutBlock[],
  maxSeconds: number,
  minBlockCount: number,
): WorkoutBlock[] {
  const entries: { block: WorkoutBlock; target: WorkoutBlock }[] = [];
  let remainingSeconds = maxSeconds;

  function growEntries(): void {
    let hasGrown = true;
    while (hasGrown) {
      hasGrown = false;
      for (const entry of entries) {
        const grown = growBlock(entry.block, entry.target);
        if (!grown) continue;
        const addedSeconds = estimateBlockSeconds(grown) - estimateBlockSeconds(entry.block);
        if (addedSeconds > remainingSeconds) continue;
        entry.block = grown;
        remainingSeconds -= addedSeconds;
        hasGrown = true;
      }
    }
  }

  for (const target of targets) {
    const block = shrinkBlock(target);
    if (estimateBlockSeconds(block) > remainingSeconds) continue;
    entries.push({ block, target });
    remainingSeconds -= estimateBlockSeconds(block);
    if (entries.length >= minBlockCount) growEntries();
  }
  growEntries();
  return entries.map(({ block }) => block);
}
