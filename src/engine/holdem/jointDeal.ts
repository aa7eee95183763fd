import { sumValues } from '@/engine/math/arithmetic';

import { CARD_COUNT, getSingleCard, hasOverlap, type CardSet } from './evaluator/cardSet';
import { HOLE_CARD_COUNT, type Scenario } from './scenario';

type CombosBySeat = Scenario['combosBySeat'];

/** Cards whose use leaves the remaining seats without a deal, whatever else is used. */
interface Conflict {
  readonly lowMask: number;
  readonly highMask: number;
}

const MASK_RANGE = 2 ** (CARD_COUNT / 2);

function countCombosByCard(combos: readonly CardSet[]): Uint8Array {
  const comboCounts = new Uint8Array(CARD_COUNT);
  for (const { cardIds } of combos) {
    for (const cardId of cardIds) comboCounts[cardId]++;
  }
  return comboCounts;
}

/**
 * A card with more kickers than the other seats have cards always keeps a free kicker, so that card
 * alone replaces its combos. "KK+, Ax" becomes four aces and six pairs of kings.
 */
function removeSpareKickers(combos: readonly CardSet[], otherCardCount: number): CardSet[] {
  const comboCounts = countCombosByCard(combos);
  const singleCards = [...comboCounts.keys()]
    .filter((cardId) => comboCounts[cardId] > otherCardCount)
    .map(getSingleCard);
  const otherCombos = combos.filter(
    ({ cardIds }) => Math.max(comboCounts[cardIds[0]], comboCounts[cardIds[1]]) <= otherCardCount,
  );
  return [...singleCards, ...otherCombos];
}

/** For each combo, its card that occurs in the most `combos`. */
function listPreferredBlockers(combos: readonly CardSet[]): CardSet[] {
  const comboCounts = countCombosByCard(combos);
  return combos.map(({ cardIds }) => {
    const firstId = cardIds[0];
    const lastId = cardIds[cardIds.length - 1];
    return getSingleCard(comboCounts[firstId] > comboCounts[lastId] ? firstId : lastId);
  });
}

/** An upper bound on disjoint `combos`: each connected component of n cards holds at most n / 2. */
function getDisjointComboBound(combos: readonly CardSet[]): number {
  let componentIds = Array.from({ length: CARD_COUNT }, (_, cardId) => cardId);
  const cardCounts = componentIds.map(() => 1);
  for (const { cardIds } of new Set(combos)) {
    const [keptId, mergedId] = cardIds.map((cardId) => componentIds[cardId]);
    if (cardIds.length === 1) {
      // A single card has a kicker of its own.
      cardCounts[keptId]++;
    } else if (keptId !== mergedId) {
      componentIds = componentIds.map((id) => (id === mergedId ? keptId : id));
      cardCounts[keptId] += cardCounts[mergedId];
      cardCounts[mergedId] = 0;
    }
  }
  return sumValues(cardCounts.map((cardCount) => Math.floor(cardCount / HOLE_CARD_COUNT)));
}

function hasConflict(conflicts: readonly Conflict[], lowMask: number, highMask: number): boolean {
  for (let index = conflicts.length - 1; index >= 0; index--) {
    const conflict = conflicts[index];
    if ((conflict.lowMask & ~lowMask) === 0 && (conflict.highMask & ~highMask) === 0) {
      return true;
    }
  }
  return false;
}

/**
 * Decides whether every seat can hold one of its combos at once, by conflict-directed
 * backtracking. A failed branch returns the cards that caused the failure, and branches that use
 * the same cards are skipped: six seats that each need an ace fail once per ace, not per kicker.
 */
function hasDisjointCombos(combosBySeat: CombosBySeat): boolean {
  if (getDisjointComboBound(combosBySeat.flat()) < combosBySeat.length) return false;
  const seats = [...combosBySeat].sort((left, right) => left.length - right.length);
  const blockersBySeat: CardSet[][] = [];
  const conflictsBySeat = seats.map(() => new Map<number, Conflict>());

  function findConflict(seatIndex: number, usedLow: number, usedHigh: number): Conflict | null {
    if (seatIndex === seats.length) return null;
    const key = usedHigh * MASK_RANGE + usedLow;
    const knownConflict = conflictsBySeat[seatIndex].get(key);
    if (knownConflict) return knownConflict;

    const combos = seats[seatIndex];
    const branchConflicts: Conflict[] = [];
    let lowMask = 0;
    let highMask = 0;
    for (const combo of combos) {
      if (hasOverlap(combo, usedLow, usedHigh)) continue;
      const nextLow = usedLow | combo.lowMask;
      const nextHigh = usedHigh | combo.highMask;
      if (hasConflict(branchConflicts, nextLow, nextHigh)) continue;
      const branchConflict = findConflict(seatIndex + 1, nextLow, nextHigh);
      if (branchConflict === null) return null;
      branchConflicts.push(branchConflict);
      lowMask |= branchConflict.lowMask & usedLow;
      highMask |= branchConflict.highMask & usedHigh;
    }

    // The conflict must also rule out each combo that overlapped; one of its cards is enough.
    const blockers = (blockersBySeat[seatIndex] ??= listPreferredBlockers(combos));
    combos.forEach((combo, index) => {
      if (hasOverlap(combo, lowMask, highMask)) return;
      if (hasConflict(branchConflicts, lowMask | combo.lowMask, highMask | combo.highMask)) return;
      const blocker = hasOverlap(blockers[index], usedLow, usedHigh) ? blockers[index] : combo;
      lowMask |= blocker.lowMask & usedLow;
      highMask |= blocker.highMask & usedHigh;
    });
    const conflict = { lowMask, highMask };
    conflictsBySeat[seatIndex].set(key, conflict);
    return conflict;
  }

  return findConflict(0, 0, 0) === null;
}

function reduceCombos(combosBySeat: CombosBySeat): CombosBySeat {
  const otherCardCount = HOLE_CARD_COUNT * (combosBySeat.length - 1);
  return combosBySeat.map((combos) => removeSpareKickers(combos, otherCardCount));
}

export function hasJointDeal(combosBySeat: CombosBySeat): boolean {
  return hasDisjointCombos(reduceCombos(combosBySeat));
}

/** A minimal set of seat indices that have no joint deal. Empty if all the seats have one. */
export function findConflictingSeats(combosBySeat: CombosBySeat): number[] {
  const seats = reduceCombos(combosBySeat);
  if (hasDisjointCombos(seats)) return [];
  let seatIndices = seats.map((_, seatIndex) => seatIndex);
  for (let candidate = seats.length - 1; candidate >= 0; candidate--) {
    const otherIndices = seatIndices.filter((seatIndex) => seatIndex !== candidate);
    if (!hasDisjointCombos(otherIndices.map((seatIndex) => seats[seatIndex]))) {
      seatIndices = otherIndices;
    }
  }
  return seatIndices;
}
