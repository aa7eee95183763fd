import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface ShadedBarProps {
  /** In [0, 1]. */
  readonly fraction: number;
  /** A grey segment that follows the gold one. */
  readonly secondFraction?: number;
}

/** A gold bar that fills its parent's width. The figure beside it carries the value. */
export function ShadedBar({ fraction, secondFraction = 0 }: ShadedBarProps): ReactNode {
  return (
    <View style={styles.track}>
      <LinearGradient
        colors={[palette.goldDark, palette.goldBright]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={{ width: `${fraction * 100}%` }}
      />
      <View style={[styles.secondSegment, { width: `${secondFraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.track,
  },
  secondSegment: { backgroundColor: palette.neutral },
});
