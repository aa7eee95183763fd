import { useEffect } from 'react';

import { useRanges } from '@/hooks/useStores';
import type { RangeState } from '@/stores/rangeStore';

/** Reads the named ranges from storage when the caller mounts. */
export function useNamedRanges(): RangeState {
  const state = useRanges((rangeState) => rangeState);
  const { loadRanges } = state;
  useEffect(() => void loadRanges(), [loadRanges]);
  return state;
}
