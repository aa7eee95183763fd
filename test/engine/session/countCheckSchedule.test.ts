import * as fc from 'fast-check';

import { shouldAskForCount } from '@/engine/session/countCheckSchedule';
import { extendSession, replaySession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP } from '@/engine/session/step';

import { createEmptySession, logCards } from '../../support/sessionBuilders';

function createHiddenSession(cardCount: number, startEpochMs = 0) {
  const startedAt = new Date(startEpochMs).toISOString();
  const loaded = replaySession({ ...createEmptySession().session, startedAt, isCountHidden: true });
  return logCards(loaded, 'K'.repeat(cardCount));
}

test('a check is due after 6 to 18 cards', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.UTC(2100, 0) }), (startEpochMs) => {
      const actual = [5, 18].map((cardCount) =>
        shouldAskForCount(createHiddenSession(cardCount, startEpochMs), 0),
      );
      expect(actual).toEqual([false, true]);
    }),
    { seed: 1 },
  );
});

test('the interval differs between sessions', () => {
  const results = Array.from({ length: 20 }, (_, startEpochMs) =>
    shouldAskForCount(createHiddenSession(12, startEpochMs), 0),
  );
  expect(new Set(results).size).toBe(2);
});

test('an answer restarts the interval', () => {
  const loaded = extendSession(createHiddenSession(18), [{ kind: 'countCheck', enteredCount: 0 }]);
  expect(shouldAskForCount(loaded, 0)).toBe(false);
});

test('revealing the count restarts the interval', () => {
  expect(shouldAskForCount(createHiddenSession(23), 18)).toBe(false);
});

test('no check is due in the first 5 cards after a shuffle', () => {
  const loaded = logCards(extendSession(createHiddenSession(18), [FULL_SHUFFLE_STEP]), '23456');
  expect(shouldAskForCount(loaded, 0)).toBe(false);
});

test('no check is due while the count is shown', () => {
  expect(shouldAskForCount(logCards(createEmptySession(), 'K'.repeat(18)), 0)).toBe(false);
});
