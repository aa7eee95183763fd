import type { Task } from '@/engine/tasks/task';

import { countSubsets } from '../combinatorics';
import { EMPTY_CARD_SET, hasOverlap, type CardSet } from '../evaluator/cardSet';
import { runTaskAsPart } from '../progress';
import { FULL_BOARD_SIZE, listRunouts, type Scenario } from '../scenario';
import { addTally, createTally, setHoleCards, type Tally } from '../tally';
import { sweepHeadsUp } from './headsUpSweep';
import {
  countCandidates,
  countSuitSymmetries,
  getHoleDeal,
  listPreflopDealClasses,
  type HoleDeal,
} from './holeDeals';
import { enumeratePreflopBoards } from './preflopBoards';

// Costs are in showdowns.
const PREFLOP_DEAL_COST = 45_000;
const CANDIDATE_COST = 4;
const BATCH_COST = 1000;
/** The most hand evaluations (showdowns times seats) for which enumeration is offered. */
const MAX_EVALUATION_COUNT = 25_000_000;

function canSweep({ combosBySeat, runoutSize }: Scenario): boolean {
  return combosBySeat.length === 2 && runoutSize < FULL_BOARD_SIZE;
}

function estimateCost(scenario: Scenario): number {
  const { unseen, runoutSize } = scenario;
  const candidateCount = countCandidates(scenario);
  if (runoutSize < FULL_BOARD_SIZE) {
    return candidateCount * (CANDIDATE_COST + countSubsets(unseen.cardIds.length, runoutSize));
  }
  // Some renamings map a deal to itself, so a class holds about half as many deals.
  const dealsPerClass = Math.max(1, countSuitSymmetries(scenario) / 2);
  return (candidateCount / dealsPerClass) * PREFLOP_DEAL_COST;
}

/** `passCount` is the number of times that the caller will enumerate each deal. */
export function isEnumerationAffordable(scenario: Scenario, passCount: number = 1): boolean {
  if (canSweep(scenario)) return true;
  return passCount * estimateCost(scenario) * scenario.combosBySeat.length <= MAX_EVALUATION_COUNT;
}

function* enumeratePreflopDeals(scenario: Scenario, tally: Tally): Task<void> {
  const dealClasses = yield* listPreflopDealClasses(scenario);
  for (const [index, { deal, dealCount }] of dealClasses.entries()) {
    const heldIds = deal.holes.flatMap((hole) => hole.cardIds);
    const cardIds = scenario.unseen.cardIds.filter((cardId) => !heldIds.includes(cardId));
    const classTally = createTally(deal.holes.length, scenario.board);
    setHoleCards(classTally, deal.holes);
    yield* runTaskAsPart(enumeratePreflopBoards(classTally, cardIds), index, dealClasses.length);
    addTally(tally, classTally, dealCount);
  }
}

function recordRunouts(tally: Tally, deal: HoleDeal, runouts: readonly CardSet[]): void {
  const { holes, lowMask, highMask } = deal;
  setHoleCards(tally, holes);
  for (const runout of runouts) {
    if (hasOverlap(runout, lowMask, highMask)) continue;
    tally.recordRunout(runout, EMPTY_CARD_SET, EMPTY_CARD_SET);
  }
}

function* enumeratePostflopDeals(scenario: Scenario, tally: Tally): Task<void> {
  const runouts = listRunouts(scenario.unseen.cardIds, scenario.runoutSize);
  const candidateCount = countCandidates(scenario);
  const batchSize = Math.max(1, Math.round(BATCH_COST / (CANDIDATE_COST + runouts.length)));
  for (let index = 0; index < candidateCount; index++) {
    if (index % batchSize === 0) yield index / candidateCount;
    const deal = getHoleDeal(scenario, index);
    if (deal !== null) recordRunouts(tally, deal, runouts);
  }
}

/** Records every joint deal of hole cards with every completion of the board. */
export function enumerateDeals(scenario: Scenario, tally: Tally): Task<void> {
  if (scenario.runoutSize === FULL_BOARD_SIZE) return enumeratePreflopDeals(scenario, tally);
  if (canSweep(scenario) && countCandidates(scenario) > 1) return sweepHeadsUp(scenario, tally);
  return enumeratePostflopDeals(scenario, tally);
}
