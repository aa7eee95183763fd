import { getChartCell } from '@/engine/blackjack/chart';
import { parseCellKey, type CellKey } from '@/engine/blackjack/chartCell';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import { deriveChart } from '@/engine/blackjack/strategy/deriveChart';
import { createStrategyCache } from '@/engine/blackjack/strategy/strategyCache';
import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { runTaskToCompletion } from '@/engine/tasks/task';
import { explainCell } from '@/engine/text/chartExplanation';

function getExplanation(cellKey: CellKey, rules: Partial<BlackjackRules> = {}) {
  const chart = runTaskToCompletion(
    deriveChart(createStrategyCache({ ...SIX_DECK_PRESET, ...rules })),
  );
  return explainCell(getChartCell(chart, parseCellKey(cellKey)));
}

test('a double whose EV is negative before the peek is conditional on no dealer blackjack', () => {
  expect(getExplanation('hard:11:1', { h17: true, surrender: 'early' })).toMatch(
    /^If the dealer has no blackjack, you are the favourite/,
  );
});

test('the bust chance under an ace is stated as conditional on no blackjack', () => {
  expect(getExplanation('hard:16:1')).toMatch(/A dealer without blackjack busts 16\.\d%/);
});

test('a margin that rounds to zero is not printed as zero', () => {
  expect(getExplanation('soft:13:5', { decks: 8 })).toContain('by less than 0.0001 of a bet');
});
