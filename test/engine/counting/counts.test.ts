import * as fc from 'fast-check';

import { parseCardCodes, RANKS } from '@/engine/cards/card';
import { buildDeck } from '@/engine/cards/deck';
import { getDecksRemaining, getHiLoTag, getTrueCount, sumHiLoTags } from '@/engine/counting/counts';
import { createTrackedShoe, getShoeTrueCount } from '@/engine/session/sessionState';

test('tags 2-6 as +1, 7-9 as 0 and T-A as -1', () => {
  const tags = RANKS.map((rank) => getHiLoTag({ rank, suit: null }));
  expect(tags).toEqual([1, 1, 1, 1, 1, 0, 0, 0, -1, -1, -1, -1, -1]);
});

test.each([
  ['std52', 0],
  ['spanish48', 4],
] as const)('a full %s deck sums to %i', (variant, expected) => {
  expect(sumHiLoTags(buildDeck(variant))).toBe(expected);
});

test.each([
  [6, 'K', -0.5],
  [6, 'K5', 0],
  [6, '25KA7', 0],
  [1, '23457', 4],
  [1, RANKS.join('').repeat(4).replace('K', ''), 4],
])('%i decks after %s have a true count of %d', (decks, codes, expected) => {
  const shoe = createTrackedShoe({ decks, variant: 'std52' }, parseCardCodes(codes));
  expect(getShoeTrueCount(shoe)).toBe(expected);
});

test('an exact multiple of 0.5 is not lowered by float error', () => {
  expect(getTrueCount(27, 216)).toBe(6.5);
});

test('fewer than 13 cards count as a quarter deck', () => {
  expect([0, 12, 13, 26].map(getDecksRemaining)).toEqual([0.25, 0.25, 0.25, 0.5]);
});

test('the true count is the largest half that does not exceed the exact quotient', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -160, max: 160 }),
      fc.integer({ min: 13, max: 416 }),
      (runningCount, cardCount) => {
        const trueCount = getTrueCount(runningCount, cardCount);
        expect(trueCount * cardCount).toBeLessThanOrEqual(runningCount * 52);
        expect((trueCount + 0.5) * cardCount).toBeGreaterThan(runningCount * 52);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
