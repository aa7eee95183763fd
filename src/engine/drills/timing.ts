/** A late flash is shortened to catch up, but never below this share of the interval. */
const MIN_FLASH_FRACTION = 0.5;

export interface Stopwatch {
  startTiming(): void;
  stopTiming(): void;
  /** The sum of the periods between `startTiming` and `stopTiming`. */
  getElapsedMs(): number;
}

export function createStopwatch(getMonotonicMs: () => number): Stopwatch {
  let accumulatedMs = 0;
  let startMs: number | null = null;

  function getElapsedMs(): number {
    return accumulatedMs + (startMs === null ? 0 : getMonotonicMs() - startMs);
  }

  return {
    getElapsedMs,
    startTiming() {
      startMs ??= getMonotonicMs();
    },
    stopTiming() {
      accumulatedMs = getElapsedMs();
      startMs = null;
    },
  };
}

/**
 * How much longer to show the flash at `flashIndex`. Each flash ends at a multiple of `intervalMs`
 * on the stopwatch, so timer delays do not accumulate.
 */
export function getFlashDelayMs(flashIndex: number, intervalMs: number, elapsedMs: number): number {
  return Math.max((flashIndex + 1) * intervalMs - elapsedMs, intervalMs * MIN_FLASH_FRACTION);
}
