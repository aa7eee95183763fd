import { SINGLE_DECK_PRESET as RULES } from '@/engine/presets/preset';
import { createBlackjackServices } from '@/services/blackjackServices';

import { createSteppingClock } from '../standIns/steppingClock';

function createProvider() {
  return createBlackjackServices(createSteppingClock(0.25)).strategyProvider;
}

test('nothing is cached before loading', () => {
  const provider = createProvider();

  expect([provider.getCachedChart(RULES), provider.getCachedHouseEdge(RULES)]).toEqual([
    null,
    null,
  ]);
});

test('a loaded chart is cached for every preset with the same rules', async () => {
  const provider = createProvider();
  const duplicatePreset = { ...RULES, id: 'copy', penetration: 50 };

  const chart = await provider.loadChart(RULES);

  expect(provider.getCachedChart(duplicatePreset)).toBe(chart);
});

test('a loaded house edge is cached', async () => {
  const provider = createProvider();

  const houseEdge = await provider.loadHouseEdge(RULES);

  expect(provider.getCachedHouseEdge(RULES)).toBe(houseEdge);
});

test('each more generous surrender rule lowers the house edge', async () => {
  const provider = createProvider();

  const noneEdge = await provider.loadHouseEdge(RULES);
  const lateEdge = await provider.loadHouseEdge({ ...RULES, surrender: 'late' });
  const earlyEdge = await provider.loadHouseEdge({ ...RULES, surrender: 'early' });

  expect(lateEdge).toBeLessThan(noneEdge);
  expect(earlyEdge).toBeLessThan(lateEdge);
});

test('concurrent callers share one derivation', async () => {
  const provider = createProvider();

  const [first, second] = await Promise.all([provider.loadChart(RULES), provider.loadChart(RULES)]);

  expect(second).toBe(first);
});

test('an abort stops only its own caller', async () => {
  const provider = createProvider();
  const controller = new AbortController();

  const results = await Promise.allSettled([
    provider.loadChart(RULES, { signal: controller.signal, onProgress: () => controller.abort() }),
    provider.loadChart(RULES),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('progress rises over several slices', async () => {
  const progressValues: number[] = [];

  await createProvider().loadChart(RULES, {
    onProgress: (progress) => progressValues.push(progress),
  });

  expect(new Set(progressValues).size).toBeGreaterThan(5);
  expect(progressValues).toEqual([...progressValues].sort((left, right) => left - right));
});
