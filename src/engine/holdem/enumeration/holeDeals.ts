import { SUITS } from '@/engine/cards/card';
import type { Task } from '@/engine/tasks/task';

import { hasOverlap, type CardSet } from '../evaluator/cardSet';
import type { Scenario } from '../scenario';

const CANDIDATES_PER_BATCH = 100;

/** One combo per seat, with no card in common. */
export interface HoleDeal {
  readonly holes: readonly CardSet[];
  readonly lowMask: number;
  readonly highMask: number;
}

/** `deal` stands for `dealCount` deals that differ only by a renaming of suits. */
export interface DealClass {
  readonly deal: HoleDeal;
  dealCount: number;
}

/** A candidate is a choice of one combo per seat, whether or not the combos overlap. */
export function countCandidates({ combosBySeat }: Scenario): number {
  return combosBySeat.reduce((product, combos) => product * combos.length, 1);
}

/** Returns the candidate at `candidateIndex`, or null if two of its combos overlap. */
export function getHoleDeal({ combosBySeat }: Scenario, candidateIndex: number): HoleDeal | null {
  const holes: CardSet[] = [];
  let remainingIndex = candidateIndex;
  let lowMask = 0;
  let highMask = 0;
  for (const combos of combosBySeat) {
    const hole = combos[remainingIndex % combos.length];
    if (hasOverlap(hole, lowMask, highMask)) return null;
    holes.push(hole);
    lowMask |= hole.lowMask;
    highMask |= hole.highMask;
    remainingIndex = Math.floor(remainingIndex / combos.length);
  }
  return { holes, lowMask, highMask };
}

/** Two suits with the same signature can be swapped without changing any of `cardSets`. */
function listSuitSignatures(cardSets: readonly CardSet[]): string[] {
  return SUITS.map((_, suitIndex) => cardSets.map((cards) => cards.ranksBySuit[suitIndex]).join());
}

/** Counts the renamings of suits that leave a preflop scenario unchanged: from 1 to 24. */
export function countSuitSymmetries({ unseen, combosBySeat }: Scenario): number {
  const knownHands = combosBySeat.filter((combos) => combos.length === 1).flat();
  const signatures = listSuitSignatures([unseen, ...knownHands]);
  return signatures.reduce(
    (product, signature, index) =>
      product * signatures.slice(index).filter((other) => other === signature).length,
    1,
  );
}

export function* listPreflopDealClasses(scenario: Scenario): Task<DealClass[]> {
  const classesBySignature = new Map<string, DealClass>();
  const candidateCount = countCandidates(scenario);
  for (let index = 0; index < candidateCount; index++) {
    if (index % CANDIDATES_PER_BATCH === 0) yield 0;
    const deal = getHoleDeal(scenario, index);
    if (deal === null) continue;
    const signature = listSuitSignatures([scenario.unseen, ...deal.holes])
      .sort()
      .join(';');
    const dealClass = classesBySignature.get(signature) ?? { deal, dealCount: 0 };
    dealClass.dealCount++;
    classesBySignature.set(signature, dealClass);
  }
  return [...classesBySignature.values()];
}
