import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ActiveSessionState } from '@/stores/activeSessionStore';
import type { CalculatorState } from '@/stores/calculatorStore';
import type { HistoryState } from '@/stores/historyStore';
import type { OverlayState } from '@/stores/overlayStore';
import type { PreferenceState } from '@/stores/preferenceStore';
import type { PresetState } from '@/stores/presetStore';
import type { RangeState } from '@/stores/rangeStore';
import type { Stores } from '@/stores/stores';
import type { ToastState } from '@/stores/toastStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useActiveSession<Value>(select: (state: ActiveSessionState) => Value): Value {
  return useStore(useStores().activeSession, select);
}

export function useCalculator<Value>(select: (state: CalculatorState) => Value): Value {
  return useStore(useStores().calculator, select);
}

export function useHistory<Value>(select: (state: HistoryState) => Value): Value {
  return useStore(useStores().history, select);
}

export function useOverlays<Value>(select: (state: OverlayState) => Value): Value {
  return useStore(useStores().overlays, select);
}

export function usePreferences<Value>(select: (state: PreferenceState) => Value): Value {
  return useStore(useStores().preferences, select);
}

export function usePresets<Value>(select: (state: PresetState) => Value): Value {
  return useStore(useStores().presets, select);
}

export function useRanges<Value>(select: (state: RangeState) => Value): Value {
  return useStore(useStores().ranges, select);
}

export function useToasts<Value>(select: (state: ToastState) => Value): Value {
  return useStore(useStores().toasts, select);
}
