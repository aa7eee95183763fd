import type { SuitedCard } from '../cards/card';
import { scaleProgress, type Task } from '../tasks/task';
import { buildExactReport, enumerateEquity, sampleEquity } from './calculateEquity';
import { isEnumerationFeasible, shouldSweep } from './enumeration/enumerateDeals';
import { sweepHeadsUp } from './enumeration/headsUpSweep';
import type { EquityInput, EquityResult } from './equity';
import { CARD_COUNT, getCardId } from './evaluator/cardSet';
import { hasJointDeal } from './jointDeal';
import { buildScenario, listUnseenCards, type Scenario } from './scenario';
import { countDeals, createTally } from './tally';

const SAMPLES_PER_CARD = 4000;

export interface CardResult {
  readonly card: SuitedCard;
  readonly result: EquityResult;
}

export function addBoardCard(input: EquityInput, card: SuitedCard): EquityInput {
  return { ...input, board: [...input.board, card] };
}

/** Sweeps each runout once and credits it to each of its cards. */
function* sweepCards(scenario: Scenario, cards: readonly SuitedCard[]): Task<CardResult[]> {
  const tallies = Array.from({ length: CARD_COUNT }, () =>
    createTally(scenario.combosBySeat.length),
  );
  yield* sweepHeadsUp(scenario, (runout) => runout.cardIds.map((cardId) => tallies[cardId]));
  return cards
    .filter((card) => countDeals(tallies[getCardId(card)]) > 0)
    .map((card) => ({ card, result: buildExactReport(tallies[getCardId(card)]).result }));
}

/** The result after each card that can come next on the flop or turn of a valid `input`. */
export function* calculateCardResults(input: EquityInput): Task<CardResult[]> {
  const scenario = buildScenario(input);
  const cards = listUnseenCards(input);
  if (shouldSweep(scenario)) return yield* sweepCards(scenario, cards);

  // Here a two-card runout is enumerated once for each of its cards.
  const isExact = isEnumerationFeasible(scenario, scenario.runoutSize);
  const cardResults: CardResult[] = [];
  for (const [index, card] of cards.entries()) {
    yield index / cards.length;
    const next = buildScenario(addBoardCard(input, card));
    if (!hasJointDeal(next.combosBySeat)) continue;
    const task = isExact ? enumerateEquity(next) : sampleEquity(next, SAMPLES_PER_CARD);
    const { result } = yield* scaleProgress(task, index / cards.length, (index + 1) / cards.length);
    cardResults.push({ card, result });
  }
  return cardResults;
}
