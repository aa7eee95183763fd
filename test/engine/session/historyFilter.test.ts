import { createShoePreset } from '@/engine/drills/drillSession';
import { SIX_DECK_PRESET, STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';
import {
  EMPTY_FILTER,
  listFilterPresets,
  matchesFilter,
  type HistoryFilter,
} from '@/engine/session/historyFilter';

import { createDrillRun, summarizeHistory } from '../../support/historyBuilders';

const customPreset = { ...SIX_DECK_PRESET, id: 'custom', name: 'New name', builtIn: false };
const summaries = summarizeHistory([
  { label: 'renamed', presetSnapshot: customPreset },
  { label: 'original', presetSnapshot: { ...customPreset, name: 'Old name' } },
  { label: 'equity', type: 'equity', presetSnapshot: STANDARD_HOLDEM_PRESET },
  { ...createDrillRun('truecount', [true]), label: 'drill' },
]);

test.each<[Partial<HistoryFilter>, string[]]>([
  [{}, ['renamed', 'original', 'equity', 'drill']],
  [{ game: 'holdem' }, ['equity']],
  [{ presetId: 'custom' }, ['renamed', 'original']],
  [{ type: 'drill' }, ['drill']],
  [{ game: 'holdem', type: 'drill' }, []],
])('the filter %j matches %j', (fields, expected) => {
  const matches = summaries.filter((summary) =>
    matchesFilter(summary, { ...EMPTY_FILTER, ...fields }),
  );
  expect(matches.map(({ title }) => title)).toEqual(expected);
});

test('a deleted preset is listed once, under its latest name', () => {
  const presets = listFilterPresets([SIX_DECK_PRESET, STANDARD_HOLDEM_PRESET], summaries);
  expect(presets.filter(({ isDeleted }) => isDeleted)).toEqual([
    { id: 'custom', name: 'New name', isDeleted: true },
  ]);
});

test("a drill's own shoe is not listed as a deleted preset", () => {
  const drillSummaries = summarizeHistory([{ presetSnapshot: createShoePreset(2, false) }]);
  expect(listFilterPresets([], drillSummaries)).toMatchObject([{ isDeleted: false }]);
});
