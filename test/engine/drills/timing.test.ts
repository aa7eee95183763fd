import { createStopwatch, getFlashDelayMs } from '@/engine/drills/timing';

test('the stopwatch excludes the time for which it is stopped', () => {
  let nowMs = 0;
  const stopwatch = createStopwatch(() => nowMs);
  stopwatch.startTiming();
  nowMs += 400;
  stopwatch.stopTiming();
  nowMs += 60_000;
  stopwatch.startTiming();
  nowMs += 100;
  expect(stopwatch.getElapsedMs()).toBe(500);
});

test('timer delays do not accumulate over 52 flashes', () => {
  const timerDelayMs = 40;
  let elapsedMs = 0;
  for (let flashIndex = 0; flashIndex < 52; flashIndex++) {
    elapsedMs += getFlashDelayMs(flashIndex, 300, elapsedMs) + timerDelayMs;
  }
  expect(elapsedMs).toBe(52 * 300 + timerDelayMs);
});

test('an overdue flash is still shown for half its interval', () => {
  expect(getFlashDelayMs(1, 300, 5000)).toBe(150);
});
