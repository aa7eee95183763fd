import { sumValues } from '@/engine/math/arithmetic';

import { getDrillPace, type DrillSummary } from '../drills/drillRecords';
import type { DrillTotals } from '../drills/drillResult';

export const MAX_TREND_POINT_COUNT = 20;

/** One session, or the pooled figure of consecutive sessions. */
export interface TrendPoint {
  readonly value: number;
  readonly sessionCount: number;
  readonly firstStartedAt: string;
  readonly lastStartedAt: string;
}

/** A ratio kept as its two terms, so that pooled samples are weighted by their denominators. */
interface Ratio {
  readonly numerator: number;
  readonly denominator: number;
}

export interface TrendSample extends Ratio {
  readonly startedAt: string;
}

export interface DrillTrends {
  readonly accuracy: readonly TrendPoint[];
  /** In seconds; see `getDrillPace`. */
  readonly pace: readonly TrendPoint[];
  readonly score: readonly TrendPoint[];
}

export function poolRatios(ratios: readonly Ratio[]): number {
  const numerator = sumValues(ratios.map((ratio) => ratio.numerator));
  return numerator / sumValues(ratios.map((ratio) => ratio.denominator));
}

/** `samples` is newest first; the trend is oldest first. */
export function buildTrend(samples: readonly TrendSample[]): TrendPoint[] {
  const ordered = [...samples].reverse();
  const pointCount = Math.min(ordered.length, MAX_TREND_POINT_COUNT);
  const getGroupStart = (pointIndex: number): number =>
    Math.floor((pointIndex * ordered.length) / pointCount);
  return Array.from({ length: pointCount }, (_, pointIndex) => {
    const group = ordered.slice(getGroupStart(pointIndex), getGroupStart(pointIndex + 1));
    return {
      value: poolRatios(group),
      sessionCount: group.length,
      firstStartedAt: group[0].startedAt,
      lastStartedAt: group[group.length - 1].startedAt,
    };
  });
}

/** `runs` are of one drill, newest first. */
export function getDrillTrends(runs: readonly DrillSummary[]): DrillTrends {
  const buildDrillTrend = (getRatio: (drill: DrillTotals) => Ratio): TrendPoint[] =>
    buildTrend(runs.map(({ startedAt, drill }) => ({ startedAt, ...getRatio(drill) })));
  return {
    accuracy: buildDrillTrend((drill) => ({
      numerator: drill.correctCount,
      denominator: drill.items,
    })),
    pace: buildDrillTrend((drill) => ({ numerator: getDrillPace(drill), denominator: 1 })),
    score: buildDrillTrend((drill) => ({ numerator: drill.score ?? 0, denominator: 1 })),
  };
}
