import { formatCardCode, formatCardCodes } from '@/engine/cards/card';
import { calculateEquity } from '@/engine/holdem/calculateEquity';
import { calculateNextCards } from '@/engine/holdem/nextCards';
import { sumValues } from '@/engine/math/arithmetic';
import { runTaskToCompletion } from '@/engine/tasks/task';

import { calculateByBruteForce } from './support/bruteForce';
import { buildInput } from './support/inputs';

function runNextCards(...inputArguments: Parameters<typeof buildInput>) {
  return runTaskToCompletion(calculateNextCards(buildInput(...inputArguments)));
}

test('the mean over next cards is the current equity of a known hand', () => {
  const { cards } = runNextCards(['7s7d', 'AhQh'], { board: 'Ks7h2h' });
  expect(sumValues(cards.map(({ equities }) => equities[0])) / 45).toBeCloseTo(0.74444444, 7);
});

test('a flush card that fills the opposing set is not an out', () => {
  const { perSeat } = runNextCards(['7s7d', 'AhQh'], { board: 'Ks7h2h' });
  expect(formatCardCodes(perSeat[1].outs)).toBe('3h4h5h6h8h9hThJh');
});

test('a draw that is the equity favourite still has its 15 outs', () => {
  const { perSeat } = runNextCards(['JhTh', 'AsAd'], { board: '9h8h2c' });
  expect(perSeat.map(({ standing, outs }) => [standing, outs.length])).toEqual([
    ['behind', 15],
    ['ahead', 0],
  ]);
});

test('the outs of a tied hand are the cards that win alone', () => {
  const { perSeat } = runNextCards(['AsKs', 'AhKd'], { board: 'QsJsTd2c' });
  expect(perSeat.map(({ standing, outs }) => [standing, outs.length])).toEqual([
    ['tied', 9],
    ['tied', 0],
  ]);
});

test('cards that split the pot are listed apart from outs', () => {
  const { outs, tieOuts } = runNextCards(['Ah3d', 'AcQd'], { board: 'AsKd8h7c' }).perSeat[0];
  expect([outs, tieOuts].map(formatCardCodes)).toEqual(['3s3h3c', '7s7h7d8s8d8c']);
});

test('dead cards and Spanish tens cannot come next', () => {
  const { cards } = runNextCards(['AsAh', 'KsKh'], {
    board: 'Qs8d4c2h',
    dead: 'KdKc',
    variant: 'spanish48',
  });
  expect(cards).toHaveLength(38);
});

test.each([[['KsKh', 'AA']], [['KsKh', 'AA', 'QQ']]])(
  'a card that a range of %j must hold cannot come next',
  (seats) => {
    const { cards } = runNextCards(seats, { board: 'AsAd7c' });
    expect(cards.filter(({ card }) => card.rank === 'A')).toEqual([]);
  },
);

test.each([[['AhQh', 'KK,77,AK']], [['AhQh', 'KK,77', 'AKs']]])(
  'each next card for %j equals a brute force',
  (seats) => {
    const input = buildInput(seats, { board: 'Ks7h2h' });
    for (const { card, equities } of runTaskToCompletion(calculateNextCards(input)).cards) {
      const { perSeat, dealCount } = calculateByBruteForce({
        ...input,
        board: [...input.board, card],
      });
      expect(equities[0]).toBeCloseTo((perSeat[0].wins + perSeat[0].ties) / dealCount, 10);
    }
  },
);

test('the outs against a range are the cards that make the seat the favourite', () => {
  const report = runNextCards(['8s8d', 'AK'], { board: 'Ks7h2c' });
  expect(report).toMatchObject({ leadBasis: 'equity', exact: true, margin: 0 });
  expect(formatCardCodes(report.perSeat[0].outs)).toBe('8h8c');
});

test('three wide seats are sampled, within twice the stated margin', () => {
  const seats = ['8s8d', '15%', '20%'];
  const { cards, exact, margin } = runNextCards(seats, { board: 'Ks7h2c' });
  const [{ card, equities }] = cards;
  const turn = buildInput(seats, { board: `Ks7h2c${formatCardCode(card)}` });
  const expected = runTaskToCompletion(calculateEquity(turn, 'sample100k')).result.perSeat[0]
    .equity;
  expect(exact).toBe(false);
  expect(Math.abs(equities[0] - expected)).toBeLessThan(2 * margin);
});

test.each(['', 'Ks7h2c3d4d'])('board "%s" has no next card', (board) => {
  expect(() => runNextCards(['AsAh', 'QsQh'], { board })).toThrow(
    'input.board must have 3 or 4 cards',
  );
});
