import { sumValues } from '@/engine/math/arithmetic';

/** Returns a uniform number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;

/**
 * A Weyl sequence passed through MurmurHash3's 32-bit finalizer. Stored table sessions replay
 * their shoe from a seed, so the output for a given `seed` is part of the storage format.
 */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed | 0;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / UINT32_RANGE;
  };
}

/** Returns an integer in [min, max], both inclusive. */
export function pickInteger(random: RandomSource, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickSeed(random: RandomSource): number {
  return pickInteger(random, 0, UINT32_RANGE - 1);
}

export function pickItem<Item>(random: RandomSource, items: readonly Item[]): Item {
  return items[pickInteger(random, 0, items.length - 1)];
}

/** Fisher-Yates shuffle of a copy of `items`. */
export function shuffleItems<Item>(random: RandomSource, items: readonly Item[]): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = pickInteger(random, 0, index);
    const item = shuffled[index];
    shuffled[index] = shuffled[swapIndex];
    shuffled[swapIndex] = item;
  }
  return shuffled;
}

/** Returns an index of `weights` with a probability proportional to its weight. */
export function pickWeightedIndex(random: RandomSource, weights: readonly number[]): number {
  const threshold = random() * sumValues(weights);
  let cumulativeWeight = 0;
  return weights.findIndex((weight) => {
    cumulativeWeight += weight;
    return cumulativeWeight > threshold;
  });
}
