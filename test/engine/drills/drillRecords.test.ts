import { findBestRun, formatDrillResult, type DrillSummary } from '@/engine/drills/drillRecords';
import type { DrillTotals } from '@/engine/drills/drillResult';

import { buildDrillTotals } from '../../support/historyBuilders';

const FAILED = { correctCount: 1 };

/** `runs` is oldest first. */
function findBestIndex(runs: Partial<DrillTotals>[]) {
  const summaries = runs.map(
    (fields, index) =>
      ({ id: String(index), cardCount: 40, drill: buildDrillTotals(fields) }) as DrillSummary,
  );
  return summaries.findIndex((summary) => summary === findBestRun(summaries));
}

test.each<[string, Partial<DrillTotals>[], number]>([
  ['accuracy outranks speed', [{ ...FAILED, speedSec: 0.3 }, { speedSec: 2 }], 1],
  ['speed decides between equally accurate runs', [{}, { speedSec: 0.5 }], 1],
  ['a self-paced run is ranked by its measured pace', [{ speedSec: 0, score: 1.2 }, {}], 1],
  ['the earlier run wins a tie', [{}, {}], 0],
  ['a run with no right answer sets no record', [{ correctCount: 0 }], -1],
  [
    'the longest span wins',
    [
      { kind: 'recall', score: 4 },
      { kind: 'recall', score: 6 },
    ],
    1,
  ],
  [
    'the smallest equity error wins',
    [
      { kind: 'equityguess', score: 6 },
      { kind: 'equityguess', score: 4 },
    ],
    1,
  ],
])('findBestRun: %s', (_title, runs, expectedIndex) => {
  expect(findBestIndex(runs)).toBe(expectedIndex);
});

test.each<[Partial<DrillTotals>, string]>([
  [{ speedSec: 0.8 }, '100% at 0.8\u00A0s'],
  [{ speedSec: 0, score: 0.472 }, '100% at 0.47\u00A0s'],
  [{ kind: 'chartquiz', speedSec: 0, ...FAILED }, '50% at 2.5\u00A0s'],
  [{ kind: 'recall', score: 7 }, 'Span 7'],
  [{ kind: 'equityguess', score: 4.24 }, 'Off by 4.2'],
])('%j is formatted as "%s"', (fields, expected) => {
  expect(formatDrillResult(buildDrillTotals(fields))).toBe(expected);
});
