import type { CellKey } from '../blackjack/chartCell';
import type { CellAttempt, SessionSummary } from '../session/summary';
import type { Task } from '../tasks/task';
import { formatInteger } from '../text/numbers';
import { buildTrend, poolRatios, type TrendPoint, type TrendSample } from './trends';

const HABIT_COUNT = 5;
const SESSIONS_PER_BATCH = 100;

/** The user's record in one cell of the strategy chart, over sessions and chart quizzes. */
export interface CellRecord {
  readonly cellKey: CellKey;
  attemptCount: number;
  missCount: number;
  /** In bets. A miss of unknown cost adds nothing. */
  evLost: number;
}

/** The totals and the trend cover unhinted blackjack decisions outside drills. */
export interface StrategyProgress {
  readonly handCount: number;
  readonly accuracy: number | null;
  /** Bets lost per 100 decisions of known cost. Null if there are none. */
  readonly evLostPer100: number | null;
  readonly evLossTrend: readonly TrendPoint[];
  readonly cellRecords: ReadonlyMap<CellKey, CellRecord>;
  /** The cells that have cost the most in total, costliest first. */
  readonly habits: readonly CellRecord[];
}

/** Returns "Missed 3 of 7". */
export function describeMisses({ missCount, attemptCount }: CellRecord): string {
  return `Missed ${formatInteger(missCount)} of ${formatInteger(attemptCount)}`;
}

function recordAttempt(
  records: Map<CellKey, CellRecord>,
  { cellKey, isCorrect, evLoss }: CellAttempt,
): void {
  let record = records.get(cellKey);
  if (!record) {
    record = { cellKey, attemptCount: 0, missCount: 0, evLost: 0 };
    records.set(cellKey, record);
  }
  record.attemptCount += 1;
  if (isCorrect) return;
  record.missCount += 1;
  record.evLost += evLoss ?? 0;
}

function listHabits(records: ReadonlyMap<CellKey, CellRecord>): CellRecord[] {
  return [...records.values()]
    .filter(({ missCount }) => missCount > 0)
    .sort((left, right) => right.evLost - left.evLost || right.missCount - left.missCount)
    .slice(0, HABIT_COUNT);
}

/** `summaries` is newest first. It is a task because it visits every decision ever made. */
export function* deriveStrategyProgress(
  summaries: readonly SessionSummary[],
): Task<StrategyProgress> {
  const cellRecords = new Map<CellKey, CellRecord>();
  const evLossSamples: TrendSample[] = [];
  let handCount = 0;
  let correctCount = 0;

  for (const [index, summary] of summaries.entries()) {
    if (index % SESSIONS_PER_BATCH === 0) yield index / summaries.length;
    const { cellAttempts, gradedCount, accuracy, errorEv, startedAt } = summary;
    for (const attempt of cellAttempts) recordAttempt(cellRecords, attempt);
    if (summary.drill || accuracy === null) continue;

    handCount += gradedCount;
    correctCount += Math.round(accuracy * gradedCount);
    const knownCostCount =
      gradedCount - cellAttempts.filter(({ evLoss }) => evLoss === null).length;
    if (knownCostCount > 0) {
      evLossSamples.push({ startedAt, numerator: 100 * errorEv, denominator: knownCostCount });
    }
  }

  return {
    handCount,
    accuracy: handCount === 0 ? null : correctCount / handCount,
    evLostPer100: evLossSamples.length === 0 ? null : poolRatios(evLossSamples),
    evLossTrend: buildTrend(evLossSamples),
    cellRecords,
    habits: listHabits(cellRecords),
  };
}
