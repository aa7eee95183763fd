import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

const ROOT_STYLE = { display: 'flex', flex: 1, minHeight: 0 } as const;
const START_STYLE = { outline: 'none' } as const;

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return !activeElement || activeElement === body || activeElement.closest('[inert]') !== null;
}

/** The web navigators leave hidden tabs in the tab order, and move no focus between screens. */
function WebFocusBoundary({ children }: PropsWithChildren): ReactNode {
  const isShown = useIsFocused();
  const startRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isShown) return undefined;
    // By the next frame, a dialog that led to this screen has uncovered it.
    const frameId = requestAnimationFrame(() => {
      for (const target of [lastFocusedRef.current, startRef.current]) {
        if (isFocusLost()) target?.focus({ preventScroll: true });
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isShown]);

  return (
    <div
      inert={!isShown}
      style={ROOT_STYLE}
      onFocus={(event) => (lastFocusedRef.current = event.target)}
    >
      {/* Not an ancestor of the controls: React Native Web ends a drag when an ancestor blurs. */}
      <div ref={startRef} tabIndex={-1} style={START_STYLE} />
      {children}
    </div>
  );
}

/** Keeps keyboard focus in the screen that is showing. The phone navigators do so themselves. */
export const ScreenFocusBoundary = Platform.OS === 'web' ? WebFocusBoundary : Fragment;
