import { useState, type ReactNode } from 'react';

import { Panel } from '@/components/common/Panel';
import { RunProgress } from '@/components/common/RunProgress';
import { Screen } from '@/components/common/Screen';
import { CaptionText } from '@/components/common/Typography';
import { HouseEdgeText } from '@/components/presets/HouseEdgeText';
import { PresetPicker } from '@/components/presets/PresetPicker';
import { describePreset, FIXED_RULES_TEXT } from '@/engine/text/presetLabels';
import { useStrategyChart } from '@/hooks/useBlackjackFigures';
import { useDefaultPreset, useGamePresets } from '@/hooks/useDefaultPreset';
import { useActiveSession } from '@/hooks/useStores';

import { StrategyChartView } from './StrategyChartView';

interface StrategyChartScreenProps {
  /** A preset's id, or "session" for the active session's rules. Defaults to the default preset. */
  readonly source?: string;
}

export function StrategyChartScreen({ source }: StrategyChartScreenProps): ReactNode {
  const [presetId, setPresetId] = useState(source);
  const snapshot = useActiveSession((state) => state.active?.session.presetSnapshot);
  const sessionPreset =
    source === 'session' && snapshot?.game === 'blackjack' ? snapshot : undefined;
  const chosenPreset = useGamePresets('blackjack').find(({ id }) => id === presetId);
  const defaultPreset = useDefaultPreset('blackjack');
  const preset = sessionPreset ?? chosenPreset ?? defaultPreset;
  const { result: chart, progress } = useStrategyChart(preset);

  return (
    <Screen title="Strategy Chart" subtitle={sessionPreset?.name}>
      {!sessionPreset && (
        <PresetPicker game="blackjack" preset={preset} onChange={({ id }) => setPresetId(id)} />
      )}
      {chart ? (
        <StrategyChartView chart={chart} />
      ) : (
        <Panel>
          <CaptionText>Working out the best play for every hand under these rules.</CaptionText>
          <RunProgress label="Working out the chart" progress={progress} />
        </Panel>
      )}
      <Panel heading="Rules" accessory={chart && <HouseEdgeText rules={preset} />}>
        <CaptionText color="$text">{describePreset(preset)}</CaptionText>
        <CaptionText>{FIXED_RULES_TEXT}</CaptionText>
      </Panel>
    </Screen>
  );
}
