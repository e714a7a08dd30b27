import { sortBy } from './sortBy';

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Mulberry32. The same `seed` gives the same sequence on every engine. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
  return sortBy(items, getRandom);
}
