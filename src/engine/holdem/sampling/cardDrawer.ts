import type { RandomSource } from '@/engine/random/random';

import type { CardSet } from '../evaluator/cardSet';
import type { TallySeat } from '../tally';
import type { DealNode } from './dealGraph';
import type { RankGroup } from './rankGroups';

/** Draws the cards of one deal at a time, and remembers which cards that deal has used. */
export interface CardDrawer {
  /**
   * Starts a new deal and gives each seat a combo along one random path from `root`. Returns null
   * on success, or the group whose slot was empty, in which case the deal must be discarded.
   */
  tryDealRanges(root: DealNode): RankGroup | null;
  /** Draws uniformly among the `candidates` with no used card. There must be one. */
  drawFreeCards(candidates: readonly CardSet[]): CardSet;
}

function findFreeCombo(
  combos: readonly CardSet[],
  freeIndex: number,
  usedLow: number,
  usedHigh: number,
): CardSet | undefined {
  let skipCount = freeIndex;
  for (let index = combos.length - 1; index >= 0; index--) {
    const combo = combos[index];
    if (combo.lowMask & usedLow || combo.highMask & usedHigh) continue;
    if (skipCount < 1) return combo;
    skipCount--;
  }
  return undefined;
}

// Overlap tests are written out in this file because Hermes does not inline `hasOverlap`.
export function createCardDrawer(seats: readonly TallySeat[], random: RandomSource): CardDrawer {
  const seatCount = seats.length;
  let usedLow = 0;
  let usedHigh = 0;

  function tryDealRanges(root: DealNode): RankGroup | null {
    let node = root;
    let heldLow = 0;
    let heldHigh = 0;
    for (let seatIndex = 0; seatIndex < seatCount; seatIndex++) {
      const position = random();
      let edge = node.buckets[(position * node.bucketCount) | 0];
      while (position >= edge.end && edge.nextEdge) edge = edge.nextEdge;
      const { start, end, slotCount, group } = edge;
      const { combos } = group;
      const slotIndex = (((position - start) / (end - start)) * slotCount) | 0;
      // With a slot for every combo, a blocked combo is an empty slot and no search is needed.
      const combo =
        slotCount < combos.length
          ? findFreeCombo(combos, slotIndex, heldLow, heldHigh)
          : combos[slotIndex];
      if (!combo) return group;
      const { lowMask, highMask } = combo;
      if (lowMask & heldLow || highMask & heldHigh) return group;
      heldLow += lowMask;
      heldHigh += highMask;
      seats[seatIndex].hole = combo;
      node = edge.target;
    }
    usedLow = heldLow;
    usedHigh = heldHigh;
    return null;
  }

  function drawFreeCards(candidates: readonly CardSet[]): CardSet {
    const candidateCount = candidates.length;
    for (;;) {
      const cards = candidates[(random() * candidateCount) | 0];
      const { lowMask, highMask } = cards;
      if (lowMask & usedLow || highMask & usedHigh) continue;
      usedLow += lowMask;
      usedHigh += highMask;
      return cards;
    }
  }

  return { tryDealRanges, drawFreeCards };
}
