import { createStore, type StoreApi } from 'zustand/vanilla';

import { BUILT_IN_PRESETS, listUserPresets, type RulePreset } from '@/engine/presets/preset';
import type { ListDocument } from '@/persistence/listDocument';
import { upsertRecords } from '@/persistence/recordList';

import type { PreferenceState } from './preferenceStore';

export interface PresetState {
  /** The built-in presets, then the user's. */
  readonly presets: readonly RulePreset[];
  /** Adds each preset, or replaces the one with the same id. */
  savePresets(presets: readonly RulePreset[]): void;
  deletePreset(presetId: string): void;
}

export function createPresetStore(
  document: ListDocument<RulePreset>,
  preferences: StoreApi<PreferenceState>,
): StoreApi<PresetState> {
  return createStore<PresetState>((set, get) => {
    function commitPresets(presets: readonly RulePreset[]): void {
      set({ presets });
      void document.saveItems(listUserPresets(presets));
    }

    return {
      presets: [...BUILT_IN_PRESETS, ...document.items],
      savePresets: (presets) => commitPresets(upsertRecords(get().presets, presets)),
      deletePreset(presetId) {
        commitPresets(get().presets.filter((preset) => preset.id !== presetId));
        const { defaultPresetId, updateSettings } = preferences.getState();
        if (defaultPresetId === presetId)
          updateSettings({ defaultPresetId: BUILT_IN_PRESETS[0].id });
      },
    };
  });
}
