import type { ReactNode } from 'react';

import { ActionEvList } from '@/components/blackjack/ActionEvList';
import { EstimateNotice } from '@/components/blackjack/EstimateNotice';
import { LabelledFigure, FigureStrip, getSignColor } from '@/components/common/FigureStrip';
import { Panel } from '@/components/common/Panel';
import { BusyMessage } from '@/components/common/StatusMessage';
import type { BlackjackInput } from '@/engine/blackjack/evaluation';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';
import { rankActionEvs } from '@/engine/text/chartExplanation';
import { formatChance, formatEv } from '@/engine/text/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBlackjackEvaluation } from '@/hooks/useBlackjackFigures';

import { DealerTotalsPanel } from './DealerTotalsPanel';

export function DecisionFigures({ input }: { readonly input: BlackjackInput }): ReactNode {
  const evaluation = useBlackjackEvaluation(input);
  const best = evaluation?.kind === 'exact' ? rankActionEvs(evaluation.actionEvs)[0] : null;
  useAnnouncement(best && `Best play: ${CHOICE_LABELS[best.action]}`);
  if (evaluation === null) return <BusyMessage message="Working out each play" />;

  const { chartAction, bustChance } = evaluation;
  const action = best?.action ?? chartAction;
  const figures = evaluation.kind === 'exact' ? evaluation : evaluation.partial;
  return (
    <>
      <FigureStrip>
        <LabelledFigure
          label={best ? 'Best play' : 'Chart play'}
          value={CHOICE_LABELS[action]}
          color={action}
        />
        {best && (
          <LabelledFigure label="EV" value={formatEv(best.ev)} color={getSignColor(best.ev)} />
        )}
        <LabelledFigure label="Bust if you hit" value={formatChance(bustChance)} />
      </FigureStrip>
      {evaluation.kind === 'estimated' && <EstimateNotice reason={evaluation.reason} />}
      {figures && rankActionEvs(figures.actionEvs).length > 0 && (
        <Panel heading={best ? 'EV of each play' : 'Plays that can be finished'} gap="$xs">
          <ActionEvList
            actionEvs={figures.actionEvs}
            chartAction={chartAction}
            isBeforePeek={evaluation.kind === 'exact' && evaluation.isBeforePeek}
          />
        </Panel>
      )}
      {figures && <DealerTotalsPanel dealer={figures.dealer} />}
    </>
  );
}
