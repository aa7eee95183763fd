import { useState, type ReactNode } from 'react';

import { Panel } from '@/components/common/Panel';
import { RunProgress } from '@/components/common/RunProgress';
import { CaptionText } from '@/components/common/Typography';
import { HouseEdgeText } from '@/components/presets/HouseEdgeText';
import type { ChartCell } from '@/engine/blackjack/chart';
import type { RulePreset } from '@/engine/presets/preset';
import { describePreset, FIXED_RULES_TEXT } from '@/engine/text/presetLabels';
import { useStrategyChart } from '@/hooks/useBlackjackFigures';

import { ChartCellSheet } from './ChartCellSheet';
import { ChartLegend } from './ChartLegend';
import { ChartSectionPanel } from './ChartSectionPanel';

export function StrategyChartView({ preset }: { readonly preset: RulePreset }): ReactNode {
  const [selectedCell, setSelectedCell] = useState<ChartCell | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Hard totals fill the screen and need no split EVs, so they are derived and shown first.
  const hardTotals = useStrategyChart({ ...preset, sections: ['hard'] });
  const allSections = useStrategyChart(preset, hardTotals.result !== null);

  function openCell(cell: ChartCell): void {
    setSelectedCell(cell);
    setIsSheetOpen(true);
  }

  return (
    <>
      <ChartLegend hasSurrender={preset.surrender !== 'none'} />
      {hardTotals.result && (
        <ChartSectionPanel section="hard" chart={hardTotals.result} onPressCell={openCell} />
      )}
      {allSections.result ? (
        <>
          <ChartSectionPanel section="soft" chart={allSections.result} onPressCell={openCell} />
          <ChartSectionPanel section="pairs" chart={allSections.result} onPressCell={openCell} />
        </>
      ) : (
        <Panel>
          <CaptionText>Working out the best play for every hand under these rules.</CaptionText>
          <RunProgress
            label="Working out the chart"
            progress={hardTotals.result ? allSections.progress : hardTotals.progress}
          />
        </Panel>
      )}
      <Panel heading="Rules" accessory={allSections.result && <HouseEdgeText rules={preset} />}>
        <CaptionText color="$text">{describePreset(preset)}</CaptionText>
        <CaptionText>{FIXED_RULES_TEXT}</CaptionText>
      </Panel>
      {selectedCell && (
        <ChartCellSheet
          cell={selectedCell}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
