import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { formatPace, getDrillAccuracy, getDrillPace } from '@/engine/drills/drillRecords';
import type { LoadedSession } from '@/engine/session/sessionState';
import { formatAccuracy } from '@/engine/text/numbers';
import { formatDuration } from '@/engine/text/time';

import { HeldBackPanel } from './results/HeldBackPanel';
import { MissesPanel } from './results/MissesPanel';
import { ReplayPanel } from './results/ReplayPanel';
import { ResultHeadline } from './results/ResultHeadline';

interface DrillResultViewProps {
  readonly loaded: LoadedSession;
  readonly isPersonalBest?: boolean;
  /** Shown between the figures and the details. */
  readonly children?: ReactNode;
}

/** A saved drill's figures, misses and card replay. Renders nothing for other sessions. */
export function DrillResultView({
  loaded,
  isPersonalBest,
  children,
}: DrillResultViewProps): ReactNode {
  const { drill } = loaded.session;
  if (!drill) return null;
  const hasReplay = loaded.state.countChecks.length > 0;

  return (
    <YStack gap="$lg">
      <ResultHeadline drill={drill} isPersonalBest={isPersonalBest} />
      <FigureStrip>
        <LabelledFigure label="Accuracy" value={formatAccuracy(getDrillAccuracy(drill))} />
        <LabelledFigure label="Time" value={formatDuration(drill.durationMs)} />
        <LabelledFigure label="Speed" value={formatPace(getDrillPace(drill))} />
      </FigureStrip>
      {children}
      {hasReplay ? <ReplayPanel loaded={loaded} /> : <MissesPanel answers={drill.answers} />}
      {drill.heldBackCards && (
        <HeldBackPanel cards={drill.heldBackCards} finalCount={loaded.state.runningCount} />
      )}
    </YStack>
  );
}
