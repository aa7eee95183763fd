import { parseSuitedCardCodes } from '@/engine/cards/card';
import { MAX_CARD_TEXT_LENGTH, parseCardText } from '@/engine/cards/cardText';

test.each([
  'AsTh',
  'As Th',
  'as,th',
  'AS 10H',
  'A♠10♥',
  'A♠\ufe0f 10♥\ufe0f',
  'A♤ T♡',
  'A♠\ufe0eT❤\ufe0f',
  '[As, Th]',
  ' As\r\nTh\r\n',
  'A ♠ 10 ♥',
  'As-Th',
  '\ufeffAs\u00a0Th',
])('reads %j as the ace of spades and the ten of hearts', (text) => {
  expect(parseCardText(text)).toEqual({ ok: true, cards: parseSuitedCardCodes('AsTh') });
});

test('reads blank text as no cards', () => {
  expect(parseCardText('  ')).toEqual({ ok: true, cards: [] });
});

test('keeps duplicates', () => {
  expect(parseCardText('As as')).toEqual({ ok: true, cards: parseSuitedCardCodes('AsAs') });
});

test.each([
  ['As K', '"K" needs a suit after each rank: s, h, d or c'],
  ['AKs', '"AKs" needs a suit after each rank: s, h, d or c'],
  ['AsKx', '"Kx" needs a suit after each rank: s, h, d or c'],
  ['As 1h', '"1h" is not a card. Type a rank and a suit, as in As or 10h'],
  ['12h', '"12h" is not a card. Type a rank and a suit, as in As or 10h'],
  ['z'.repeat(30), `"${'z'.repeat(24)}…" is not a card. Type a rank and a suit, as in As or 10h`],
])('refuses %j', (text, message) => {
  expect(parseCardText(text)).toEqual({ ok: false, message });
});

test('refuses text over the length limit', () => {
  expect(parseCardText('As'.padEnd(MAX_CARD_TEXT_LENGTH + 1))).toEqual({
    ok: false,
    message: 'Cards can be at most 400 characters long',
  });
});
