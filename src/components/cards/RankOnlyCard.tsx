import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Rank } from '@/engine/cards/card';
import { describeCard, formatRank } from '@/engine/text/cardLabels';
import { FONT_FAMILY } from '@/theme/fonts';
import { palette } from '@/theme/palette';

interface RankOnlyCardProps {
  readonly rank: Rank;
  readonly width: number;
  readonly height: number;
}

/** A card with no suit. It needs no SVG, which matters because each key press mounts one. */
export function RankOnlyCard({ rank, width, height }: RankOnlyCardProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={describeCard({ rank, suit: null })}
      style={[styles.card, { width, height, borderRadius: 0.09 * width }]}
    >
      <Text allowFontScaling={false} style={[styles.rank, { fontSize: 0.6 * width }]}>
        {formatRank(rank)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.cardPaper },
  rank: { fontFamily: FONT_FAMILY.strong, color: palette.cardBlack },
});
