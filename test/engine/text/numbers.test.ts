import { formatAccuracy, formatEv, formatQuantity, formatTrueCount } from '@/engine/text/numbers';

test.each([
  [-0, '0'],
  [-0.5, '−0.5'],
  [4, '+4.0'],
])('formats the true count %d as %s', (value, expected) => {
  expect(formatTrueCount(value)).toBe(expected);
});

test('an EV that rounds to zero has no sign', () => {
  expect(formatEv(-0.00001)).toBe('0.0000');
});

test('an accuracy below 1 never shows as 100%', () => {
  expect(formatAccuracy(0.999)).toBe('99%');
});

test.each([
  [1, '1 card'],
  [0, '0 cards'],
  [20000, '20,000 cards'],
])('formats the quantity %i as %s', (count, expected) => {
  expect(formatQuantity(count, 'card')).toBe(expected);
});
