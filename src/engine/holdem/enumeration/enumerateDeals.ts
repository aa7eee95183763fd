import { countSubsets } from '@/engine/math/combinatorics';
import { scaleProgress, type Task } from '@/engine/tasks/task';

import { EMPTY_CARD_SET, hasOverlap, type CardSet } from '../evaluator/cardSet';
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
const CANDIDATE_COST = 8;
const BATCH_COST = 1000;
/** The most hand evaluations (showdowns times seats) for which enumeration is offered. */
const MAX_EVALUATION_COUNT = 25_000_000;

/** True for two seats from the flop on, unless both hands are known. */
export function shouldSweep(scenario: Scenario): boolean {
  const { combosBySeat, runoutSize } = scenario;
  return combosBySeat.length === 2 && runoutSize < FULL_BOARD_SIZE && countCandidates(scenario) > 1;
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
export function isEnumerationFeasible(scenario: Scenario, passCount: number = 1): boolean {
  if (shouldSweep(scenario)) return true;
  return passCount * estimateCost(scenario) * scenario.combosBySeat.length <= MAX_EVALUATION_COUNT;
}

function* enumeratePreflopDeals(scenario: Scenario, tally: Tally): Task<void> {
  const dealClasses = yield* listPreflopDealClasses(scenario);
  for (const [index, { deal, dealCount }] of dealClasses.entries()) {
    const heldIds = deal.holes.flatMap((hole) => hole.cardIds);
    const cardIds = scenario.unseen.cardIds.filter((cardId) => !heldIds.includes(cardId));
    const classTally = createTally(deal.holes.length);
    setHoleCards(classTally, deal.holes);
    const task = enumeratePreflopBoards(classTally, cardIds);
    yield* scaleProgress(task, index / dealClasses.length, (index + 1) / dealClasses.length);
    addTally(tally, classTally, dealCount);
  }
}

function recordRunouts(
  tally: Tally,
  deal: HoleDeal,
  board: CardSet,
  runouts: readonly CardSet[],
): void {
  const { holes, lowMask, highMask } = deal;
  setHoleCards(tally, holes);
  for (const runout of runouts) {
    if (hasOverlap(runout, lowMask, highMask)) continue;
    tally.recordBoard(board, runout, EMPTY_CARD_SET);
  }
}

function* enumeratePostflopDeals(scenario: Scenario, tally: Tally): Task<void> {
  const runouts = listRunouts(scenario.unseen.cardIds, scenario.runoutSize);
  const candidateCount = countCandidates(scenario);
  const batchSize = Math.max(1, Math.round(BATCH_COST / (CANDIDATE_COST + runouts.length)));
  for (let index = 0; index < candidateCount; index++) {
    if (index % batchSize === 0) yield index / candidateCount;
    const deal = getHoleDeal(scenario, index);
    if (deal !== null) recordRunouts(tally, deal, scenario.board, runouts);
  }
}

/** Records every joint deal of hole cards with every completion of the board. */
export function enumerateDeals(scenario: Scenario, tally: Tally): Task<void> {
  if (scenario.runoutSize === FULL_BOARD_SIZE) return enumeratePreflopDeals(scenario, tally);
  if (shouldSweep(scenario)) return sweepHeadsUp(scenario, () => [tally]);
  return enumeratePostflopDeals(scenario, tally);
}
