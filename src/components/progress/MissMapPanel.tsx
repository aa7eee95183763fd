import { useState, type ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { ChartGrid, type CellAppearance } from '@/components/chart/ChartGrid';
import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { Panel } from '@/components/common/Panel';
import { CaptionText } from '@/components/common/Typography';
import { formatCellKey, type CellAddress, type ChartSection } from '@/engine/blackjack/chartCell';
import { describeMisses, type StrategyProgress } from '@/engine/progress/strategyProgress';
import { SPACE } from '@/theme/metrics';
import { palette, type ColorName } from '@/theme/palette';

import { CellRecordSheet } from './CellRecordSheet';

const SECTION_OPTIONS = listTileOptions<ChartSection>({
  hard: 'Hard',
  soft: 'Soft',
  pairs: 'Pairs',
});

/** Level 0 is a cell with no misses; the others are thirds of the highest miss count. */
const HEAT_LEVELS: readonly { fill: ColorName; text: ColorName }[] = [
  { fill: 'felt', text: 'secondary' },
  { fill: 'heatLow', text: 'text' },
  { fill: 'heatMedium', text: 'text' },
  { fill: 'negative', text: 'onGold' },
];

const LEGEND: readonly { label: string; fills: readonly ColorName[] }[] = [
  { label: 'Not played', fills: ['page'] },
  { label: 'No misses', fills: [HEAT_LEVELS[0].fill] },
  { label: 'More misses', fills: HEAT_LEVELS.slice(1).map(({ fill }) => fill) },
];

/** A cell has room for three characters. */
const MAX_SHOWN_MISS_COUNT = 99;

export function MissMapPanel({ cellRecords }: Pick<StrategyProgress, 'cellRecords'>): ReactNode {
  const [section, setSection] = useState<ChartSection>('hard');
  const [selectedAddress, setSelectedAddress] = useState<CellAddress | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxMissCount = Math.max(1, ...[...cellRecords.values()].map(({ missCount }) => missCount));

  function getCellAppearance(address: CellAddress): CellAppearance {
    const record = cellRecords.get(formatCellKey(address));
    if (!record) {
      return {
        text: '',
        description: 'Not played',
        backgroundColor: palette.page,
        color: palette.muted,
      };
    }
    const { missCount } = record;
    const level = HEAT_LEVELS[Math.ceil((missCount * (HEAT_LEVELS.length - 1)) / maxMissCount)];
    const countText =
      missCount > MAX_SHOWN_MISS_COUNT ? `${MAX_SHOWN_MISS_COUNT}+` : String(missCount);
    return {
      text: missCount === 0 ? '·' : countText,
      description: describeMisses(record),
      backgroundColor: palette[level.fill],
      color: palette[level.text],
    };
  }

  function openCell(address: CellAddress): void {
    setSelectedAddress(address);
    setIsSheetOpen(true);
  }

  return (
    <Panel heading="Where you miss">
      <ChoiceTiles
        label="Chart section"
        isLabelHidden
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      <View marginLeft={-SPACE.md} marginRight={-SPACE.xs}>
        <ChartGrid section={section} getCellAppearance={getCellAppearance} onPressCell={openCell} />
      </View>
      <XStack flexWrap="wrap" columnGap="$md" rowGap="$xs">
        {LEGEND.map(({ label, fills }) => (
          <XStack key={label} alignItems="center" gap={2}>
            {fills.map((fill) => (
              <View
                key={fill}
                width={10}
                height={12}
                borderRadius={2}
                backgroundColor={`$${fill}`}
              />
            ))}
            <CaptionText size="xs" marginLeft={2}>
              {label}
            </CaptionText>
          </XStack>
        ))}
      </XStack>
      <CaptionText size="xs" color="$muted">
        Your misses in sessions and chart quizzes, against the dealer’s up card. Tap a cell to
        practise it.
      </CaptionText>
      {selectedAddress && (
        <CellRecordSheet
          address={selectedAddress}
          record={cellRecords.get(formatCellKey(selectedAddress))}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}
