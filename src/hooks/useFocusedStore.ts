import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

function skipSubscription(): () => void {
  return () => undefined;
}

/** Like `useStore`, but a covered screen or hidden tab does not render until it is shown again. */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
