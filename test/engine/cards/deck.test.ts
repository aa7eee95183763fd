import { buildDeck } from '@/engine/cards/deck';

test('the Spanish deck drops the four pip tens only', () => {
  const expected = buildDeck('std52').filter((card) => card.rank !== 'T');
  expect(buildDeck('spanish48')).toEqual(expected);
});
