import { CARD_COUNT, createCardSet, hasOverlap, type CardSet } from './evaluator/cardSet';

/** Cards whose use leaves the remaining seats without a deal, whatever else is used. */
interface Conflict {
  readonly lowMask: number;
  readonly highMask: number;
}

const MASK_RANGE = 2 ** (CARD_COUNT / 2);

/** For each combo, the one of its two cards that occurs in more of `combos`. */
function listPreferredBlockers(combos: readonly CardSet[]): CardSet[] {
  const comboCounts = new Uint8Array(CARD_COUNT);
  for (const { cardIds } of combos) {
    comboCounts[cardIds[0]]++;
    comboCounts[cardIds[1]]++;
  }
  const cards = Array.from(comboCounts, (_, cardId) => createCardSet([cardId]));
  return combos.map(({ cardIds }) =>
    comboCounts[cardIds[0]] > comboCounts[cardIds[1]] ? cards[cardIds[0]] : cards[cardIds[1]],
  );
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
export function hasJointDeal(combosBySeat: readonly (readonly CardSet[])[]): boolean {
  const seats = [...combosBySeat].sort((left, right) => left.length - right.length);
  const blockersBySeat: CardSet[][] = [];
  const conflictsByUsedCards = new Map<number, Conflict>();

  function findConflict(seatIndex: number, usedLow: number, usedHigh: number): Conflict | null {
    if (seatIndex === seats.length) return null;
    const key = usedHigh * MASK_RANGE + usedLow;
    const knownConflict = conflictsByUsedCards.get(key);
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
    conflictsByUsedCards.set(key, conflict);
    return conflict;
  }

  return findConflict(0, 0, 0) === null;
}
