import { countSubsets } from '@/engine/math/combinatorics';
import { pickSeed, type RandomSource } from '@/engine/random/random';

import {
  countCardsByRank,
  EMPTY_CARD_SET,
  getCardPair,
  getRankIndex,
  type CardSet,
} from '../evaluator/cardSet';
import { FULL_BOARD_SIZE, listRunouts, type Scenario } from '../scenario';
import { setHoleCards, type Tally } from '../tally';
import { CONGRUENTIAL, STATE_COUNT } from './congruential';

/** Records `dealCount` random deals. Calls are independent of each other. */
export type Dealer = (dealCount: number) => void;

/** The five-card boards with indices in [start, end), which share their last two cards. */
interface BoardBlock {
  readonly lastPair: CardSet;
  readonly start: number;
  readonly end: number;
}

/** Boards are indexed in colexicographic order of their cards' positions in `cardIds`. */
function listBoardBlocks(
  cardIds: readonly number[],
  tripleCounts: readonly number[],
): BoardBlock[] {
  const blocks: BoardBlock[] = [];
  let start = 0;
  for (let fifthIndex = 4; fifthIndex < cardIds.length; fifthIndex++) {
    for (let fourthIndex = 3; fourthIndex < fifthIndex; fourthIndex++) {
      const end = start + tripleCounts[fourthIndex];
      blocks.push({ lastPair: getCardPair(cardIds[fourthIndex], cardIds[fifthIndex]), start, end });
      start = end;
    }
  }
  return blocks;
}

function createPreflopDealer(
  cardIds: readonly number[],
  tally: Tally,
  random: RandomSource,
): Dealer {
  const { recordBoard } = tally;
  const singles = listRunouts(cardIds, 1);
  const pairs = listRunouts(cardIds, 2);
  const tripleCounts = cardIds.map((_, cardCount) => countSubsets(cardCount, 3));
  const blocks = listBoardBlocks(cardIds, tripleCounts);
  const boardCount = countSubsets(cardIds.length, FULL_BOARD_SIZE);
  const thirdIndices = new Uint8Array(countSubsets(cardIds.length, 3));
  tripleCounts.forEach((start, index) => thirdIndices.fill(index, start, tripleCounts[index + 1]));

  return (dealCount) => {
    const stratumSize = boardCount / dealCount;
    let blockIndex = 0;
    let block = blocks[0];
    const { multiplier, increment } = CONGRUENTIAL;
    let state = pickSeed(random);
    for (let stratum = 0; stratum < dealCount; stratum++) {
      state = (state * multiplier + increment) >>> 0;
      const boardIndex = ((stratum + state / STATE_COUNT) * stratumSize) | 0;
      while (boardIndex >= block.end) block = blocks[++blockIndex];
      const tripleIndex = boardIndex - block.start;
      const thirdIndex = thirdIndices[tripleIndex];
      const firstPair = pairs[tripleIndex - tripleCounts[thirdIndex]];
      recordBoard(firstPair, singles[thirdIndex], block.lastPair);
    }
  };
}

function createPostflopDealer(
  board: CardSet,
  runouts: readonly CardSet[],
  tally: Tally,
  random: RandomSource,
): Dealer {
  return (dealCount) => {
    const stratumSize = runouts.length / dealCount;
    for (let stratum = 0; stratum < dealCount; stratum++) {
      const runout = runouts[((stratum + random()) * stratumSize) | 0];
      tally.recordBoard(board, runout, EMPTY_CARD_SET);
    }
  };
}

/**
 * Stratified sampling for seats with one combo each: the ordered list of all runouts is cut into
 * `dealCount` equal strata and one runout is drawn from each. Every runout stays equally likely,
 * and the variance is never above that of independent draws.
 */
export function createKnownHandsDealer(
  scenario: Scenario,
  tally: Tally,
  random: RandomSource,
): Dealer {
  const holes = scenario.combosBySeat.flat();
  setHoleCards(tally, holes);
  const heldIds = holes.flatMap((hole) => hole.cardIds);
  const heldCounts = countCardsByRank(heldIds);
  // The last cards vary least within a stratum, so those that pair a hole card go there.
  const cardIds = scenario.unseen.cardIds
    .filter((cardId) => !heldIds.includes(cardId))
    .sort(
      (left, right) =>
        heldCounts[getRankIndex(left)] - heldCounts[getRankIndex(right)] || left - right,
    );
  return scenario.runoutSize === FULL_BOARD_SIZE
    ? createPreflopDealer(cardIds, tally, random)
    : createPostflopDealer(
        scenario.board,
        listRunouts(cardIds, scenario.runoutSize),
        tally,
        random,
      );
}
