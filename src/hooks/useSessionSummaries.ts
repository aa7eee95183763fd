import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { HistoryState } from '@/stores/historyStore';

import { useFocusedStore } from './useFocusedStore';
import { useStores } from './useStores';

/** Loads at least `summaryCount` summaries (`Infinity` for all) while the screen is focused. */
export function useSessionSummaries(summaryCount: number): HistoryState {
  const history = useFocusedStore(useStores().history, (state) => state);
  const { loadSummaries } = history;
  const needsMore = history.status === 'unloaded' || history.summaries.length < summaryCount;
  const shouldLoad = useIsFocused() && needsMore;

  useEffect(() => {
    if (!shouldLoad) return undefined;
    const controller = new AbortController();
    void loadSummaries(summaryCount, controller.signal);
    return () => controller.abort();
  }, [loadSummaries, shouldLoad, summaryCount]);

  return history;
}
