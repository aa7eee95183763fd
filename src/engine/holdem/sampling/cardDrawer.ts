import type { CardSet } from '../evaluator/cardSet';
import { CONGRUENTIAL, STATE_COUNT } from './congruential';
import type { DealEdge, DealNode } from './dealGraph';

/** Receives drawn cards: a seat, or a part of the board. */
export interface DrawTarget {
  cards: CardSet;
}

/** A uniform choice among `candidates`. */
export interface Draw {
  readonly candidates: readonly CardSet[];
  readonly target: DrawTarget;
  /**
   * Whether a clash repeats only this draw, instead of discarding the deal. That is unbiased only
   * if the number of free candidates is the same after all earlier draws, as it is for the board.
   */
  readonly canRepeat: boolean;
}

export interface DealPlan {
  /** Dealt first, along one random path from `root`. */
  readonly graphSeats: readonly DrawTarget[];
  readonly root: DealNode;
  readonly draws: readonly Draw[];
}

/** Attempts one deal. Returns null on success, or the blocked combo that discarded the deal. */
export type CardDrawer = () => CardSet | null;

interface LinkedDraw extends Draw {
  readonly candidatesPerState: number;
  readonly next: LinkedDraw | undefined;
}

// Overlap tests are written out in this file because Hermes does not inline `hasOverlap`.

/** The nth blocked combo that has a slot gives it up to the nth free combo that has none. */
function findSubstitute(
  { combos, slotCount }: DealEdge,
  slotIndex: number,
  usedLow: number,
  usedHigh: number,
): CardSet | undefined {
  let skipCount = 0;
  for (let index = 0; index < slotIndex; index++) {
    const combo = combos[index];
    if (combo.lowMask & usedLow || combo.highMask & usedHigh) skipCount++;
  }
  for (let index = combos.length - 1; index >= slotCount; index--) {
    const combo = combos[index];
    if (combo.lowMask & usedLow || combo.highMask & usedHigh) continue;
    if (skipCount === 0) return combo;
    skipCount--;
  }
  return undefined;
}

function linkDraw(
  next: LinkedDraw | undefined,
  { candidates, target, canRepeat }: Draw,
): LinkedDraw {
  return {
    candidates,
    target,
    canRepeat,
    candidatesPerState: candidates.length / STATE_COUNT,
    next,
  };
}

export function createCardDrawer({ graphSeats, root, draws }: DealPlan, seed: number): CardDrawer {
  const firstDraw = draws.reduceRight<LinkedDraw | undefined>(linkDraw, undefined);
  const seatCount = graphSeats.length;
  let savedState = seed;

  return () => {
    const { multiplier, increment } = CONGRUENTIAL;
    let state = savedState;
    let node = root;
    let usedLow = 0;
    let usedHigh = 0;
    for (let seatIndex = 0; seatIndex < seatCount; seatIndex++) {
      state = (state * multiplier + increment) >>> 0;
      let edge = node.buckets[state >>> node.bucketShift];
      while (state >= edge.end && edge.nextEdge) edge = edge.nextEdge;
      const slotIndex = ((state - edge.start) / edge.statesPerSlot) | 0;
      let combo = edge.combos[slotIndex];
      if (combo.lowMask & usedLow || combo.highMask & usedHigh) {
        const substitute =
          edge.hasSubstitutes && findSubstitute(edge, slotIndex, usedLow, usedHigh);
        if (!substitute) {
          savedState = state;
          return combo;
        }
        combo = substitute;
      }
      usedLow += combo.lowMask;
      usedHigh += combo.highMask;
      graphSeats[seatIndex].cards = combo;
      node = edge.target;
    }
    for (let draw = firstDraw; draw !== undefined;) {
      state = (state * multiplier + increment) >>> 0;
      const cards = draw.candidates[(state * draw.candidatesPerState) | 0];
      const { lowMask, highMask } = cards;
      if (lowMask & usedLow || highMask & usedHigh) {
        if (draw.canRepeat) continue;
        savedState = state;
        return cards;
      }
      usedLow += lowMask;
      usedHigh += highMask;
      draw.target.cards = cards;
      draw = draw.next;
    }
    savedState = state;
    return null;
  };
}
