import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { PresetPicker } from '@/components/presets/PresetPicker';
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

  return (
    <Screen title="Strategy Chart" subtitle={sessionPreset?.name}>
      {!sessionPreset && (
        <PresetPicker game="blackjack" preset={preset} onChange={({ id }) => setPresetId(id)} />
      )}
      <StrategyChartView preset={preset} />
    </Screen>
  );
}
