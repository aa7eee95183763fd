import * as fc from 'fast-check';

import { formatRange } from '@/engine/holdem/ranges/formatRange';
import { HAND_CODES } from '@/engine/holdem/ranges/handCodes';
import { countRangeCombos } from '@/engine/holdem/ranges/rangeSize';
import { MAX_RANGE_TEXT_LENGTH, parseRangeText } from '@/engine/holdem/ranges/rangeText';

import fixture from '../../fixtures/range-text.json';

function parseHands(text: string): string[] {
  const result = parseRangeText(text);
  if (!result.ok) throw new SyntaxError(result.message);
  return result.hands;
}

test.each(fixture.accepted)('reads "$text"', ({ text, hands, combos }) => {
  expect(new Set(parseHands(text))).toEqual(new Set(hands));
  expect(countRangeCombos(parseHands(text))).toBe(combos);
});

test.each(fixture.refused)('refuses "$text"', ({ text, cause }) => {
  expect(parseRangeText(text)).toMatchObject({ ok: false, cause: cause.split(':')[0] });
});

test.each([
  ['TT+\r\n\r\nAQs+\r\n', 'TT+,AQs+'],
  ['\ufeffTT+\u00a0AQs+\t|\u200b 76S', 'TT+,AQs+,76s'],
  ['["AA", "KK", "AKs"]', 'KK+,AKs'],
  ['[22, 33]', '22,33'],
  ['(QQ+, AK).', 'QQ+,AK'],
  ['“QQ+”', 'QQ+'],
  ['1010+, 109s', 'TT+,T9s'],
  ['QQ +', 'QQ+'],
  ['22—55', '55-22'],
  ['66- AKs', '66-22,AKs'],
  ['44- TT+', '44-22,TT+'],
  ['99-\n66', '99-22'],
  ['J9s-64s', 'J9s,T8s,97s,86s,75s,64s'],
  ['AA: 1.000, KK:100%, QQ@100', 'QQ+'],
  ['[100]AA, KK[/100]', 'KK+'],
  ['Any two', 'random'],
  ['A*s', 'Axs'],
  ['Top 15 %', '15%'],
  ['12,5%', '12.5%'],
  ['15,5%', '15.5%'],
  ['top 22,33%', '22.33%'],
  ['22,0%', '22%'],
  ['22, 33%', '33%;22'],
  ['AA,22,5%', '5%;22'],
  ['0.5%-1.4%', 'KK,QQ'],
  ['72o, 1%', 'KK+,72o'],
])('reads %j as %s', (text, cleanText) => {
  expect(parseHands(text)).toEqual(parseHands(cleanText));
});

test.each([
  ['AA,AKs:0.5', 'weight', 'AKs:0.5'],
  ['AA,AKs:0', 'weight', 'AKs:0'],
  ['AA,AKs:10', 'weight', 'AKs:10'],
  ['AA,AKs@50', 'weight', 'AKs@50'],
  ['AA, AKs 50%', 'weight', 'AKs 50%'],
  ['AA, AKs (50%)', 'weight', 'AKs (50%)'],
  ['QQ+,AhKh', 'specific-combo', 'AhKh'],
  ['A♠K♠', 'specific-combo', 'A♠K♠'],
  ['AKss', 'specific-combo', 'AKss'],
  ['A5s-A2o', 'bad-span', 'A5s-A2o'],
  ['AA-AK', 'bad-span', 'AA-AK'],
  ['99- 66', 'ambiguous-span', '99- 66'],
  ['22,33%', 'ambiguous-comma', '22,33%'],
  ['72,5 %', 'ambiguous-comma', '72,5%'],
  ['AA, 22,5%, KK', 'ambiguous-comma', '22,5%'],
  ['QQ+,A1s', 'bad-token', 'A1s'],
  ['QQ+AK', 'bad-token', 'QQ+AK'],
  ['99-66-22', 'bad-token', '99-66-22'],
  ['22+,!AA', 'bad-token', '!AA'],
  ['AA, 0%', 'percent', '0%'],
])('refuses %j for %s and names %s', (text, cause, token) => {
  expect(parseRangeText(text)).toEqual({
    ok: false,
    cause,
    token,
    message: expect.stringContaining(`"${token}"`),
  });
});

test('refuses text over the length limit', () => {
  expect(parseRangeText('AA'.padEnd(MAX_RANGE_TEXT_LENGTH + 1))).toMatchObject({
    cause: 'too-long',
  });
});

test('any text gives valid hands or a message', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'AKT9210sox+-%:, .[]()\n\u2028♠'),
    maxLength: 8,
  });
  const property = fc.property(textArbitrary, (text) => {
    const result = parseRangeText(text);
    expect((result.ok ? result.hands : result.message).length).toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each(['TT+, AQs+', 'AA', '99-66, A5s-A2s, KQs, T9s, KTo+', 'random'])(
  'writes "%s" back unchanged',
  (text) => {
    expect(formatRange(parseHands(text))).toBe(text);
  },
);

test('writes an empty range as empty text', () => {
  expect(formatRange([])).toBe('');
});

test('reads back every range that it writes', () => {
  const property = fc.property(fc.subarray([...HAND_CODES], { minLength: 1 }), (range) => {
    expect(parseHands(formatRange(range))).toEqual(range);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
