import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';
import { FeltSurface } from '@/components/cards/FeltSurface';
import type { Situation } from '@/engine/blackjack/actions';
import { SIZE } from '@/theme/metrics';

import { FEEDBACK_HEIGHT } from './AnswerFeedback';
import { LabelledCards } from './LabelledCards';
import { useStageSize } from './useStageSize';

/** Two labels and the gaps around the two rows. */
const SPACING_HEIGHT = 96;

interface HandStageProps {
  readonly situation: Situation;
  /** Shown beside the dealer's card. */
  readonly children?: ReactNode;
}

export function HandStage({ situation, children }: HandStageProps): ReactNode {
  const { width, height } = useStageSize(FEEDBACK_HEIGHT + SIZE.touch + SPACING_HEIGHT);
  const cardWidth = Math.min(width / 3.2, height / 2 / CARD_ASPECT_RATIO);

  return (
    <FeltSurface
      flexGrow={1}
      alignItems="center"
      justifyContent="space-evenly"
      gap="$sm"
      padding="$sm"
    >
      <XStack alignItems="center" gap="$xl">
        <LabelledCards label="Dealer" cards={[situation.dealerUp]} cardWidth={cardWidth} />
        {children}
      </XStack>
      <LabelledCards label="Your hand" cards={situation.playerCards} cardWidth={cardWidth} />
    </FeltSurface>
  );
}
