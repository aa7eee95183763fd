import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptionText, FigureText, LabelText } from '@/components/common/Typography';
import { ShadedBar } from '@/components/equity/ShadedBar';
import type { SeatPercentages } from '@/engine/holdem/rounding';
import { formatPercentPoints } from '@/engine/text/holdemLabels';
import { SPACE } from '@/theme/metrics';

interface SeatEquityBarProps {
  readonly name: string;
  /** Undefined while there is no result for the current input. */
  readonly percentages?: SeatPercentages;
}

export function SeatEquityBar({ name, percentages }: SeatEquityBarProps): ReactNode {
  const { winPercent = 0, tiePercent = 0, equityPercent = 0 } = percentages ?? {};
  const [win, tie, equity] = [winPercent, tiePercent, equityPercent].map((percent) =>
    percentages ? formatPercentPoints(percent) : '–',
  );

  return (
    <View
      accessible
      role="group"
      aria-label={`${name} equity: ${percentages ? `${equity}, win ${win}, tie ${tie}` : 'none yet'}`}
      style={styles.figures}
    >
      <View style={styles.line}>
        <LabelText letterSpacing={0.3}>{name}</LabelText>
        <FigureText size="lg" color={percentages ? '$goldBright' : '$muted'}>
          {equity}
        </FigureText>
      </View>
      <ShadedBar fraction={winPercent / 100} secondFraction={tiePercent / 100} />
      <View style={styles.line}>
        <CaptionText size="xs">Win {win}</CaptionText>
        <CaptionText size="xs" color="$neutral">
          Tie {tie}
        </CaptionText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, gap: 2, paddingHorizontal: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
});
