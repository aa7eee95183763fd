import { listDrillRuns } from '@/engine/drills/drillRecords';
import { getDrillTrends, MAX_TREND_POINT_COUNT } from '@/engine/progress/trends';
import type { Session } from '@/engine/session/session';

import { createDrillRun, summarizeHistory } from '../../support/historyBuilders';

function deriveDrillTrends(sessions: Session[]) {
  return getDrillTrends(listDrillRuns(summarizeHistory(sessions), 'truecount'));
}

describe('getDrillTrends', () => {
  const fastRun = createDrillRun('truecount', [true, true, true, true], { durationMs: 6000 });
  const slowRun = createDrillRun('truecount', [false], { durationMs: 4000 });

  test('gives the accuracy of each run of the drill', () => {
    const { accuracy } = deriveDrillTrends([fastRun, createDrillRun('recall', [true]), slowRun]);
    expect(accuracy.map(({ value }) => value)).toEqual([0, 1]);
  });

  test('gives the seconds per answer of each run', () => {
    expect(deriveDrillTrends([fastRun, slowRun]).pace.map(({ value }) => value)).toEqual([4, 1.5]);
  });

  test('weights pooled runs by their questions', () => {
    const runs = Array.from({ length: MAX_TREND_POINT_COUNT }, () => [fastRun, slowRun]).flat();
    expect(deriveDrillTrends(runs).accuracy.map(({ value }) => value)).toEqual(
      Array(MAX_TREND_POINT_COUNT).fill(0.8),
    );
  });

  test.each([1, 20, 21, 39, 137])('puts each of %i runs in exactly one point', (runCount) => {
    const { accuracy } = deriveDrillTrends(Array(runCount).fill(fastRun));
    expect(accuracy.reduce((sum, point) => sum + point.sessionCount, 0)).toBe(runCount);
  });
});
