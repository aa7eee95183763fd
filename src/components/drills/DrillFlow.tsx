import { useState, type ReactNode } from 'react';

import { Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { DRILL_NAMES, type DrillKind } from '@/engine/drills/drillResult';
import type { RulePreset } from '@/engine/presets/preset';
import type { LoadedSession } from '@/engine/session/sessionState';

import { ResultsScreen } from './results/ResultsScreen';
import { AdvanceButton } from './run/AdvanceButton';
import { RunProvider } from './run/RunProvider';
import { SetupBanner } from './SetupBanner';

interface DrillFlowProps {
  readonly kind: DrillKind;
  /** Saved with the run. */
  readonly preset: RulePreset;
  readonly setupFields: ReactNode;
  /** Study material below the setup. */
  readonly reference?: ReactNode;
  readonly isSetupSkipped?: boolean;
  readonly isStartDisabled?: boolean;
  /** Lets the results start a run at the suggested speed. */
  readonly onChangeSpeed?: (speedSec: number) => void;
  /** One run. It is mounted afresh each time and reports through `useRunControls`. */
  readonly children: ReactNode;
}

/** Takes any drill from setup through a run to its saved results. */
export function DrillFlow({
  kind,
  preset,
  setupFields,
  reference,
  isSetupSkipped,
  isStartDisabled,
  onChangeSpeed,
  children,
}: DrillFlowProps): ReactNode {
  const [phase, setPhase] = useState<'setup' | 'running' | LoadedSession>(
    isSetupSkipped ? 'running' : 'setup',
  );

  if (phase === 'running') {
    return (
      <RunProvider kind={kind} preset={preset} onSaved={setPhase} onQuit={() => setPhase('setup')}>
        {children}
      </RunProvider>
    );
  }
  if (phase !== 'setup') {
    return (
      <ResultsScreen
        kind={kind}
        loaded={phase}
        onRepeat={() => setPhase('running')}
        onChangeSpeed={onChangeSpeed}
        onOpenSetup={() => setPhase('setup')}
      />
    );
  }
  return (
    <Screen
      title={DRILL_NAMES[kind]}
      footer={
        <AdvanceButton
          label="Start"
          glyph="play"
          disabled={isStartDisabled}
          onPress={() => setPhase('running')}
        />
      }
    >
      <SetupBanner kind={kind} />
      <Panel>{setupFields}</Panel>
      {reference}
    </Screen>
  );
}
