import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Panel } from '@/components/common/Panel';
import { CaptionText, HeadingText } from '@/components/common/Typography';
import {
  formatCellCode,
  getChartCell,
  type ChartCell,
  type StrategyChart,
} from '@/engine/blackjack/chart';
import type { ChartSection } from '@/engine/blackjack/chartCell';
import { describeCellAction } from '@/engine/text/chartExplanation';
import { palette } from '@/theme/palette';

import { ChartGrid, SECTION_HEADINGS, type CellAppearance } from './ChartGrid';

interface ChartSectionPanelProps {
  readonly section: ChartSection;
  readonly chart: StrategyChart;
  onPressCell(cell: ChartCell): void;
}

function getCellAppearance(cell: ChartCell): CellAppearance {
  return {
    text: formatCellCode(cell),
    description: describeCellAction(cell),
    backgroundColor: palette[cell.action],
    color: palette.onGold,
  };
}

export function ChartSectionPanel({
  section,
  chart,
  onPressCell,
}: ChartSectionPanelProps): ReactNode {
  return (
    <Panel padding="$sm" gap="$xs">
      <XStack flexWrap="wrap" justifyContent="space-between" padding="$xs">
        <HeadingText>{SECTION_HEADINGS[section]}</HeadingText>
        <CaptionText size="xs">Dealer’s up card</CaptionText>
      </XStack>
      <ChartGrid
        section={section}
        getCellAppearance={(address) => getCellAppearance(getChartCell(chart, address))}
        onPressCell={(address) => onPressCell(getChartCell(chart, address))}
      />
    </Panel>
  );
}
