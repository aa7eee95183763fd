import { calculateEquity } from '@/engine/holdem/calculateEquity';
import type { EquityInput } from '@/engine/holdem/equity';
import { countSeatCombos, listUnseenCards } from '@/engine/holdem/scenario';
import { findInputProblems } from '@/engine/holdem/validation';
import { runTaskToCompletion } from '@/engine/tasks/task';

import { buildInput } from './support/inputs';

function keepUnseenCards(input: EquityInput, unseenCount: number): EquityInput {
  return { ...input, dead: listUnseenCards(input).slice(unseenCount) };
}

test.each([
  ['seatCount', 'Use 2 to 6 seats', buildInput(['AsAh'])],
  ['seatCount', 'Use 2 to 6 seats', buildInput(Array(7).fill('random'))],
  ['emptySeat', 'Seat 2 needs two cards or a range', buildInput(['AsAh', ''])],
  ['holeCardCount', 'Seat 1 needs a second card', buildInput(['As', 'KsKh'])],
  ['holeCardCount', 'Seat 1 can hold only two cards', buildInput(['AsAhAd', 'KsKh'])],
  [
    'emptyRange',
    'Seat 2 needs at least one hand in its range',
    buildInput(['AsAh', { cards: null, range: [] }]),
  ],
  [
    'unknownHand',
    'Seat 2 has "AK", which is not a hand',
    buildInput(['AsAh', { cards: null, range: ['QQ', 'AK'] }]),
  ],
  ['noValidCombos', 'Range has no valid combos', buildInput(['AsAh', 'AA'], { dead: 'Ad' })],
  [
    'noValidCombos',
    'Range has no valid combos',
    buildInput(['AsAh', 'TT,JTs'], { variant: 'spanish48' }),
  ],
  [
    'boardSize',
    'The board needs 3, 4 or 5 cards, or none',
    buildInput(['AsAh', 'KK'], { board: '2c' }),
  ],
  [
    'boardSize',
    'The board needs 3, 4 or 5 cards, or none',
    buildInput(['AsAh', 'KK'], { board: '2c3c' }),
  ],
  [
    'boardSize',
    'The board needs 3, 4 or 5 cards, or none',
    buildInput(['AsAh', 'KK'], { board: '2c3c4c5c6c7c' }),
  ],
  ['duplicateCard', 'The Ace of spades is used more than once', buildInput(['AsAh', 'AsKh'])],
  [
    'cardNotInDeck',
    'The Spanish deck has no 10 of hearts',
    buildInput(['AsTh', 'KK'], { variant: 'spanish48' }),
  ],
  [
    'notEnoughCards',
    'Too few cards are left to finish the deal. Remove 1 dead card',
    keepUnseenCards(buildInput(['AsAh', 'KsKh']), 4),
  ],
  [
    'notEnoughCards',
    'Too few cards are left to finish the deal. Remove 3 dead cards',
    keepUnseenCards(buildInput(['random', 'random']), 6),
  ],
  [
    'noJointDeal',
    'Seats 1, 2 and 3 cannot be dealt together: their ranges need the same cards',
    buildInput(['AA', 'AA', 'AA']),
  ],
])('reports only %s: %s', (kind, message, input) => {
  expect(findInputProblems(input)).toMatchObject([{ kind, message }]);
});

test('a duplicate card lists each of its locations', () => {
  const [problem] = findInputProblems(
    buildInput(['AsAh', 'KdAs'], { board: '2c3cAs', dead: 'As' }),
  );
  expect(problem.cards).toEqual([
    { area: 'seat', seatIndex: 0, cardIndex: 0 },
    { area: 'seat', seatIndex: 1, cardIndex: 1 },
    { area: 'board', cardIndex: 2 },
    { area: 'dead', cardIndex: 0 },
  ]);
});

test('a duplicate card is listed before an unfinished seat', () => {
  const kinds = findInputProblems(buildInput(['AsAh', 'As'])).map(({ kind }) => kind);
  expect(kinds).toEqual(['duplicateCard', 'holeCardCount']);
});

test('the range of a seat with cards is ignored', () => {
  const input = buildInput(['AsAh', 'KsKh']);
  const seats = input.seats.map((seat) => ({ ...seat, range: ['nonsense'] }));
  expect(findInputProblems({ ...input, seats })).toEqual([]);
});

test.each(['sample20k', 'exact'] as const)('%s deals a deck with no spare card', (method) => {
  const input = keepUnseenCards(buildInput(['random', 'random']), 9);
  const { perSeat } = runTaskToCompletion(calculateEquity(input, method)).result;
  expect(perSeat[0].equity).toBeCloseTo(0.5, 1);
});

test('calculateEquity throws on its first step for an invalid input', () => {
  expect(() => calculateEquity(buildInput(['AA', 'AA', 'AA'])).next()).toThrow('noJointDeal');
});

test('countSeatCombos removes the combos that known cards block', () => {
  expect(countSeatCombos(buildInput(['AsKd', 'AA,AKs'], { board: 'Ah7d2c' }))).toEqual([1, 2]);
});
