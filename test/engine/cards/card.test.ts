import { formatCardCodes, parseCardCodes, parseSuitedCardCodes } from '@/engine/cards/card';
import { buildDeck } from '@/engine/cards/deck';

test('parses codes with and without suits', () => {
  expect(parseCardCodes('AsT')).toEqual([
    { rank: 'A', suit: 's' },
    { rank: 'T', suit: null },
  ]);
});

test('round-trips every card of the deck', () => {
  const deck = buildDeck('std52');
  expect(parseCardCodes(formatCardCodes(deck))).toEqual(deck);
});

test('rejects text that is not a card code', () => {
  expect(() => parseCardCodes('As1')).toThrow('received "As1"');
});

test('rejects a missing suit where suits are required', () => {
  expect(() => parseSuitedCardCodes('AsK')).toThrow('must have a suit');
});
