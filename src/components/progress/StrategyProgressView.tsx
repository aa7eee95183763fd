import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { Panel } from '@/components/common/Panel';
import { BusyMessage, StatusMessage } from '@/components/common/StatusMessage';
import { deriveStrategyProgress } from '@/engine/progress/strategyProgress';
import { formatAccuracy, formatInteger } from '@/engine/text/numbers';
import { useCalculation } from '@/hooks/useCalculation';
import { useServices } from '@/hooks/useServices';
import { runTaskInSlices } from '@/services/taskRunner';
import type { HistoryState } from '@/stores/historyStore';

import { HabitsPanel } from './HabitsPanel';
import { MissMapPanel } from './MissMapPanel';
import { TrendGraph } from './TrendGraph';

const EV_LOSS_EXTENT = { min: 0, max: 1 };

function formatBets(betCount: number): string {
  return betCount.toFixed(2);
}

/** `summaries` is the whole history at `revision`. */
export function StrategyProgressView({
  summaries,
  revision,
}: Pick<HistoryState, 'summaries' | 'revision'>): ReactNode {
  const { clock } = useServices();
  const { result } = useCalculation(String(revision), ({ signal }) =>
    runTaskInSlices(deriveStrategyProgress(summaries), clock, { signal }),
  );
  if (!result) return <BusyMessage message="Adding up your hands" />;

  const { handCount, accuracy, evLostPer100, evLossTrend, cellRecords, habits } = result;
  if (handCount === 0 && cellRecords.size === 0) {
    return (
      <StatusMessage
        picture="trending-up"
        title="No hands played yet"
        message="Finish a session or a chart quiz to see what your mistakes cost and where you make them."
      >
        <Button
          label="Start practising"
          variant="primary"
          onPress={() => router.navigate('/setup')}
        />
      </StatusMessage>
    );
  }

  return (
    <>
      {handCount > 0 && (
        <FigureStrip>
          <LabelledFigure label="Hands" value={formatInteger(handCount)} />
          <LabelledFigure label="Accuracy" value={formatAccuracy(accuracy)} />
          <LabelledFigure
            label="Lost per 100"
            spokenLabel="Bets lost per 100 hands"
            value={evLostPer100 === null ? '–' : formatBets(evLostPer100)}
          />
        </FigureStrip>
      )}
      {evLossTrend.length > 0 && (
        <Panel heading="Cost of mistakes, in bets" gap="$sm">
          <TrendGraph
            title="EV lost per 100 hands"
            trend={evLossTrend}
            minExtent={EV_LOSS_EXTENT}
            formatValue={formatBets}
            formatTick={String}
          />
        </Panel>
      )}
      <HabitsPanel habits={habits} />
      <MissMapPanel cellRecords={cellRecords} />
    </>
  );
}
