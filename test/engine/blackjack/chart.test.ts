import * as fc from 'fast-check';

import { getLegalActions } from '@/engine/blackjack/actions';
import { getChartCell } from '@/engine/blackjack/chart';
import { deriveChart, deriveChartAction } from '@/engine/blackjack/strategy/deriveChart';
import { createStrategyCache } from '@/engine/blackjack/strategy/strategyCache';
import { RANKS } from '@/engine/cards/card';
import { SINGLE_DECK_PRESET } from '@/engine/presets/preset';
import { runTaskToCompletion } from '@/engine/tasks/task';

import { getChartAction } from './support/chartAction';
import { createInput, getExactEvaluation, type InputOptions } from './support/inputs';

describe('deriveChartAction', () => {
  test.each<[string, InputOptions, string]>([
    ['65 v 6', {}, 'double'],
    ['65 v T', {}, 'double'],
    ['JK v 6', {}, 'stand'],
    ['A34 v 4', {}, 'stand'],
    ['AAT v 7', {}, 'hit'],
    ['245 v 6', {}, 'hit'],
    ['T65 v A', {}, 'stand'],
    ['A55 v 6', {}, 'stand'],
    ['66 v 7', {}, 'hit'],
    ['66 v 7', { rules: { decks: 2 } }, 'split'],
    ['T5 v A', { rules: { surrender: 'late' } }, 'hit'],
    ['T5 v A', { rules: { surrender: 'late', h17: true } }, 'surrender'],
    ['T43 v A', { rules: { surrender: 'late', h17: true } }, 'stand'],
    ['88 v A', { rules: { surrender: 'early' } }, 'surrender'],
    ['88 v A', { rules: { surrender: 'early' }, isSurrenderClosed: true }, 'split'],
    ['83 v 6', { rules: { das: false }, splitHandCount: 2 }, 'hit'],
    ['TA v 6', { splitHandCount: 2 }, 'stand'],
    ['88 v 6', { splitHandCount: 3 }, 'split'],
    ['88 v 6', { splitHandCount: 4 }, 'stand'],
    ['22 v 6', { splitHandCount: 4 }, 'hit'],
  ])('%s with %j is %s', (label, options, expected) => {
    const { rules, situation } = createInput(label, options);

    expect(runTaskToCompletion(deriveChartAction(createStrategyCache(rules), situation))).toBe(
      expected,
    );
  });

  test('derives no cell but the one that it needs', () => {
    const { rules, situation } = createInput('T6 v T');
    const cache = createStrategyCache(rules);

    runTaskToCompletion(deriveChartAction(cache, situation));

    expect([...cache.cells.keys()]).toEqual(['hard:16:10']);
  });
});

describe('deriveChart', () => {
  const rules = { ...SINGLE_DECK_PRESET, surrender: 'early' } as const;
  const chart = runTaskToCompletion(deriveChart(createStrategyCache(rules)));

  const cardArbitrary = fc.constantFrom(...RANKS).map((rank) => ({ rank, suit: null }));
  const situationArbitrary = fc
    .record({
      playerCards: fc.array(cardArbitrary, { minLength: 2, maxLength: 4 }),
      dealerUp: cardArbitrary,
      splitHandCount: fc.integer({ min: 1, max: 4 }),
      isSurrenderClosed: fc.boolean(),
    })
    .filter((situation) => getLegalActions(situation, rules).length > 0);

  test('gives a legal action in every situation', () => {
    const property = fc.property(situationArbitrary, (situation) => {
      expect(getLegalActions(situation, rules)).toContain(getChartAction(chart, situation));
    });
    fc.assert(property, { seed: 2027, numRuns: 2000 });
  });

  test('agrees with cells derived one at a time', () => {
    const cache = createStrategyCache(rules);
    const property = fc.property(situationArbitrary, (situation) => {
      const expected = runTaskToCompletion(deriveChartAction(cache, situation));

      expect(getChartAction(chart, situation)).toBe(expected);
    });
    fc.assert(property, { seed: 2027, numRuns: 1000 });
  });

  test("a cell of one hand carries that hand's figures", () => {
    const { actionEvs, dealer } = getExactEvaluation(createInput('88 v T', { rules }));

    expect(getChartCell(chart, { section: 'pairs', row: 8, upValue: 10 })).toMatchObject({
      actionEvs: Object.fromEntries(
        Object.entries(actionEvs).map(([action, ev]) => [action, expect.closeTo(ev, 12)]),
      ),
      isBeforePeek: true,
      dealerBustChance: expect.closeTo(dealer.bust, 12),
    });
  });

  test('a total that only a pair can make has no split EV', () => {
    const { actionEvs } = getChartCell(chart, { section: 'hard', row: 20, upValue: 6 });

    expect(actionEvs).not.toHaveProperty('split');
  });
});
