import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings, SettingsDocument } from '@/persistence/settingsDocument';

export interface PreferenceState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export function createPreferenceStore(document: SettingsDocument): StoreApi<PreferenceState> {
  return createStore<PreferenceState>((set) => ({
    ...document.settings,
    updateSettings(changes) {
      set(changes);
      void document.saveChanges(changes);
    },
  }));
}
