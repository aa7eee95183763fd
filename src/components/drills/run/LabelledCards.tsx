import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { CardGraphic } from '@/components/cards/CardGraphic';
import { CardRow } from '@/components/cards/CardRow';
import { LabelText } from '@/components/common/Typography';
import type { Card } from '@/engine/cards/card';

interface LabelledCardsProps {
  readonly label: string;
  readonly cards: readonly Card[];
  readonly cardWidth: number;
  /** Face-down cards fill the row up to this many. */
  readonly slotCount?: number;
}

export function LabelledCards({
  label,
  cards,
  cardWidth,
  slotCount = cards.length,
}: LabelledCardsProps): ReactNode {
  return (
    <YStack role="group" aria-label={label} alignItems="center" gap="$xs">
      <LabelText color="$secondary">{label}</LabelText>
      <CardRow cards={cards} cardWidth={cardWidth} justifyContent="center">
        {Array.from({ length: slotCount - cards.length }, (_, index) => (
          <CardGraphic key={index} card={null} width={cardWidth} />
        ))}
      </CardRow>
    </YStack>
  );
}
