import { SUITS } from '@/engine/cards/card';

import {
  getLowKey,
  LOW_RANK_COUNT,
  RANK_COUNT,
  SUIT_COUNT,
  SUIT_KEY_BITS,
  type CardSet,
} from './cardSet';
import { createScoringRules, type ScoringRules } from './handScore';

export const NO_FLUSH_SUIT = -1;

const MAX_HAND_SIZE = 7;
const LAYER_BITS = 8;
const LAYER_MASK = (1 << LAYER_BITS) - 1;

export interface Evaluator {
  /**
   * Scores `hole` with a board, five to seven cards in all. The board is given as its rank keys,
   * the suit that it holds three or more of (or `NO_FLUSH_SUIT`), and its ranks in that suit.
   */
  scoreHand(
    hole: CardSet,
    lowKey: number,
    highKey: number,
    flushSuit: number,
    flushRanks: number,
  ): number;
  /** By the `suitKey` of up to five cards: the suit with three or more, or `NO_FLUSH_SUIT`. */
  readonly flushSuits: Int8Array;
  readonly flushScores: ScoringRules['flushScores'];
  /**
   * One entry for each multiset of up to seven ranks, at `rowOffsets[lowKey] + columns[highKey]`.
   * An entry is 0 until `scoreHand` first needs it.
   */
  readonly rankScores: Uint16Array;
  readonly rowOffsets: Int32Array;
  readonly columns: Uint16Array;
}

interface RankKeys {
  readonly keysByCardCount: readonly (readonly number[])[];
  /** Per key, four masks of `LAYER_BITS`: the ranks that occur at least 1, 2, 3 and 4 times. */
  readonly layers: Int32Array;
}

let sharedEvaluator: Evaluator | undefined;

function listRankKeys(rankCount: number): RankKeys {
  const keysByCardCount = Array.from({ length: MAX_HAND_SIZE + 1 }, (): number[] => []);
  const layers = new Int32Array(getLowKey(rankCount - 1) * (SUIT_COUNT + 1));
  keysByCardCount[0].push(0);
  for (let rankIndex = 0; rankIndex < rankCount; rankIndex++) {
    const rankKey = getLowKey(rankIndex);
    for (let cardCount = MAX_HAND_SIZE - 1; cardCount >= 0; cardCount--) {
      const maxCopies = Math.min(SUIT_COUNT, MAX_HAND_SIZE - cardCount);
      for (const baseKey of keysByCardCount[cardCount]) {
        for (let copies = 1; copies <= maxCopies; copies++) {
          const key = baseKey + copies * rankKey;
          layers[key] = layers[key - rankKey] | (1 << ((copies - 1) * LAYER_BITS + rankIndex));
          keysByCardCount[cardCount + copies].push(key);
        }
      }
    }
  }
  return { keysByCardCount, layers };
}

function buildFlushSuits(): Int8Array {
  const flushSuits = new Int8Array(1 << (SUIT_COUNT * SUIT_KEY_BITS)).fill(NO_FLUSH_SUIT);
  const suitKeys = SUITS.map((_, suitIndex) => 1 << (suitIndex * SUIT_KEY_BITS));
  suitKeys.forEach((suitKey, suitIndex) => {
    for (const fourthKey of [0, ...suitKeys]) {
      for (const fifthKey of [0, ...suitKeys])
        flushSuits[3 * suitKey + fourthKey + fifthKey] = suitIndex;
    }
  });
  return flushSuits;
}

function createEvaluator(): Evaluator {
  const { flushScores, scoreRanks } = createScoringRules();
  const { keysByCardCount: lowKeys, layers: lowLayers } = listRankKeys(LOW_RANK_COUNT);
  const { keysByCardCount: highKeys, layers: highLayers } = listRankKeys(
    RANK_COUNT - LOW_RANK_COUNT,
  );

  // Columns ascend by card count, so each row ends after the high keys that fit in the hand.
  const columns = new Uint16Array(highLayers.length);
  const rowOffsets = new Int32Array(lowLayers.length);
  let columnCount = 0;
  let multisetCount = 0;
  for (let cardCount = 0; cardCount <= MAX_HAND_SIZE; cardCount++) {
    for (const highKey of highKeys[cardCount]) columns[highKey] = columnCount++;
    for (const lowKey of lowKeys[MAX_HAND_SIZE - cardCount]) {
      rowOffsets[lowKey] = multisetCount;
      multisetCount += columnCount;
    }
  }
  const rankScores = new Uint16Array(multisetCount);

  function joinLayer(low: number, high: number): number {
    return (low & LAYER_MASK) + ((high & LAYER_MASK) << LOW_RANK_COUNT);
  }

  function fillRankScore(lowKey: number, highKey: number): number {
    const low = lowLayers[lowKey];
    const high = highLayers[highKey];
    const score = scoreRanks(
      joinLayer(low, high),
      joinLayer(low >> LAYER_BITS, high >> LAYER_BITS),
      joinLayer(low >> (2 * LAYER_BITS), high >> (2 * LAYER_BITS)),
      joinLayer(low >> (3 * LAYER_BITS), high >> (3 * LAYER_BITS)),
    );
    rankScores[rowOffsets[lowKey] + columns[highKey]] = score;
    return score;
  }

  const scoreHand: Evaluator['scoreHand'] = (hole, lowKey, highKey, flushSuit, flushRanks) => {
    if (flushSuit >= 0) {
      // Seven cards cannot hold both a flush and a full house or quads.
      const flushScore = flushScores[flushRanks + hole.ranksBySuit[flushSuit]];
      if (flushScore > 0) return flushScore;
    }
    return (
      rankScores[rowOffsets[lowKey + hole.lowKey] + columns[highKey + hole.highKey]] ||
      fillRankScore(lowKey + hole.lowKey, highKey + hole.highKey)
    );
  };

  return { scoreHand, flushSuits: buildFlushSuits(), flushScores, rankScores, rowOffsets, columns };
}

/** Builds the index tables on the first call. Scores are filled in as hands are met. */
export function getEvaluator(): Evaluator {
  sharedEvaluator ??= createEvaluator();
  return sharedEvaluator;
}

/** Scores a set of five to seven cards. */
export function scoreCards(cards: CardSet): number {
  const { scoreHand } = getEvaluator();
  let score = 0;
  for (let suitIndex = 0; suitIndex < SUIT_COUNT; suitIndex++) {
    score = Math.max(score, scoreHand(cards, 0, 0, suitIndex, 0));
  }
  return score;
}
