import * as fc from 'fast-check';

import { layOutFelt } from '@/components/table/feltLayout';
import { INDEX_SIZE, type Box, type HandLayout } from '@/components/table/handLayout';

const TOLERANCE = 0.01;
const TALL_PHONE_OPTIONS = {
  width: 348,
  height: 550,
  labelHeight: 20,
  noticeHeight: 44,
  hasTags: true,
};

const feltArbitrary = fc.record({
  dealerCardCount: fc.integer({ min: 0, max: 10 }),
  handCardCounts: fc.array(fc.integer({ min: 0, max: 9 }), { minLength: 1, maxLength: 12 }),
  options: fc.record({
    width: fc.integer({ min: 270, max: 520 }),
    height: fc.integer({ min: 256, max: 900 }),
    labelHeight: fc.constant(20),
    noticeHeight: fc.constant(44),
    hasTags: fc.boolean(),
  }),
});

function checkEveryHand(checkHand: (hand: HandLayout, hasTags: boolean) => boolean) {
  fc.assert(
    fc.property(feltArbitrary, ({ dealerCardCount, handCardCounts, options }) => {
      const { dealer, hands } = layOutFelt(dealerCardCount, handCardCounts, options);
      expect([dealer, ...hands].filter((hand) => !checkHand(hand, options.hasTags))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
}

function listCardBoxes({ cardLayouts, cardWidth }: HandLayout) {
  return cardLayouts.map(({ x, y }) => ({ x, y, width: cardWidth, height: 1.4 * cardWidth }));
}

function hasOverlap(first: Box, second: Box) {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return (
    right - Math.max(first.x, second.x) > TOLERANCE &&
    bottom - Math.max(first.y, second.y) > TOLERANCE
  );
}

function isUncovered(hand: HandLayout, cardIndex: number, box: Box) {
  const laterCards = listCardBoxes(hand).slice(cardIndex + 1);
  return !laterCards.some((card) => hasOverlap(box, card));
}

test('no card covers the rank of another', () => {
  checkEveryHand((hand) => {
    const size = INDEX_SIZE * hand.cardWidth;
    return hand.cardLayouts.every(({ x, y }, index) =>
      isUncovered(hand, index, { x, y, width: size, height: size }),
    );
  });
});

test('no card covers the tag of another', () => {
  checkEveryHand((hand, hasTags) =>
    hand.cardLayouts.every(
      ({ x, y, tag }, index) =>
        !hasTags || isUncovered(hand, index, { ...tag, x: x + tag.x, y: y + tag.y }),
    ),
  );
});

test('every card lies inside the frame of its hand', () => {
  checkEveryHand((hand) => {
    const { x, y, width, height } = hand.frame;
    return listCardBoxes(hand).every(
      (card) =>
        card.x >= x &&
        card.y >= y &&
        card.x + card.width <= x + width &&
        card.y + card.height <= y + height,
    );
  });
});

test('three spots on a tall phone keep their card size up to four cards', () => {
  const { hands } = layOutFelt(2, [2, 3, 4], TALL_PHONE_OPTIONS);
  expect(hands.map(({ cardWidth }) => cardWidth)).toEqual([69, 69, 69]);
});

test('a split at three spots on a short phone leaves the dealer unchanged', () => {
  const options = { ...TALL_PHONE_OPTIONS, width: 318, height: 356 };
  const expected = layOutFelt(2, [2, 2, 2], options).dealer;
  expect(layOutFelt(2, [2, 1, 2, 2], options).dealer).toEqual(expected);
});

test('a notice with wrapped text fits between the dealer and the spots', () => {
  const { dealer, hands } = layOutFelt(2, [2], {
    ...TALL_PHONE_OPTIONS,
    height: 340,
    noticeHeight: 110,
  });
  expect(hands[0].frame.y - (dealer.frame.y + dealer.frame.height)).toBeGreaterThan(110);
});
