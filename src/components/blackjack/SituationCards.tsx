import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { CardGraphic } from '@/components/cards/CardGraphic';
import { CardRow } from '@/components/cards/CardRow';
import { CaptionText } from '@/components/common/Typography';
import type { Situation } from '@/engine/blackjack/actions';

interface SituationCardsProps {
  readonly situation: Situation;
  readonly cardWidth?: number;
}

/** The player's cards against the up card, on one line. */
export function SituationCards({ situation, cardWidth = 28 }: SituationCardsProps): ReactNode {
  return (
    <XStack flexShrink={1} alignItems="center" gap="$sm">
      <CardRow cards={situation.playerCards} cardWidth={cardWidth} />
      <CaptionText>v</CaptionText>
      <CardGraphic card={situation.dealerUp} width={cardWidth} />
    </XStack>
  );
}
