import { formatDealTexts, parseDealTexts } from '@/engine/calculator/dealText';

import rangeFixture from '../../fixtures/range-text.json';
import { buildInput } from '../holdem/support/inputs';

function parseFirstSeat(text: string) {
  const result = parseDealTexts([text, '', '', ''], 'std52');
  return result.ok ? result.deal.seats[0] : result.messages[0];
}

test.each(['AsTh', 'As Th', 'as,th', 'AS 10H', 'A♠10♥'])('"%s" is two cards', (text) => {
  expect(parseFirstSeat(text)).toEqual(buildInput(['AsTh']).seats[0]);
});

test.each(rangeFixture.accepted.map(({ text }) => text))('%j is a range, not cards', (text) => {
  expect(parseFirstSeat(text)).toMatchObject({ cards: null });
});

test.each([
  ['AsK', '"K" needs a suit'],
  ['AsKsQs', 'A seat holds two cards'],
  ['TT+, AKs:0.5', '"AKs:0.5" has a weight'],
])('"%s" is refused with its cause', (text, expected) => {
  expect(parseFirstSeat(text)).toContain(expected);
});

test('a message has the index of its field', () => {
  expect(parseDealTexts(['AsAh', 'KK', '2c3c4c5c6c7c', ''], 'std52')).toEqual({
    ok: false,
    messages: [undefined, undefined, 'The board holds five cards at most', undefined],
  });
});

test('formatted texts parse to the same deal', () => {
  const { variant, ...deal } = buildInput(['AsTh', 'TT+, AQs+', ''], {
    board: '2c3c4c',
    dead: '9d',
  });
  expect(parseDealTexts(formatDealTexts(deal), variant)).toEqual({ ok: true, deal });
});
