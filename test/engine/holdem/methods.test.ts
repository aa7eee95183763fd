import { getDefaultMethod, listOfferedMethods, resolveMethod } from '@/engine/holdem/methods';

import { buildInput } from './support/inputs';

const SIX_HANDS = ['AsAh', 'KdKc', 'QsJs', 'Th9h', '5d5c', '8c3d'];

test.each([
  [['AsAh', 'KdKc'], '', 'sample20k'],
  [['AsAh', 'KdKc'], 'Ks7d2c', 'exact'],
  [['AsAh', 'KdKc'], 'Ks7d2c3h4h', 'exact'],
  [['AsAh', 'KdKc', 'QsJs'], 'Ks7d2c', 'sample20k'],
  [['AsAh', 'QQ'], 'Ks7d2c', 'sample20k'],
])('the default for %j on board "%s" is %s', (seats, board, expected) => {
  expect(getDefaultMethod(buildInput(seats, { board }))).toBe(expected);
});

test.each([
  [SIX_HANDS, ''],
  [SIX_HANDS, 'Ks7d2c'],
  [['random', 'random'], 'Ks7d2c'],
  [['AsKs', 'TT+,AQ+'], ''],
  [['QQ+,AK', 'TT+,AQs+,AKo'], ''],
  [['QQ+,AK', 'TT+', 'AQ+'], 'Ks7d2c3h'],
  [['As', ''], 'Ks'],
])('every method is offered for %j on board "%s"', (seats, board) => {
  expect(listOfferedMethods(buildInput(seats, { board }))).toEqual([
    'sample20k',
    'sample100k',
    'exact',
  ]);
});

test.each([
  [['30%', '30%'], ''],
  [['30%', '30%', '30%'], 'Ks7d2c'],
])('only sampling is offered for %j on board "%s"', (seats, board) => {
  expect(listOfferedMethods(buildInput(seats, { board }))).toEqual(['sample20k', 'sample100k']);
});

test('sampling is not offered where the default is exact', () => {
  expect(listOfferedMethods(buildInput(['AsAh', 'KdKc'], { board: 'Ks7d2c' }))).toEqual(['exact']);
});

test('resolveMethod keeps an offered method', () => {
  expect(resolveMethod(buildInput(['30%', '30%']), 'sample100k')).toBe('sample100k');
});

test('resolveMethod replaces a method that is not offered with the default', () => {
  expect(resolveMethod(buildInput(['30%', '30%']), 'exact')).toBe('sample20k');
});
