import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findQuizCell } from '@/engine/drills/chartQuiz';
import { DRILL_KINDS, type DrillKind } from '@/engine/drills/drillResult';

import { CardRecallView } from './views/CardRecallView';
import { ChartQuizView } from './views/ChartQuizView';
import { CountDealView } from './views/CountDealView';
import { DeviationQuizView } from './views/DeviationQuizView';
import { EquityGuessView } from './views/EquityGuessView';
import { TrayQuizView } from './views/TrayQuizView';

interface DrillKindScreenProps {
  readonly kind: string;
  /** Starts the chart quiz on this cell at once. An unknown key is ignored. */
  readonly cellKey?: string;
}

export function DrillKindScreen({ kind, cellKey }: DrillKindScreenProps): ReactNode {
  const views: Record<DrillKind, ReactNode> = {
    countdeck: <CountDealView key={kind} kind="countdeck" />,
    pairs: <CountDealView key={kind} kind="pairs" />,
    chartquiz: <ChartQuizView key={cellKey} initialCell={findQuizCell(cellKey)} />,
    truecount: <TrayQuizView />,
    indexplays: <DeviationQuizView />,
    recall: <CardRecallView />,
    equityguess: <EquityGuessView />,
  };
  const drillKind = DRILL_KINDS.find((candidate) => candidate === kind);
  return drillKind ? views[drillKind] : <NotFoundScreen title="Drill not found" />;
}
