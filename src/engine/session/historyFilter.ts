import type { Game, RulePreset } from '../presets/preset';
import type { SessionType } from './session';
import type { SessionSummary } from './summary';

/** A null field matches every session. */
export interface HistoryFilter {
  readonly game: Game | null;
  readonly presetId: string | null;
  readonly type: SessionType | null;
}

export interface FilterPreset {
  readonly id: string;
  readonly name: string;
  readonly isDeleted: boolean;
}

export const EMPTY_FILTER: HistoryFilter = { game: null, presetId: null, type: null };

export function isFilterSet({ game, presetId, type }: HistoryFilter): boolean {
  return game !== null || presetId !== null || type !== null;
}

export function matchesFilter(summary: SessionSummary, filter: HistoryFilter): boolean {
  return (
    (filter.game === null || summary.game === filter.game) &&
    (filter.presetId === null || summary.presetId === filter.presetId) &&
    (filter.type === null || summary.type === filter.type)
  );
}

/** Returns `presets`, then each other preset under its name in the first summary that uses it. */
export function listFilterPresets(
  presets: readonly RulePreset[],
  summaries: readonly SessionSummary[],
): FilterPreset[] {
  const presetsById = new Map(presets.map(({ id, name }) => [id, { id, name, isDeleted: false }]));
  for (const { presetId: id, presetName: name, isPresetBuiltIn } of summaries) {
    if (!presetsById.has(id)) presetsById.set(id, { id, name, isDeleted: !isPresetBuiltIn });
  }
  return [...presetsById.values()];
}
