import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ChoiceTiles } from '@/components/common/ChoiceTiles';
import { Panel } from '@/components/common/Panel';
import { StatusMessage } from '@/components/common/StatusMessage';
import { CaptionText } from '@/components/common/Typography';
import { formatPace, listDrillRuns, PACE_UNITS } from '@/engine/drills/drillRecords';
import { DRILL_KINDS, DRILL_NAMES, type DrillKind } from '@/engine/drills/drillResult';
import { getDrillTrends } from '@/engine/progress/trends';
import type { SessionSummary } from '@/engine/session/summary';
import { formatAccuracy, formatQuantity } from '@/engine/text/numbers';

import { PersonalBestsPanel } from './PersonalBestsPanel';
import { TrendGraph } from './TrendGraph';

const ACCURACY_EXTENT = { min: 0.6, max: 1 };
const PACE_EXTENT = { min: 0, max: 1 };
const SCORE_EXTENT = { min: 0, max: 4 };

const SCORE_TITLES: Readonly<Partial<Record<DrillKind, string>>> = {
  recall: 'Cards recalled',
  equityguess: 'Points off',
};

function formatScore(score: number): string {
  return String(Math.round(score * 10) / 10);
}

export function DrillProgressView({
  summaries,
}: {
  readonly summaries: readonly SessionSummary[];
}): ReactNode {
  const [selectedKind, setSelectedKind] = useState<DrillKind | null>(null);
  const playedKinds = DRILL_KINDS.filter((drillKind) =>
    summaries.some(({ drill }) => drill?.kind === drillKind),
  );
  const latestKind = summaries.find(({ drill }) => drill)?.drill?.kind;
  const kind = selectedKind && playedKinds.includes(selectedKind) ? selectedKind : latestKind;

  if (!kind) {
    return (
      <StatusMessage
        picture="zap"
        title="No drills yet"
        message="Finish a drill to follow your accuracy, speed and personal bests."
      >
        <Button
          label="Choose a drill"
          variant="primary"
          onPress={() => router.dismissTo('/drills')}
        />
      </StatusMessage>
    );
  }

  const runs = listDrillRuns(summaries, kind);
  const { accuracy, pace, score } = getDrillTrends(runs);
  const scoreTitle = SCORE_TITLES[kind];
  return (
    <>
      {playedKinds.length > 1 && (
        <ChoiceTiles
          label="Drill"
          isLabelHidden
          options={playedKinds.map((value) => ({ value, label: DRILL_NAMES[value] }))}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      <Panel
        heading={DRILL_NAMES[kind]}
        accessory={<CaptionText>{formatQuantity(runs.length, 'run')}</CaptionText>}
      >
        {scoreTitle && (
          <TrendGraph
            title={scoreTitle}
            trend={score}
            minExtent={SCORE_EXTENT}
            formatValue={formatScore}
          />
        )}
        <TrendGraph
          title="Accuracy"
          trend={accuracy}
          minExtent={ACCURACY_EXTENT}
          formatValue={formatAccuracy}
        />
        <TrendGraph
          title={`Seconds ${PACE_UNITS[kind]}`}
          trend={pace}
          minExtent={PACE_EXTENT}
          formatValue={formatPace}
          formatTick={String}
        />
      </Panel>
      <PersonalBestsPanel summaries={summaries} />
    </>
  );
}
