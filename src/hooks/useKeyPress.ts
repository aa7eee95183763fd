import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

import { useStores } from './useStores';

/** The id of the sheet or dialog that contains a component. */
export const OverlayIdContext = createContext<string | undefined>(undefined);

/** Enter activates the focused control, unless it follows a key that the caller used. */
function isHandledByBrowser(event: KeyboardEvent, isTyping: boolean): boolean {
  if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return true;
  if (event.key === 'Escape' || !(event.target instanceof Element)) return false;
  if (event.target.closest('input, textarea')) return true;
  const isActivationKey = (event.key === 'Enter' && !isTyping) || event.key === ' ';
  return isActivationKey && event.target.matches('button, a, [role][tabindex="0"]');
}

/**
 * Handles a hardware keyboard on web while the caller is in the topmost screen, sheet or dialog.
 * `onKey` receives the lower-cased `KeyboardEvent.key` and returns whether it used the key.
 */
export function useKeyPress(onKey: (key: string) => boolean): void {
  const { overlays } = useStores();
  const overlayId = use(OverlayIdContext);
  const isFocused = useIsFocused();
  const isTyping = useRef(false);

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isTopmost = overlays.getState().overlayIds.at(-1) === overlayId;
    if (!isTopmost || event.defaultPrevented || isHandledByBrowser(event, isTyping.current)) return;
    isTyping.current = onKey(event.key.toLowerCase());
    if (!isTyping.current) return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return undefined;
    // The capture phase is needed because text inputs stop key events from bubbling.
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
