import type { Clock } from '@/services/clock';

export interface SteppingClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** A clock that advances by `stepMs` each time its monotonic time is read. */
export function createSteppingClock(stepMs: number): SteppingClock {
  let timeMs = 0;
  return {
    getEpochMs: () => timeMs,
    getMonotonicMs: () => (timeMs += stepMs),
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
