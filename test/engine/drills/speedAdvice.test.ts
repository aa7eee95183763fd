import type { DrillTotals } from '@/engine/drills/drillResult';
import { suggestSpeed } from '@/engine/drills/speedAdvice';
import { DRILL_SPEED_RANGE } from '@/persistence/settingsDocument';

import { buildDrillTotals } from '../../support/historyBuilders';

const FAILED = { correctCount: 1 };

test.each<[string, Partial<DrillTotals>[], number]>([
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
  expect(suggestSpeed(newestFirst.map(buildDrillTotals), DRILL_SPEED_RANGE).speedSec).toBe(
    expected,
  );
});
