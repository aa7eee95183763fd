import { useState, type ReactNode } from 'react';

import { LabelledFigure, getSignColor } from '@/components/common/FigureStrip';
import { getShoeTrueCount, type TrackedShoe } from '@/engine/session/sessionState';
import { formatWithSign, formatTrueCount } from '@/engine/text/numbers';
import { usePreferences } from '@/hooks/useStores';

interface CountFiguresProps {
  readonly shoe: TrackedShoe;
  readonly isCountHidden: boolean;
}

/** The running count, and the true count that a tap reveals. They go inside a FigureStrip. */
export function CountFigures({ shoe, isCountHidden }: CountFiguresProps): ReactNode {
  const showTrueCount = usePreferences((state) => state.showTrueCount);
  const [isRevealed, setIsRevealed] = useState(showTrueCount);
  const trueCount = isRevealed && !isCountHidden ? getShoeTrueCount(shoe) : null;

  return (
    <>
      <LabelledFigure
        label="Running"
        spokenLabel="Running count"
        value={isCountHidden ? null : formatWithSign(shoe.runningCount)}
        color={getSignColor(shoe.runningCount)}
      />
      <LabelledFigure
        label="True"
        spokenLabel="True count"
        value={trueCount === null ? null : formatTrueCount(trueCount)}
        color={getSignColor(trueCount ?? 0)}
        onPress={isCountHidden ? undefined : () => setIsRevealed(!isRevealed)}
      />
    </>
  );
}
