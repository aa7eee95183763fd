import { RANKS } from '@/engine/cards/card';
import type { Task } from '@/engine/tasks/task';

import {
  countCardsByRank,
  getHighKey,
  getLowKey,
  getSuitIndex,
  SUIT_COUNT,
} from '../evaluator/cardSet';
import { getEvaluator, NO_FLUSH_SUIT } from '../evaluator/evaluator';
import { FULL_BOARD_SIZE } from '../scenario';
import type { Tally } from '../tally';

const SHOWDOWNS_PER_BATCH = 1000;

interface RankMultiset {
  readonly lowKey: number;
  readonly highKey: number;
  /** A mask of the ranks present. */
  readonly ranks: number;
  /** The number of card sets with these ranks. */
  readonly weight: number;
}

/** Boards that give some seat a flush: each suited part with each offsuit part. */
interface FlushBoards {
  readonly suitIndex: number;
  readonly suitedParts: readonly RankMultiset[];
  readonly offsuitParts: readonly RankMultiset[];
}

function listRankMultisets(cardIds: readonly number[], size: number): RankMultiset[] {
  const supplies = countCardsByRank(cardIds);
  const lowKeys = RANKS.map((_, rankIndex) => getLowKey(rankIndex));
  const highKeys = RANKS.map((_, rankIndex) => getHighKey(rankIndex));
  const multisets: RankMultiset[] = [];

  function extendMultiset(base: RankMultiset, rankLimit: number, missingCount: number): void {
    if (missingCount === 0) {
      multisets.push(base);
      return;
    }
    for (let rankIndex = 0; rankIndex < rankLimit; rankIndex++) {
      const supply = supplies[rankIndex];
      const ranks = base.ranks + (1 << rankIndex);
      let { lowKey, highKey, weight } = base;
      for (let copies = 1; copies <= missingCount && copies <= supply; copies++) {
        lowKey += lowKeys[rankIndex];
        highKey += highKeys[rankIndex];
        weight = (weight * (supply - copies + 1)) / copies;
        extendMultiset({ lowKey, highKey, ranks, weight }, rankIndex, missingCount - copies);
      }
    }
  }

  extendMultiset({ lowKey: 0, highKey: 0, ranks: 0, weight: 1 }, supplies.length, size);
  return multisets;
}

function listFlushBoards(
  tally: Tally,
  cardIds: readonly number[],
  suitIndex: number,
): FlushBoards[] {
  const isSuited = (cardId: number): boolean => getSuitIndex(cardId) === suitIndex;
  const suitedIds = cardIds.filter(isSuited);
  const offsuitIds = cardIds.filter((cardId) => !isSuited(cardId));
  const heldCounts = tally.seats.map(({ hole }) => hole.cardIds.filter(isSuited).length);
  return Array.from({ length: Math.max(...heldCounts) + 1 }, (_, offsuitCount) => ({
    suitIndex,
    suitedParts: listRankMultisets(suitedIds, FULL_BOARD_SIZE - offsuitCount),
    offsuitParts: listRankMultisets(offsuitIds, offsuitCount),
  }));
}

/**
 * Records every five-card board of `cardIds` for the hole cards set in `tally`. Only the suit that
 * completes a flush matters, so boards that differ in other suits are one weighted showdown.
 */
export function* enumeratePreflopBoards(tally: Tally, cardIds: readonly number[]): Task<void> {
  const { recordShowdown } = tally;
  const { getMultisetIndex, multisetCount } = getEvaluator();
  const flushBoardCounts = new Uint16Array(multisetCount);

  function recordFlushBoards({ suitIndex, offsuitParts }: FlushBoards, suited: RankMultiset): void {
    const { lowKey: suitedLowKey, highKey: suitedHighKey, ranks } = suited;
    for (let index = offsuitParts.length - 1; index >= 0; index--) {
      const offsuit = offsuitParts[index];
      const { weight } = offsuit;
      const lowKey = suitedLowKey + offsuit.lowKey;
      const highKey = suitedHighKey + offsuit.highKey;
      recordShowdown(lowKey, highKey, suitIndex, ranks, weight);
      flushBoardCounts[getMultisetIndex(lowKey, highKey)] += weight;
    }
  }

  function recordOtherBoards({ lowKey, highKey, weight }: RankMultiset): void {
    const flushBoardCount = flushBoardCounts[getMultisetIndex(lowKey, highKey)];
    recordShowdown(lowKey, highKey, NO_FLUSH_SUIT, 0, weight - flushBoardCount);
  }

  const stageCount = SUIT_COUNT + 1;
  for (let suitIndex = 0; suitIndex < SUIT_COUNT; suitIndex++) {
    for (const boards of listFlushBoards(tally, cardIds, suitIndex)) {
      const batchSize = Math.ceil(SHOWDOWNS_PER_BATCH / (boards.offsuitParts.length + 1));
      for (let start = 0; start < boards.suitedParts.length; start += batchSize) {
        const batch = boards.suitedParts.slice(start, start + batchSize);
        batch.forEach((suited) => recordFlushBoards(boards, suited));
        yield suitIndex / stageCount;
      }
    }
  }
  const multisets = listRankMultisets(cardIds, FULL_BOARD_SIZE);
  for (let start = 0; start < multisets.length; start += SHOWDOWNS_PER_BATCH) {
    yield SUIT_COUNT / stageCount;
    multisets.slice(start, start + SHOWDOWNS_PER_BATCH).forEach(recordOtherBoards);
  }
}
