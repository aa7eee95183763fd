import type { ReactNode } from 'react';

import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import type { SessionSummary } from '@/engine/session/summary';
import { formatAccuracy, formatInteger } from '@/engine/text/numbers';

import { formatErrorEv } from './errorEvText';

export function SessionFigures({ summary }: { readonly summary: SessionSummary }): ReactNode {
  return (
    <FigureStrip>
      <LabelledFigure label="Cards" value={formatInteger(summary.cardCount)} />
      <LabelledFigure label="Hands" value={formatInteger(summary.handCount)} />
      {summary.game === 'blackjack' && (
        <>
          <LabelledFigure label="Accuracy" value={formatAccuracy(summary.accuracy)} />
          <LabelledFigure
            label="Error EV"
            value={formatErrorEv(summary)}
            color={summary.errorEv > 0 ? 'negative' : 'text'}
          />
        </>
      )}
    </FigureStrip>
  );
}
