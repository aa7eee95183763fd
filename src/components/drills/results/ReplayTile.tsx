import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getSignColor } from '@/components/common/FigureStrip';
import { getHiLoTag } from '@/engine/counting/counts';
import type { ReplayCard } from '@/engine/drills/countReplay';
import { describeCard, formatRank } from '@/engine/text/cardLabels';
import { formatWithSign } from '@/engine/text/numbers';
import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE, MAX_FONT_SCALE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

/** A card in its tag's colour, above the running count. Plain views, since a shoe has 400. */
export function ReplayTile({ card, runningCount }: ReplayCard): ReactNode {
  const countText = formatWithSign(runningCount);
  return (
    <View accessible role="img" aria-label={`${describeCard(card)}, count ${countText}`}>
      <View style={[styles.card, { backgroundColor: palette[getSignColor(getHiLoTag(card))] }]}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.rank}>
          {formatRank(card.rank)}
        </Text>
      </View>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.count}>
        {countText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 32,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 2,
    borderColor: palette.cardPaper,
  },
  rank: { fontFamily: FONT_FAMILY.strong, fontSize: FONT_SIZE.lg, color: palette.onGold },
  count: {
    marginTop: 2,
    fontFamily: FONT_FAMILY.strong,
    fontSize: FONT_SIZE.xs,
    textAlign: 'center',
    color: palette.secondary,
  },
});
