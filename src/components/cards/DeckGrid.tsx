import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { RANKS, SUITS, type SuitedCard } from '@/engine/cards/card';
import { formatRank } from '@/engine/text/cardLabels';
import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE, LINE_HEIGHT } from '@/theme/metrics';
import { palette, type ColorName } from '@/theme/palette';

import { SuitIcon } from './SuitIcon';
import { getInkColor } from './suitPaths';

const CARD_ROWS = SUITS.map((suit) => RANKS.map((rank): SuitedCard => ({ rank, suit })));

interface DeckGridProps {
  /** Spoken, not shown. */
  readonly label: string;
  /** Each card is the same object on every render. A cell takes `deckGridStyles.cell`. */
  renderCell(card: SuitedCard): ReactNode;
}

/** Lays out the 52 cards as four suits by thirteen ranks. */
export function DeckGrid({ label, renderCell }: DeckGridProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {CARD_ROWS.map((cards) => (
        <View key={cards[0].suit} style={styles.row}>
          {cards.map((card) => (
            <Fragment key={card.rank}>{renderCell(card)}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

interface DeckCellIndexProps {
  readonly card: SuitedCard;
  /** Defaults to the suit's ink. */
  readonly color?: ColorName;
}

/** The rank above the suit, sized for one cell. */
export function DeckCellIndex({ card, color }: DeckCellIndexProps): ReactNode {
  return (
    <>
      <Text
        allowFontScaling={false}
        style={[styles.rank, { color: palette[color ?? getInkColor(card.suit)] }]}
      >
        {formatRank(card.rank)}
      </Text>
      <SuitIcon suit={card.suit} size={12} color={color} />
    </>
  );
}

export const deckGridStyles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: palette.cardPaper,
  },
  usedCell: { backgroundColor: palette.track },
});

const styles = StyleSheet.create({
  grid: { gap: 3 },
  row: { flexDirection: 'row', gap: 2 },
  rank: { fontFamily: FONT_FAMILY.strong, fontSize: FONT_SIZE.sm, lineHeight: LINE_HEIGHT.xs },
});
