import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

const DOUBLE_TAP_MS = 300;

interface TapGuardProps {
  /** A change restarts the guard. */
  readonly resetKey?: number;
  readonly children: ReactNode;
}

/** Keeps the second half of a double tap off controls that replace the one that was tapped. */
export function TapGuard({ resetKey = 0, children }: TapGuardProps): ReactNode {
  const [expiredKey, setExpiredKey] = useState<number | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredKey(resetKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);

  return (
    <View style={styles.container}>
      {children}
      {expiredKey !== resetKey && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.sm } });
