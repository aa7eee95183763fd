import type { Task } from '@/engine/tasks/task';

import { MAX_SEATS } from '../equity';
import { getSuitIndex, SUIT_COUNT } from '../evaluator/cardSet';
import { getEvaluator, NO_FLUSH_SUIT } from '../evaluator/evaluator';
import { CATEGORY_SHIFT, HAND_CATEGORIES } from '../evaluator/handScore';
import { FULL_BOARD_SIZE } from '../scenario';
import type { Tally, TallySeat } from '../tally';
import { listRankMultisets } from './rankMultisets';

const MULTISETS_PER_BATCH = 400;
const CATEGORY_COUNT = HAND_CATEGORIES.length;

/**
 * Boards whose flushes have the same outcome: the same seats make one, of the same category, and
 * the same seats make the best. The suited cards of any one of them can stand for all.
 */
interface FlushClass {
  readonly suitIndex: number;
  readonly ranks: number;
  /** The number of these boards that have each multiset of ranks. */
  readonly boardCounts: Uint16Array;
}

function getFlushOutcome(
  firstSeat: TallySeat,
  flushScores: Uint16Array,
  suitIndex: number,
  boardRanks: number,
): number {
  let categories = 0;
  let bestScore = 0;
  let winners = 0;
  for (let seat: TallySeat | undefined = firstSeat; seat !== undefined; seat = seat.next) {
    const score = flushScores[boardRanks + seat.cards.ranksBySuit[suitIndex]];
    categories = categories * CATEGORY_COUNT + (score >> CATEGORY_SHIFT);
    if (score < bestScore) continue;
    winners = score > bestScore ? seat.winnerBit : winners + seat.winnerBit;
    bestScore = score;
  }
  return (categories << MAX_SEATS) + winners;
}

/**
 * Records every five-card board of `cardIds` for the hole cards set in `tally`. Boards with the
 * same ranks and the same flush outcome are one weighted showdown.
 */
export function* enumeratePreflopBoards(tally: Tally, cardIds: readonly number[]): Task<void> {
  const { recordShowdown } = tally;
  const [firstSeat] = tally.seats;
  const { flushScores, rankScores, rowOffsets, columns } = getEvaluator();
  const boards = listRankMultisets(cardIds, FULL_BOARD_SIZE)[FULL_BOARD_SIZE];
  const boardIndices = new Uint16Array(rankScores.length);
  boards.forEach(({ lowKey, highKey }, index) => {
    boardIndices[rowOffsets[lowKey] + columns[highKey]] = index;
  });
  const flushCounts = new Uint16Array(boards.length);
  const classesByOutcome = new Map<number, FlushClass>();

  function getFlushClass(suitIndex: number, ranks: number): FlushClass {
    const outcome = getFlushOutcome(firstSeat, flushScores, suitIndex, ranks);
    let flushClass = classesByOutcome.get(outcome);
    if (flushClass === undefined) {
      flushClass = { suitIndex, ranks, boardCounts: new Uint16Array(boards.length) };
      classesByOutcome.set(outcome, flushClass);
    }
    return flushClass;
  }

  function countFlushBoards(suitIndex: number): void {
    const isSuited = (cardId: number): boolean => getSuitIndex(cardId) === suitIndex;
    const suitedIds = cardIds.filter(isSuited);
    const offsuitIds = cardIds.filter((cardId) => !isSuited(cardId));
    const heldCounts = tally.seats.map(({ cards }) => cards.cardIds.filter(isSuited).length);
    const suitedPartsBySize = listRankMultisets(suitedIds, FULL_BOARD_SIZE);
    const offsuitPartsBySize = listRankMultisets(offsuitIds, Math.max(...heldCounts));
    for (const [offsuitCount, offsuitParts] of offsuitPartsBySize.entries()) {
      const suitedParts = suitedPartsBySize[FULL_BOARD_SIZE - offsuitCount];
      for (const { lowKey, highKey, ranks } of suitedParts) {
        const { boardCounts } = getFlushClass(suitIndex, ranks);
        for (const offsuit of offsuitParts) {
          const multisetIndex =
            rowOffsets[lowKey + offsuit.lowKey] + columns[highKey + offsuit.highKey];
          boardCounts[boardIndices[multisetIndex]] += offsuit.weight;
        }
      }
    }
  }

  function recordBoards(start: number, end: number): void {
    for (const { suitIndex, ranks, boardCounts } of classesByOutcome.values()) {
      for (let index = start; index < end; index++) {
        const boardCount = boardCounts[index];
        if (boardCount === 0) continue;
        const { lowKey, highKey } = boards[index];
        recordShowdown(lowKey, highKey, suitIndex, ranks, boardCount);
        flushCounts[index] += boardCount;
      }
    }
    for (let index = start; index < end; index++) {
      const { lowKey, highKey, weight } = boards[index];
      recordShowdown(lowKey, highKey, NO_FLUSH_SUIT, 0, weight - flushCounts[index]);
    }
  }

  for (let suitIndex = 0; suitIndex < SUIT_COUNT; suitIndex++) {
    yield 0;
    countFlushBoards(suitIndex);
  }
  for (let start = 0; start < boards.length; start += MULTISETS_PER_BATCH) {
    yield start / boards.length;
    recordBoards(start, Math.min(start + MULTISETS_PER_BATCH, boards.length));
  }
}
