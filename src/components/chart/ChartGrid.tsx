import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { PRINTED_ROWS, CHART_UP_VALUES } from '@/engine/blackjack/chart';
import type { CellAddress, ChartSection } from '@/engine/blackjack/chartCell';
import { describeCell, formatCardValue } from '@/engine/text/blackjackLabels';
import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

export const SECTION_HEADINGS: Readonly<Record<ChartSection, string>> = {
  hard: 'Hard totals',
  soft: 'Soft totals',
  pairs: 'Pairs',
};

/** Eleven columns leave no room for larger text. */
const MAX_CELL_FONT_SCALE = 1.15;

export interface CellAppearance {
  readonly text: string;
  /** Spoken after the cell's name. */
  readonly description: string;
  readonly backgroundColor: string;
  readonly color: string;
}

interface ChartGridProps {
  readonly section: ChartSection;
  getCellAppearance(address: CellAddress): CellAppearance;
  onPressCell(address: CellAddress): void;
}

function formatRowLabel(section: ChartSection, row: number): string {
  if (section === 'pairs') return `${formatCardValue(row)},${formatCardValue(row)}`;
  return section === 'soft' ? `A,${row - 11}` : String(row);
}

/** One section of the chart. It uses plain views because a chart has 340 cells. */
export function ChartGrid({ section, getCellAppearance, onPressCell }: ChartGridProps): ReactNode {
  function renderCell(address: CellAddress): ReactNode {
    const { text, description, backgroundColor, color } = getCellAppearance(address);
    return (
      <Pressable
        key={address.upValue}
        role="button"
        aria-label={`${describeCell(address)}: ${description}`}
        onPress={() => onPressCell(address)}
        style={({ pressed }) => [styles.cell, { backgroundColor }, pressed && styles.pressed]}
      >
        <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={[styles.text, { color }]}>
          {text}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="group" aria-label={SECTION_HEADINGS[section]} style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={styles.rowLabel} />
        {CHART_UP_VALUES.map((upValue) => (
          <Text
            key={upValue}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={[styles.text, styles.columnLabel]}
          >
            {formatCardValue(upValue)}
          </Text>
        ))}
      </View>
      {PRINTED_ROWS[section].map((row) => (
        <View key={row} style={styles.row}>
          <Text
            aria-hidden
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={[styles.text, styles.rowLabel]}
          >
            {formatRowLabel(section, row)}
          </Text>
          {CHART_UP_VALUES.map((upValue) => renderCell({ section, row, upValue }))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: {
    fontFamily: FONT_FAMILY.strong,
    fontSize: FONT_SIZE.sm,
    color: palette.secondary,
    textAlign: 'center',
  },
  rowLabel: { width: 42 },
  columnLabel: { flex: 1 },
  cell: { flex: 1, height: 34, justifyContent: 'center', borderRadius: 4 },
  pressed: { opacity: 0.6 },
});
