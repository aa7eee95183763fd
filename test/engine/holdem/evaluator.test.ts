import { buildDeck } from '@/engine/cards/deck';
import { createCardSet, encodeCards, listCardPairs } from '@/engine/holdem/evaluator/cardSet';
import { getEvaluator, scoreCards } from '@/engine/holdem/evaluator/evaluator';
import { CATEGORY_SHIFT, HAND_CATEGORIES } from '@/engine/holdem/evaluator/handScore';
import { countSubsets } from '@/engine/math/combinatorics';
import { createSeededRandom, shuffleItems } from '@/engine/random/random';

import { getPheStrength, listSubsets } from './support/bruteForce';

const DECK = buildDeck('std52');

describe('all 2,598,960 five-card hands', () => {
  const countsByScore: number[] = [];

  beforeAll(() => {
    const { scoreHand, flushSuits } = getEvaluator();
    const { cardIds } = encodeCards(DECK);
    const pairs = listCardPairs(cardIds);
    for (const tripleIds of listSubsets(cardIds, 3)) {
      const { lowKey, highKey, suitKey, ranksBySuit } = createCardSet(tripleIds);
      const flushSuit = flushSuits[suitKey];
      for (const pair of pairs.slice(0, countSubsets(tripleIds[0], 2))) {
        const score = scoreHand(pair, lowKey, highKey, flushSuit, ranksBySuit[flushSuit] ?? 0);
        countsByScore[score] = (countsByScore[score] ?? 0) + 1;
      }
    }
  });

  test('have the known category totals', () => {
    const totals = HAND_CATEGORIES.map(() => 0);
    countsByScore.forEach((count, score) => (totals[score >> CATEGORY_SHIFT] += count));
    expect(totals).toEqual([1_302_540, 1_098_240, 123_552, 54_912, 10_200, 5108, 3744, 624, 40]);
  });

  test('have 7,462 distinct scores', () => {
    expect(Object.keys(countsByScore)).toHaveLength(7462);
  });
});

test.each([5, 6, 7])('orders random %i-card hands as phe does', (cardCount) => {
  const random = createSeededRandom(cardCount);
  const hands = Array.from({ length: 10_000 }, (_, index) => {
    // Every other hand comes from six adjacent ranks, to reach the rare categories.
    const start = 4 * ((index >> 1) % 8);
    const source = index % 2 === 0 ? DECK : DECK.slice(start, start + 24);
    const cards = shuffleItems(random, source).slice(0, cardCount);
    return { score: scoreCards(encodeCards(cards)), strength: getPheStrength(cards) };
  }).sort((left, right) => left.score - right.score);

  const misordered = hands.slice(1).filter(({ score, strength }, index) => {
    const previous = hands[index];
    return Math.sign(score - previous.score) !== Math.sign(previous.strength - strength);
  });
  expect(misordered).toEqual([]);
});

describe('tables', () => {
  function measureTypedArrayBytes(runAction: () => void): number {
    let byteCount = 0;
    for (const name of [
      'Int8Array',
      'Uint8Array',
      'Uint16Array',
      'Int32Array',
      'Float64Array',
    ] as const) {
      const TypedArray = globalThis[name];
      jest.spyOn(globalThis, name).mockImplementation(((length: number) => {
        byteCount += length * TypedArray.BYTES_PER_ELEMENT;
        return new TypedArray(length);
      }) as never);
    }
    jest.isolateModules(runAction);
    jest.restoreAllMocks();
    return byteCount;
  }

  test('are not allocated on import', () => {
    expect(measureTypedArrayBytes(() => jest.requireActual('@/services/equityEvaluator'))).toBe(0);
  });

  test('take under 1 MB', () => {
    const byteCount = measureTypedArrayBytes(() =>
      jest.requireActual('@/engine/holdem/evaluator/evaluator').getEvaluator(),
    );
    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThan(1_000_000);
  });
});
