import type { StoreApi } from 'zustand/vanilla';

import { openAppData, type AppData } from '@/persistence/appData';
import type { Services } from '@/services/services';

import { createActiveSessionStore, type ActiveSessionState } from './activeSessionStore';
import { createCalculatorStore, type CalculatorState } from './calculatorStore';
import { createHistoryStore, type HistoryState } from './historyStore';
import { createOverlayStore, type OverlayState } from './overlayStore';
import { createPreferenceStore, type PreferenceState } from './preferenceStore';
import { createPresetStore, type PresetState } from './presetStore';
import { createRangeStore, type RangeState } from './rangeStore';
import { createToastStore, type ToastState } from './toastStore';

export interface Stores {
  readonly data: AppData;
  readonly toasts: StoreApi<ToastState>;
  readonly overlays: StoreApi<OverlayState>;
  readonly preferences: StoreApi<PreferenceState>;
  readonly presets: StoreApi<PresetState>;
  readonly history: StoreApi<HistoryState>;
  readonly activeSession: StoreApi<ActiveSessionState>;
  readonly ranges: StoreApi<RangeState>;
  readonly calculator: StoreApi<CalculatorState>;
}

export async function openStores(services: Services): Promise<Stores> {
  const toasts = createToastStore();
  const data = await openAppData(services.storage, toasts.getState().reportWriteFailure);
  toasts.getState().reportUnreadableRecords(data.unreadableRecordIds);

  const preferences = createPreferenceStore(data.settings);
  const history = createHistoryStore(data.sessions, toasts, getActiveSessionId, services.clock);
  const activeSession = createActiveSessionStore(data, services, history);

  function getActiveSessionId(): string | undefined {
    return activeSession.getState().active?.session.id;
  }

  return {
    data,
    toasts,
    overlays: createOverlayStore(),
    preferences,
    presets: createPresetStore(data.presets, preferences),
    history,
    activeSession,
    ranges: createRangeStore(data.storage, toasts),
    calculator: createCalculatorStore(),
  };
}
