import { countSubsets } from '@/engine/math/combinatorics';
import { pickSeed, type RandomSource } from '@/engine/random/random';
import type { Task } from '@/engine/tasks/task';

import { countCardsByRank, EMPTY_CARD_SET, hasOverlap } from '../evaluator/cardSet';
import { FULL_BOARD_SIZE, HOLE_CARD_COUNT, listRunouts, type Scenario } from '../scenario';
import { setHoleCards, type Tally } from '../tally';
import { createCardDrawer, type Draw, type DrawTarget } from './cardDrawer';
import { chooseDealPlan } from './dealPlan';
import type { Dealer } from './knownHandsDealer';

/** A known hand needs no draw: its cards are not among the unseen ones. */
function listSeatDraws({ unseen, combosBySeat }: Scenario, seats: readonly DrawTarget[]): Draw[] {
  const pairCount = countSubsets(unseen.cardIds.length, HOLE_CARD_COUNT);
  return combosBySeat
    .map((candidates, seatIndex) => ({
      candidates,
      target: seats[seatIndex],
      canRepeat: candidates.length === pairCount,
    }))
    .filter(({ candidates }) => hasOverlap(candidates[0], unseen.lowMask, unseen.highMask));
}

function listBoardDraws({ unseen, runoutSize }: Scenario, parts: readonly DrawTarget[]): Draw[] {
  const partSizes = runoutSize === FULL_BOARD_SIZE ? [2, 2, 1] : [runoutSize];
  return partSizes.map((size, index) => ({
    candidates: listRunouts(unseen.cardIds, size),
    target: parts[index],
    canRepeat: true,
  }));
}

/** Every deal has new hole cards and a new runout, and all legal deals are equally likely. */
export function* createRangeDealer(
  scenario: Scenario,
  tally: Tally,
  random: RandomSource,
  totalDealCount: number,
): Task<Dealer> {
  setHoleCards(
    tally,
    scenario.combosBySeat.map((combos) => combos[0]),
  );
  const boardParts = [EMPTY_CARD_SET, EMPTY_CARD_SET, scenario.board].map((cards) => ({ cards }));
  const draws = [...listSeatDraws(scenario, tally.seats), ...listBoardDraws(scenario, boardParts)];
  const rankSupplies = countCardsByRank(scenario.unseen.cardIds);
  yield 0;
  const plan = yield* chooseDealPlan(draws, rankSupplies, totalDealCount, random);
  const tryDeal = createCardDrawer(plan, pickSeed(random));

  return (dealCount) => {
    const { recordBoard } = tally;
    const [first, second, third] = boardParts;
    for (let dealtCount = 0; dealtCount < dealCount;) {
      if (tryDeal() !== null) continue;
      recordBoard(first.cards, second.cards, third.cards);
      dealtCount++;
    }
  };
}
