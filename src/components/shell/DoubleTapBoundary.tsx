import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { TapBlockerContext } from '@/hooks/useDoubleTapGuard';
import { useServices } from '@/hooks/useServices';
import { DOUBLE_TAP_MS } from '@/theme/metrics';

const BLOCKED_RADIUS = 28;
/** A layout change that comes later than this after a touch began was not caused by it. */
const MAX_TAP_AGE_MS = 600;

interface Tap {
  readonly left: number;
  readonly top: number;
  readonly startMs: number;
}

/** Implements `useDoubleTapGuard`. Only a fingertip's area is blocked, so other input never waits. */
export function DoubleTapBoundary({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const latestTap = useRef<Tap | null>(null);
  const [blockedTap, setBlockedTap] = useState<Tap | null>(null);

  const [blockLatestTap] = useState(() => () => {
    const tap = latestTap.current;
    latestTap.current = null;
    if (tap && clock.getMonotonicMs() - tap.startMs < MAX_TAP_AGE_MS) setBlockedTap(tap);
  });

  useEffect(() => {
    if (!blockedTap) return undefined;
    const timer = setTimeout(() => setBlockedTap(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [blockedTap]);

  /** Returns false, so that the touch is observed but never claimed. */
  function recordTap({ nativeEvent }: GestureResponderEvent): boolean {
    latestTap.current = {
      left: nativeEvent.pageX,
      top: nativeEvent.pageY,
      startMs: clock.getMonotonicMs(),
    };
    return false;
  }

  return (
    <View style={styles.boundary} onStartShouldSetResponderCapture={recordTap}>
      <TapBlockerContext value={blockLatestTap}>{children}</TapBlockerContext>
      {blockedTap && (
        <View
          collapsable={false}
          style={[styles.blocker, { left: blockedTap.left, top: blockedTap.top }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  boundary: { flex: 1, overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: 2 * BLOCKED_RADIUS,
    height: 2 * BLOCKED_RADIUS,
    margin: -BLOCKED_RADIUS,
  },
});
