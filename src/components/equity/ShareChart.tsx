import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BodyText, FigureText } from '@/components/common/Typography';
import { formatChance } from '@/engine/text/numbers';
import { useFontScale } from '@/hooks/useFontScale';
import { SPACE } from '@/theme/metrics';

import { ShadedBar } from './ShadedBar';

interface ShareChartProps {
  readonly rows: readonly { readonly label: string; readonly fraction: number }[];
  readonly labelWidth: number;
}

/** A horizontal bar chart of probabilities. */
export function ShareChart({ rows, labelWidth }: ShareChartProps): ReactNode {
  const fontScale = useFontScale();
  return (
    <View role="list">
      {rows.map(({ label, fraction }) => {
        const color = fraction === 0 ? '$muted' : '$text';
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={`${label}: ${formatChance(fraction)}`}
            style={styles.row}
          >
            <BodyText size="sm" width={labelWidth * fontScale} color={color}>
              {label}
            </BodyText>
            <View style={styles.bar}>
              <ShadedBar fraction={fraction} />
            </View>
            <FigureText size="sm" minWidth={54} textAlign="right" color={color}>
              {formatChance(fraction)}
            </FigureText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  bar: { flex: 1 },
});
