import type { SessionSummary } from '../session/summary';
import { formatAccuracy } from '../text/numbers';
import type { DrillKind, DrillTotals } from './drillResult';

export interface DrillSummary extends SessionSummary {
  readonly drill: DrillTotals;
}

/** What one unit of `getDrillPace` covers, to follow a time: "0.8 s a card". */
export const PACE_UNITS: Readonly<Record<DrillKind, string>> = {
  countdeck: 'a card',
  pairs: 'a pair',
  chartquiz: 'a hand',
  truecount: 'an answer',
  indexplays: 'a hand',
  recall: 'a card',
  equityguess: 'a guess',
};

export function isCountDrill(kind: DrillKind): boolean {
  return kind === 'countdeck' || kind === 'pairs';
}

/** Keeps the order of `summaries`. */
export function listDrillRuns(
  summaries: readonly SessionSummary[],
  kind: DrillKind,
): DrillSummary[] {
  return summaries.filter((summary): summary is DrillSummary => summary.drill?.kind === kind);
}

export function getDrillAccuracy({ correctCount, items }: DrillTotals): number {
  return correctCount / items;
}

/** Seconds per flash, set or measured. In a drill with no flashes, seconds per answer. */
export function getDrillPace({ kind, speedSec, score, durationMs, items }: DrillTotals): number {
  if (speedSec > 0) return speedSec;
  return isCountDrill(kind) && score !== null ? score : durationMs / 1000 / items;
}

/** Returns "0.8 s", or "0.47 s" for a measured pace below one second. */
export function formatPace(paceSec: number): string {
  const digits = paceSec < 1 ? paceSec.toFixed(2).replace(/0$/, '') : paceSec.toFixed(1);
  return `${digits}\u00A0s`;
}

/** Most significant first; higher is better. */
function listRankingKeys({ drill, cardCount }: DrillSummary): number[] {
  const speedKey = -getDrillPace(drill);
  if (drill.kind === 'recall') return [drill.score ?? 0, speedKey];
  if (drill.kind === 'equityguess') return [-(drill.score ?? 0), speedKey];
  return [getDrillAccuracy(drill), speedKey, cardCount];
}

function isBetterRun(candidate: DrillSummary, best: DrillSummary): boolean {
  const bestKeys = listRankingKeys(best);
  const differences = listRankingKeys(candidate).map((key, index) => key - bestKeys[index]);
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

/**
 * The best of `runs`, which are of one kind: the longest span, the smallest equity error, or else
 * the most accurate and then the fastest. The earlier run wins a tie. Outside Guess the equity, a
 * run with no right answer sets no record.
 */
export function findBestRun(runs: readonly DrillSummary[]): DrillSummary | null {
  return runs
    .filter(({ drill }) => drill.correctCount > 0 || drill.kind === 'equityguess')
    .sort((left, right) => (left.id < right.id ? -1 : 1))
    .reduce<DrillSummary | null>(
      (best, run) => (best === null || isBetterRun(run, best) ? run : best),
      null,
    );
}

/** Returns "Span 7", "Off by 4.2" or "90% at 0.8 s". */
export function formatDrillResult(drill: DrillTotals): string {
  const score = drill.score ?? 0;
  if (drill.kind === 'recall') return `Span ${score}`;
  if (drill.kind === 'equityguess') return `Off by ${score.toFixed(1)}`;
  return `${formatAccuracy(getDrillAccuracy(drill))} at ${formatPace(getDrillPace(drill))}`;
}
