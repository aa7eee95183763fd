import { createContext, use, useLayoutEffect } from 'react';

/** Provides the function that briefly blocks the position of the latest tap. */
export const TapBlockerContext = createContext<(() => void) | null>(null);

/**
 * Stops the second tap of a double tap from pressing whatever the first one put under the finger.
 * Applies on mount and whenever `layoutKey` changes. Screens, sheets and dialogs have it already.
 */
export function useDoubleTapGuard(layoutKey?: unknown): void {
  const blockLatestTap = use(TapBlockerContext);
  useLayoutEffect(() => blockLatestTap?.(), [blockLatestTap, layoutKey]);
}
