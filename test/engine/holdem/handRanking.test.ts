import { HAND_CODES } from '@/engine/holdem/ranges/handCodes';
import { HAND_RANKING } from '@/engine/holdem/ranges/handRanking.generated';

import { measureHandStrength } from '../../../scripts/handRanking/handStrength';

test('the ranking lists each hand once', () => {
  expect([...HAND_RANKING].sort()).toEqual([...HAND_CODES].sort());
});

test('the ranking follows the equity that the engine samples, within sampling error', () => {
  const equities = HAND_RANKING.map((code) => measureHandStrength(code, 10_000));
  const rises = equities.map((equity, index) => equity - Math.min(...equities.slice(0, index + 1)));
  expect(Math.max(...rises)).toBeLessThan(0.025);
});
