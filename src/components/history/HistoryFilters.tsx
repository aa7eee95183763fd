import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { listTileOptions } from '@/components/common/ChoiceTiles';
import { BusyMessage } from '@/components/common/StatusMessage';
import { STANDARD_HOLDEM_PRESET } from '@/engine/presets/preset';
import { listFilterPresets, type HistoryFilter } from '@/engine/session/historyFilter';
import type { SessionType } from '@/engine/session/session';
import type { SessionSummary } from '@/engine/session/summary';
import { GAME_LABELS } from '@/engine/text/presetLabels';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { usePresets } from '@/hooks/useStores';

import { FilterMenu } from './FilterMenu';

const TYPE_LABELS: Readonly<Record<SessionType, string>> = {
  count: 'Practice',
  drill: 'Drill',
  equity: 'Equity',
};

interface HistoryFiltersProps {
  readonly filter: HistoryFilter;
  /** The sessions whose presets are offered, newest first. */
  readonly summaries: readonly SessionSummary[];
  onChange(filter: HistoryFilter): void;
}

/** Loads the whole history while mounted, since only sessions know of a deleted preset. */
function DeletedPresetSearch(): ReactNode {
  const { status } = useSessionSummaries(Infinity);
  return status === 'partial' && <BusyMessage message="Looking for deleted presets" />;
}

export function HistoryFilters({ filter, summaries, onChange }: HistoryFiltersProps): ReactNode {
  const presets = usePresets((state) => state.presets);
  const presetOptions = listFilterPresets([...presets, STANDARD_HOLDEM_PRESET], summaries).map(
    ({ id, name, isDeleted }) => ({
      value: id,
      label: name,
      description: isDeleted ? 'Deleted preset' : undefined,
    }),
  );

  return (
    <XStack flexWrap="wrap" gap="$sm" paddingHorizontal="$gutter" paddingBottom="$md">
      <FilterMenu
        label="Game"
        allLabel="All games"
        options={listTileOptions(GAME_LABELS)}
        value={filter.game}
        onChange={(game) => onChange({ ...filter, game })}
      />
      <FilterMenu
        label="Preset"
        allLabel="All presets"
        options={presetOptions}
        value={filter.presetId}
        onChange={(presetId) => onChange({ ...filter, presetId })}
      >
        <DeletedPresetSearch />
      </FilterMenu>
      <FilterMenu
        label="Type"
        allLabel="All types"
        options={listTileOptions(TYPE_LABELS)}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </XStack>
  );
}
