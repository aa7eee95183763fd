import { findBestRun, formatDrillResult, type DrillSummary } from '@/engine/drills/drillRecords';
import type { DrillTotals } from '@/engine/drills/drillResult';
import { suggestSpeed } from '@/engine/drills/speedAdvice';
import { DRILL_SPEED_RANGE } from '@/persistence/settingsDocument';

type RunFields = Partial<DrillTotals>;

const FAILED = { correctCount: 1 };

function buildTotals(fields: RunFields): DrillTotals {
  return {
    kind: 'countdeck',
    speedSec: 1,
    items: 2,
    correctCount: 2,
    enteredCount: null,
    actualCount: null,
    durationMs: 5000,
    score: null,
    ...fields,
  };
}

/** `runs` is oldest first. */
function findBestIndex(runs: RunFields[]) {
  const summaries = runs.map(
    (fields, index) =>
      ({ id: String(index), cardCount: 40, drill: buildTotals(fields) }) as DrillSummary,
  );
  return summaries.findIndex((summary) => summary === findBestRun(summaries));
}

test.each<[string, RunFields[], number]>([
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

test.each<[RunFields, string]>([
  [{ speedSec: 0.8 }, '100% at 0.8\u00A0s'],
  [{ speedSec: 0, score: 0.472 }, '100% at 0.47\u00A0s'],
  [{ kind: 'chartquiz', speedSec: 0, ...FAILED }, '50% at 2.5\u00A0s'],
  [{ kind: 'recall', score: 7 }, 'Span 7'],
  [{ kind: 'equityguess', score: 4.24 }, 'Off by 4.2'],
])('%j is formatted as "%s"', (fields, expected) => {
  expect(formatDrillResult(buildTotals(fields))).toBe(expected);
});

test.each<[string, RunFields[], number]>([
  ['one pass keeps the speed', [{}], 1],
  ['two passes shorten the interval', [{ speedSec: 2 }, { speedSec: 2 }], 1.7],
  ['the first pass at a new speed keeps it', [{ speedSec: 0.8 }, {}], 0.8],
  ['one failure keeps the speed', [FAILED, {}], 1],
  ['two failures lengthen the interval', [FAILED, FAILED], 1.2],
  ['the minimum is not exceeded', [{ speedSec: 0.3 }, { speedSec: 0.3 }], 0.3],
  [
    'the maximum is not exceeded',
    [
      { ...FAILED, speedSec: 3 },
      { ...FAILED, speedSec: 3 },
    ],
    3,
  ],
  ['a self-paced run suggests its measured pace', [{ speedSec: 0, score: 0.64 }], 0.6],
])('suggestSpeed: %s', (_title, newestFirst, expected) => {
  expect(suggestSpeed(newestFirst.map(buildTotals), DRILL_SPEED_RANGE).speedSec).toBe(expected);
});
