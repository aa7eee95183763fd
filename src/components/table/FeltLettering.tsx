import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, Text, TextPath } from 'react-native-svg';

import type { BlackjackRules } from '@/engine/blackjack/rules';
import { formatPayout } from '@/engine/text/presetLabels';
import { FONT_FAMILY } from '@/theme/fonts';
import { palette } from '@/theme/palette';

/** An arc across the 320 × 56 view box that starts and ends at `y`. */
function formatArcPath(y: number): string {
  return `M0 ${y}Q160 ${y + 32} 320 ${y}`;
}

interface FeltLetteringProps {
  readonly rules: BlackjackRules;
  /** False while a notice lies on top of the arcs. */
  readonly hasText: boolean;
}

/** The rules, printed in an arc around the dealer as on a casino table. */
export function FeltLettering({ rules, hasText }: FeltLetteringProps): ReactNode {
  const pathId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 320 56">
        <Defs>
          <Path id={`${pathId}payout`} d={formatArcPath(10)} />
          <Path id={`${pathId}dealer`} d={formatArcPath(26)} />
        </Defs>
        <Path d={formatArcPath(34)} fill="none" stroke={palette.goldBorder} />
        <Path d={formatArcPath(37)} fill="none" stroke={palette.goldFaint} />
        {hasText && (
          <G>
            <Text
              fill={palette.gold}
              fontFamily={FONT_FAMILY.title}
              fontSize={16}
              letterSpacing={1.5}
              textAnchor="middle"
            >
              <TextPath href={`#${pathId}payout`} startOffset="50%">
                {`BLACKJACK PAYS ${formatPayout(rules.bjPayout).replace(':', ' TO ')}`}
              </TextPath>
            </Text>
            <Text
              fill={palette.secondary}
              fontFamily={FONT_FAMILY.body}
              fontSize={12}
              letterSpacing={0.6}
              textAnchor="middle"
            >
              <TextPath href={`#${pathId}dealer`} startOffset="50%">
                {rules.h17 ? 'Dealer hits soft 17' : 'Dealer stands on all 17s'}
              </TextPath>
            </Text>
          </G>
        )}
      </Svg>
    </View>
  );
}
