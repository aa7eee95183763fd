import { createStore, type StoreApi } from 'zustand/vanilla';

import { BUILT_IN_PRESETS, type RulePreset } from '@/engine/presets/preset';
import type { ListDocument } from '@/persistence/listDocument';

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
      void document.saveItems(presets.filter((preset) => !preset.builtIn));
    }

    return {
      presets: [...BUILT_IN_PRESETS, ...document.items],
      savePresets(presets) {
        const entries = [...get().presets, ...presets].map(
          (preset) => [preset.id, preset] as const,
        );
        commitPresets([...new Map(entries).values()]);
      },
      deletePreset(presetId) {
        commitPresets(get().presets.filter((preset) => preset.id !== presetId));
        const { defaultPresetId, updateSettings } = preferences.getState();
        if (defaultPresetId === presetId)
          updateSettings({ defaultPresetId: BUILT_IN_PRESETS[0].id });
      },
    };
  });
}
