import { useState, type ReactNode } from 'react';

import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { RunProgress } from '@/components/common/RunProgress';
import { Screen } from '@/components/common/Screen';
import { BusyMessage } from '@/components/common/StatusMessage';
import { HistoryLoadFailure } from '@/components/history/HistoryLoadFailure';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import type { HistoryState } from '@/stores/historyStore';

import { DrillProgressView } from './DrillProgressView';
import { StrategyProgressView } from './StrategyProgressView';

const VIEW_OPTIONS = listTileOptions({ strategy: 'Strategy', drills: 'Drills' });

/** Opens on the view that covers the newest session. */
function ProgressViews({
  summaries,
  revision,
}: Pick<HistoryState, 'summaries' | 'revision'>): ReactNode {
  const [view, setView] = useState(summaries.at(0)?.drill ? 'drills' : 'strategy');
  return (
    <>
      <ChoiceTiles
        label="Progress"
        isLabelHidden
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      {view === 'drills' ? (
        <DrillProgressView summaries={summaries} />
      ) : (
        <StrategyProgressView summaries={summaries} revision={revision} />
      )}
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const { summaries, status, loadedFraction, revision, loadSummaries } =
    useSessionSummaries(Infinity);
  return (
    <Screen title="Progress">
      {status === 'complete' && <ProgressViews summaries={summaries} revision={revision} />}
      {status === 'failed' && <HistoryLoadFailure onRetry={() => void loadSummaries(Infinity)} />}
      {(status === 'unloaded' || status === 'partial') && (
        <>
          <RunProgress label="Sessions read" progress={loadedFraction} />
          <BusyMessage message="Reading your sessions" />
        </>
      )}
    </Screen>
  );
}
