import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { HandSlot } from '@/components/blackjack/HandSlot';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { getHandTotal } from '@/engine/blackjack/hand';
import type { BlackjackDraft, BlackjackTarget } from '@/engine/calculator/blackjackDraft';
import { describeHandTotal } from '@/engine/text/blackjackLabels';

import { RemovedCards } from './RemovedCards';

const CARD_WIDTH = 36;
const CROWDED_CARD_WIDTH = 28;

interface BlackjackHandInputProps {
  readonly draft: BlackjackDraft;
  readonly canRemoveCards: boolean;
  onSelectTarget(target: BlackjackTarget): void;
}

export function BlackjackHandInput({
  draft,
  canRemoveCards,
  onSelectTarget,
}: BlackjackHandInputProps): ReactNode {
  const { playerCards, dealerUp, removedCards, target } = draft;
  const isCrowded = playerCards.length > 2;
  return (
    <FeltSurface padding="$xs" gap="$xs">
      <XStack role="radiogroup" aria-label="Next card goes to" gap="$xs">
        <HandSlot
          label={playerCards.length >= 2 ? `You · ${describeHandTotal(playerCards)}` : 'You'}
          cards={playerCards}
          cardWidth={isCrowded ? CROWDED_CARD_WIDTH : CARD_WIDTH}
          hasPlaceholder={!isCrowded && getHandTotal(playerCards).total < 21}
          isWide
          isSelected={target === 'player'}
          onPress={() => onSelectTarget('player')}
        />
        <HandSlot
          label="Dealer"
          cards={dealerUp ? [dealerUp] : []}
          cardWidth={CARD_WIDTH}
          hasPlaceholder={dealerUp === null}
          isSelected={target === 'dealer'}
          onPress={() => onSelectTarget('dealer')}
        />
        {canRemoveCards && (
          <HandSlot
            label={removedCards.length > 0 ? `${removedCards.length} removed` : 'Remove'}
            cards={removedCards.slice(-1)}
            cardWidth={CARD_WIDTH}
            hasPlaceholder={removedCards.length === 0}
            isSelected={target === 'removed'}
            onPress={() => onSelectTarget('removed')}
          />
        )}
      </XStack>
      {target === 'removed' && removedCards.length > 0 && <RemovedCards cards={removedCards} />}
    </FeltSurface>
  );
}
