import { countSubsets } from '@/engine/math/combinatorics';

import { countCardsByRank, getHighKey, getLowKey } from '../evaluator/cardSet';

export interface RankMultiset {
  readonly lowKey: number;
  readonly highKey: number;
  /** A mask of the ranks present. */
  readonly ranks: number;
  /** The number of card sets with these ranks. */
  readonly weight: number;
}

/** For each size up to `maxSize`, the sets of that many `cardIds`, with suits disregarded. */
export function listRankMultisets(cardIds: readonly number[], maxSize: number): RankMultiset[][] {
  const multisetsBySize = Array.from({ length: maxSize + 1 }, (): RankMultiset[] => []);
  multisetsBySize[0].push({ lowKey: 0, highKey: 0, ranks: 0, weight: 1 });

  countCardsByRank(cardIds).forEach((supply, rankIndex) => {
    const rankBit = 1 << rankIndex;
    for (let targetSize = maxSize; targetSize > 0; targetSize--) {
      const target = multisetsBySize[targetSize];
      for (let copies = Math.min(supply, targetSize); copies > 0; copies--) {
        const lowKey = copies * getLowKey(rankIndex);
        const highKey = copies * getHighKey(rankIndex);
        const weight = countSubsets(supply, copies);
        for (const base of multisetsBySize[targetSize - copies]) {
          target.push({
            lowKey: base.lowKey + lowKey,
            highKey: base.highKey + highKey,
            ranks: base.ranks + rankBit,
            weight: base.weight * weight,
          });
        }
      }
    }
  });
  return multisetsBySize;
}
