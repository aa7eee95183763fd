import type { ReactNode } from 'react';

import { CardRow } from '@/components/cards/CardRow';
import { Panel } from '@/components/common/Panel';
import { CaptionText } from '@/components/common/Typography';
import type { Card } from '@/engine/cards/card';
import { sumHiLoTags } from '@/engine/counting/counts';
import { formatWithSign } from '@/engine/text/numbers';

interface HeldBackPanelProps {
  readonly cards: readonly Card[];
  /** The running count of the dealt cards. */
  readonly finalCount: number;
}

export function HeldBackPanel({ cards, finalCount }: HeldBackPanelProps): ReactNode {
  const tagSum = sumHiLoTags(cards);
  return (
    <Panel heading="Held back">
      <CaptionText>
        These {cards.length} cards were not dealt. They count {formatWithSign(tagSum)}, so all the
        cards together come to {formatWithSign(finalCount + tagSum)}.
      </CaptionText>
      <CardRow role="group" aria-label="Held-back cards" cards={cards} cardWidth={32} hasTags />
    </Panel>
  );
}
