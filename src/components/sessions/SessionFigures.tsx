import type { ReactNode } from 'react';

import { Figure, FigureStrip } from '@/components/common/FigureStrip';
import type { SessionSummary } from '@/engine/session/summary';
import { formatAccuracy, formatEvMagnitude, formatInteger } from '@/engine/text/numbers';

export function SessionFigures({ summary }: { readonly summary: SessionSummary }): ReactNode {
  return (
    <FigureStrip>
      <Figure label="Cards" value={formatInteger(summary.cardCount)} />
      <Figure label="Hands" value={formatInteger(summary.handCount)} />
      {summary.game === 'blackjack' && (
        <>
          <Figure label="Accuracy" value={formatAccuracy(summary.accuracy)} />
          <Figure
            label="Error EV"
            value={formatEvMagnitude(summary.errorEv)}
            color={summary.errorEv > 0 ? 'negative' : 'text'}
          />
        </>
      )}
    </FigureStrip>
  );
}
