import { clampValue } from '@/engine/math/arithmetic';

import { getDrillAccuracy, getDrillPace, isCountDrill } from './drillRecords';
import type { DrillTotals } from './drillResult';

const SPEED_CHANGE_FRACTION = 0.15;
const PASSING_ACCURACY = { quiz: 0.9, equityGuess: 0.6 } as const;
const PASSING_SPAN = 6;

export interface SpeedAdvice {
  /** "confirm" and "retry" keep the speed, after a passed and a failed run. */
  readonly reason: 'faster' | 'confirm' | 'retry' | 'slower' | 'fastest';
  readonly speedSec: number;
}

function isRunPassed(run: DrillTotals): boolean {
  if (run.kind === 'recall') return (run.score ?? 0) >= PASSING_SPAN;
  if (isCountDrill(run.kind)) return run.correctCount === run.items;
  return (
    getDrillAccuracy(run) >= PASSING_ACCURACY[run.kind === 'equityguess' ? 'equityGuess' : 'quiz']
  );
}

/**
 * `runs` is one drill's runs, newest first, and is not empty. Two passes in a row at the latest
 * speed or faster suggest a faster one; two failures at it or slower suggest a slower one.
 */
export function suggestSpeed(
  runs: readonly DrillTotals[],
  range: { readonly min: number; readonly max: number },
): SpeedAdvice {
  function clampSpeed(speedSec: number): number {
    return clampValue(Math.round(speedSec * 10) / 10, range.min, range.max);
  }

  const [latest] = runs;
  const previous = runs.at(1);
  const speedSec = clampSpeed(getDrillPace(latest));
  const changeSec = Math.max(0.1, speedSec * SPEED_CHANGE_FRACTION);
  // A measured pace differs on every run, so only set speeds are compared.
  const speedDifference =
    previous?.speedSec && latest.speedSec ? previous.speedSec - latest.speedSec : 0;

  if (isRunPassed(latest)) {
    if (speedSec === range.min) return { reason: 'fastest', speedSec };
    return previous && isRunPassed(previous) && speedDifference <= 0
      ? { reason: 'faster', speedSec: clampSpeed(speedSec - changeSec) }
      : { reason: 'confirm', speedSec };
  }
  return previous && !isRunPassed(previous) && speedDifference >= 0 && speedSec < range.max
    ? { reason: 'slower', speedSec: clampSpeed(speedSec + changeSec) }
    : { reason: 'retry', speedSec };
}
