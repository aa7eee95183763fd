import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { goBack } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { findBestRun, listDrillRuns } from '@/engine/drills/drillRecords';
import { DRILL_NAMES, type DrillKind } from '@/engine/drills/drillResult';
import type { LoadedSession } from '@/engine/session/sessionState';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';

import { DrillResultView } from '../DrillResultView';
import { AdvanceButton } from '../run/AdvanceButton';
import { SpeedAdvicePanel } from './SpeedAdvicePanel';

interface ResultsScreenProps {
  readonly kind: DrillKind;
  readonly loaded: LoadedSession;
  readonly onChangeSpeed?: (speedSec: number) => void;
  onRepeat(): void;
  onOpenSetup(): void;
}

export function ResultsScreen({
  kind,
  loaded,
  onChangeSpeed,
  onRepeat,
  onOpenSetup,
}: ResultsScreenProps): ReactNode {
  const { summaries, status } = useSessionSummaries(Infinity);
  const runs = listDrillRuns(summaries, kind);
  const isPersonalBest =
    status === 'complete' && runs.length > 1 && findBestRun(runs)?.id === loaded.session.id;

  function repeatAtSpeed(speedSec: number): void {
    onChangeSpeed?.(speedSec);
    onRepeat();
  }

  return (
    <Screen
      title="Results"
      subtitle={DRILL_NAMES[kind]}
      actions={<Button label="Done" variant="plain" isCompact onPress={goBack} />}
      footer={
        <XStack gap="$sm">
          <Button label="Change setup" isFlexible onPress={onOpenSetup} />
          <AdvanceButton label="Go again" glyph="repeat" isFlexible onPress={onRepeat} />
        </XStack>
      }
    >
      <DrillResultView loaded={loaded} isPersonalBest={isPersonalBest}>
        {runs.length > 0 && (
          <SpeedAdvicePanel
            runs={runs.map((run) => run.drill)}
            onTrySpeed={onChangeSpeed && repeatAtSpeed}
          />
        )}
      </DrillResultView>
    </Screen>
  );
}
