import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { DeckCellIndex, DeckGrid, deckGridStyles } from '@/components/cards/DeckGrid';
import { formatCardCode, type SuitedCard } from '@/engine/cards/card';
import type { NextCardReport } from '@/engine/holdem/nextCards';
import { clampValue } from '@/engine/math/arithmetic';
import { describeCard } from '@/engine/text/cardLabels';
import { formatChance } from '@/engine/text/numbers';
import { FONT_FAMILY } from '@/theme/fonts';
import { palette } from '@/theme/palette';

/** The strongest tint that keeps a contrast of 4.5 with the cell's text. */
const MAX_TINT_OPACITY = 0.55;
/** The change of equity that gets the strongest tint. */
const FULL_TINT_CHANGE = 0.35;

interface NextCardHeatMapProps {
  readonly report: NextCardReport;
  readonly seatIndex: number;
  readonly currentEquity: number;
}

function getTintStyle(equityChange: number): ViewStyle {
  return {
    backgroundColor: equityChange > 0 ? palette.positive : palette.negative,
    opacity: MAX_TINT_OPACITY * Math.sqrt(Math.min(1, Math.abs(equityChange) / FULL_TINT_CHANGE)),
  };
}

/** Only a certain loss shows 0, and only a certain win shows 100. */
function roundCellPercent(equity: number): number {
  const isCertain = equity === 0 || equity === 1;
  return isCertain ? equity * 100 : clampValue(Math.round(equity * 100), 1, 99);
}

export function NextCardHeatMap({
  report,
  seatIndex,
  currentEquity,
}: NextCardHeatMapProps): ReactNode {
  const equitiesByCode = new Map(
    report.cards.map(({ card, equities }) => [formatCardCode(card), equities[seatIndex]]),
  );
  const outCodes = report.perSeat[seatIndex].outs.map(formatCardCode);

  function renderCell(card: SuitedCard): ReactNode {
    const equity = equitiesByCode.get(formatCardCode(card));
    if (equity === undefined) {
      return <View style={[deckGridStyles.cell, styles.cell, styles.unavailable]} />;
    }
    const isOut = outCodes.includes(formatCardCode(card));
    return (
      <View
        accessible
        role="img"
        aria-label={`${describeCard(card)}: ${formatChance(equity)}${isOut ? ', an out' : ''}`}
        style={[deckGridStyles.cell, styles.cell]}
      >
        <View style={[StyleSheet.absoluteFill, getTintStyle(equity - currentEquity)]} />
        {isOut && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
        <View style={styles.content}>
          <DeckCellIndex card={card} color="text" />
          <Text allowFontScaling={false} style={styles.percent}>
            {roundCellPercent(equity)}
          </Text>
        </View>
      </View>
    );
  }

  return <DeckGrid label="Equity by next card" renderCell={renderCell} />;
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden', backgroundColor: palette.track },
  unavailable: { backgroundColor: palette.sheet },
  outline: { borderRadius: 4, borderWidth: 1.5, borderColor: palette.goldBright },
  content: { minWidth: 22, alignItems: 'center', paddingVertical: 3 },
  percent: { color: palette.text, fontFamily: FONT_FAMILY.body, fontSize: 11, lineHeight: 16 },
});
