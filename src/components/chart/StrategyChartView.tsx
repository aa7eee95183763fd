import { useDeferredValue, useState, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Panel } from '@/components/common/Panel';
import { Tag } from '@/components/common/Tag';
import { CaptionText, HeadingText } from '@/components/common/Typography';
import { ACTIONS } from '@/engine/blackjack/actions';
import {
  ACTION_CODES,
  formatCellCode,
  getChartCell,
  type StrategyChart,
} from '@/engine/blackjack/chart';
import { CHART_SECTIONS, type CellAddress } from '@/engine/blackjack/chartCell';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';
import { describeCellAction } from '@/engine/text/chartExplanation';
import { palette } from '@/theme/palette';

import { ChartCellSheet } from './ChartCellSheet';
import { ChartGrid, SECTION_HEADINGS, type CellAppearance } from './ChartGrid';

export function StrategyChartView({ chart }: { readonly chart: StrategyChart }): ReactNode {
  const [selectedAddress, setSelectedAddress] = useState<CellAddress | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Only the first section is on screen at first, so the others render after it.
  const sectionCount = useDeferredValue<number>(CHART_SECTIONS.length, 1);
  const actions = ACTIONS.filter(
    (action) => action !== 'surrender' || chart.rules.surrender !== 'none',
  );

  function getCellAppearance(address: CellAddress): CellAppearance {
    const cell = getChartCell(chart, address);
    return {
      text: formatCellCode(cell),
      description: describeCellAction(cell),
      backgroundColor: palette[cell.action],
      color: palette.onGold,
    };
  }

  function openCell(address: CellAddress): void {
    setSelectedAddress(address);
    setIsSheetOpen(true);
  }

  return (
    <>
      <YStack gap="$sm">
        <XStack flexWrap="wrap" gap="$xs">
          {actions.map((action) => (
            <Tag
              key={action}
              label={`${ACTION_CODES[action]} · ${CHOICE_LABELS[action]}`}
              color={action}
              isFilled
            />
          ))}
        </XStack>
        <CaptionText size="xs">
          A second letter is the play when the first is not allowed: Dh is double, otherwise hit.
          Tap a cell to see why.
        </CaptionText>
      </YStack>
      {CHART_SECTIONS.slice(0, sectionCount).map((section) => (
        <Panel key={section} padding="$sm" gap="$xs">
          <XStack flexWrap="wrap" justifyContent="space-between" padding="$xs">
            <HeadingText>{SECTION_HEADINGS[section]}</HeadingText>
            <CaptionText size="xs">Dealer’s up card</CaptionText>
          </XStack>
          <ChartGrid
            section={section}
            getCellAppearance={getCellAppearance}
            onPressCell={openCell}
          />
        </Panel>
      ))}
      {selectedAddress && (
        <ChartCellSheet
          cell={getChartCell(chart, selectedAddress)}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
