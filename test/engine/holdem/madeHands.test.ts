import { formatCardCodes } from '@/engine/cards/card';
import { listMadeHands } from '@/engine/holdem/madeHands';

import { buildInput } from './support/inputs';

test.each([
  ['Ah8d', 'Ks9h6c4d2s', 'High card, ace', 'AhKs9h8d6c'],
  ['6h8d', 'Ks9h6c4d2s', 'Pair of sixes', '6h6cKs9h8d'],
  ['JhJd', 'KsKdQhQc2s', 'Two pair, kings and queens', 'KsKdQhQcJd'],
  ['7s7d', 'Ks7h2h', 'Three of a kind, sevens', '7s7d7hKs2h'],
  ['AsAd', '2c3d4h5sKc', 'Straight, five high', '5s4h3d2cAd'],
  ['9sAh', '5c6d7h8s9c', 'Straight, nine high', '9c8s7h6d5c'],
  ['9h2d', '5h6h7h8cKh', 'Flush, king high', 'Kh9h7h6h5h'],
  ['5hAd', '9s9h9d5c5s', 'Full house, nines full of fives', '9s9h9d5c5s'],
  ['2h2d', '2sAhAd7c', 'Full house, twos full of aces', '2h2d2sAhAd'],
  ['Ah2d', '8s8h8d8c3s', 'Four of a kind, eights', '8s8h8d8cAh'],
  ['Ah5h', '2h3h4h4s4d', 'Straight flush, five high', '5h4h3h2hAh'],
  ['9s2d', 'AsKsQsJsTs', 'Royal flush', 'AsKsQsJsTs'],
])('%s on %s is "%s" with %s', (hole, board, name, cards) => {
  const [madeHand] = listMadeHands(buildInput([hole], { board }));
  expect([madeHand?.name, formatCardCodes(madeHand?.cards ?? [])]).toEqual([name, cards]);
});

test('a range has no made hand', () => {
  expect(listMadeHands(buildInput(['AA'], { board: 'Ks7h2h' }))).toEqual([null]);
});

test('there is no made hand before the flop', () => {
  expect(listMadeHands(buildInput(['AsAh']))).toEqual([null]);
});
