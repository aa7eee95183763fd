import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { createStopwatch, getFlashDelayMs, type Stopwatch } from '@/engine/drills/timing';
import { useServices } from '@/hooks/useServices';

import { useRunControls } from './useRunControls';

/** Counts the time for which `isActive` is true and the run is not paused. */
export function useRunStopwatch(isActive: boolean): Stopwatch {
  const { clock } = useServices();
  const isTiming = !useRunControls().isPaused && isActive;
  const [stopwatch] = useState(() => createStopwatch(() => clock.getMonotonicMs()));

  useLayoutEffect(() => {
    if (!isTiming) return undefined;
    stopwatch.startTiming();
    return () => stopwatch.stopTiming();
  }, [isTiming, stopwatch]);

  return stopwatch;
}

/**
 * Calls `onFlashEnd` when the flash at `flashIndex` is over. The timer is set only after that flash
 * has rendered, so none is skipped. A null `flashIndex` stops the clock, and an `intervalMs` of 0
 * only measures.
 */
export function useFlashTimer(
  flashIndex: number | null,
  intervalMs: number,
  onFlashEnd: (elapsedMs: number) => void,
): Stopwatch {
  const { isPaused } = useRunControls();
  const stopwatch = useRunStopwatch(flashIndex !== null);
  const endFlash = useEffectEvent(onFlashEnd);

  useEffect(() => {
    if (isPaused || flashIndex === null || intervalMs === 0) return undefined;
    const delayMs = getFlashDelayMs(flashIndex, intervalMs, stopwatch.getElapsedMs());
    const timer = setTimeout(() => endFlash(stopwatch.getElapsedMs()), delayMs);
    return () => clearTimeout(timer);
  }, [flashIndex, intervalMs, isPaused, stopwatch]);

  return stopwatch;
}
