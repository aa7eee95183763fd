import type { ReactNode } from 'react';

import { CardRow } from '@/components/cards/CardRow';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { LabelledFigure, FigureStrip, getSignColor } from '@/components/common/FigureStrip';
import { HeadingText, StrongText } from '@/components/common/Typography';
import type { GradedCount, LoadedSession } from '@/engine/session/sessionState';
import { getCountRecap } from '@/engine/table/countRecap';
import { describeCountCheck } from '@/engine/text/blackjackLabels';
import { formatWithSign } from '@/engine/text/numbers';

interface CountRecapSheetProps {
  readonly active: LoadedSession;
  readonly check: GradedCount;
  readonly isOpen: boolean;
  onClose(): void;
}

/** Explains a wrong count. */
export function CountRecapSheet({
  active,
  check,
  isOpen,
  onClose,
}: CountRecapSheetProps): ReactNode {
  const { origin, startCount, cards } = getCountRecap(active, check);
  return (
    <BottomSheet
      title="Recount"
      isOpen={isOpen}
      footer={<Button label="Carry on" variant="primary" onPress={onClose} />}
      onClose={onClose}
    >
      <StrongText role="alert" color="$negative">
        {describeCountCheck(check)}
      </StrongText>
      <FigureStrip>
        <LabelledFigure label="Before" value={formatWithSign(startCount)} />
        <LabelledFigure
          label="These cards"
          value={formatWithSign(check.actualCount - startCount)}
        />
        <LabelledFigure
          label="Count now"
          value={formatWithSign(check.actualCount)}
          color={getSignColor(check.actualCount)}
        />
      </FigureStrip>
      <HeadingText>
        {origin === 'shuffle' ? 'Cards since the shuffle' : 'Cards since your last right count'}
      </HeadingText>
      <FeltSurface padding="$md">
        <CardRow cards={cards} cardWidth={38} hasTags />
      </FeltSurface>
    </BottomSheet>
  );
}
