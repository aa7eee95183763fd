import { getSavedMethod, pickSessionPreset } from '@/engine/calculator/savedHand';
import { calculateEquity } from '@/engine/holdem/calculateEquity';
import { EQUITY_METHODS, resolveMethod } from '@/engine/holdem/methods';
import { STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';
import { runTaskToCompletion } from '@/engine/tasks/task';
import { presetSchema } from '@/persistence/presetSchema';

import { buildInput } from '../holdem/support/inputs';

test.each(EQUITY_METHODS)('a hand saved with method %s reopens with it', (method) => {
  const input = buildInput(['AsAh', 'KsKh']);
  const { result } = runTaskToCompletion(calculateEquity(input, method));
  expect(resolveMethod(input, getSavedMethod({ ...input, result, note: '' }))).toBe(method);
});

test('a Spanish hand gets a valid Spanish snapshot when no preset has that variant', () => {
  const snapshot = pickSessionPreset([STANDARD_HOLDEM_PRESET], 'spanish48');
  expect(presetSchema.parse(snapshot).variant).toBe('spanish48');
});
