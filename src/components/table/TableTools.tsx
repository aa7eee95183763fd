import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { Glyph } from '@/components/common/Glyph';
import { ToolButton } from '@/components/common/ToolButton';
import { CaptionText } from '@/components/common/Typography';
import { VisualizerTool } from '@/components/deck/VisualizerTool';
import type { RulePreset } from '@/engine/presets/preset';
import type { TrackedShoe } from '@/engine/session/sessionState';
import type { DealingPace, TableConfig } from '@/engine/table/tableConfig';
import { useActiveSession } from '@/hooks/useStores';

import { PACE_LABELS } from './tableText';

interface TableToolsProps {
  readonly preset: RulePreset;
  readonly config: TableConfig;
  /** The shoe as far as it has been shown. */
  readonly shoe: TrackedShoe;
  readonly canHint: boolean;
  readonly canCheck: boolean;
  onHint(): void;
  onCheck(): void;
}

export function TableTools(props: TableToolsProps): ReactNode {
  const { preset, config, shoe, canHint, canCheck, onHint, onCheck } = props;
  const updateSession = useActiveSession((state) => state.updateSession);
  const [isPaceOpen, setIsPaceOpen] = useState(false);

  function changePace(pace: DealingPace): void {
    updateSession({ table: { ...config, pace } });
    setIsPaceOpen(false);
  }

  return (
    <XStack gap="$xs">
      {config.helpLevel === 'guided' && (
        <>
          <ToolButton glyph="help-circle" label="Hint" disabled={!canHint} onPress={onHint} />
          <VisualizerTool config={preset} shoe={shoe} isExactCards={false} />
        </>
      )}
      {config.helpLevel === 'exam' ? (
        <XStack flex={4} alignItems="center" gap="$sm" paddingLeft="$sm">
          <Glyph name="lock" size={16} color="muted" />
          <CaptionText flex={1}>Your results come in the Summary</CaptionText>
        </XStack>
      ) : (
        <>
          <ToolButton glyph="check-square" label="Check" disabled={!canCheck} onPress={onCheck} />
          <ToolButton
            glyph="grid"
            label="Chart"
            onPress={() => router.navigate('/chart?source=session')}
          />
        </>
      )}
      <ToolButton glyph="fast-forward" label="Speed" onPress={() => setIsPaceOpen(true)} />
      <BottomSheet title="Dealing speed" isOpen={isPaceOpen} onClose={() => setIsPaceOpen(false)}>
        <ChoiceTiles
          label="Dealing speed"
          isLabelHidden
          options={listTileOptions(PACE_LABELS)}
          value={config.pace}
          onChange={changePace}
        />
        <CaptionText>At any speed, a tap on the table deals the waiting cards at once.</CaptionText>
      </BottomSheet>
    </XStack>
  );
}
