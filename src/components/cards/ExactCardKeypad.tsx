import { memo, useRef, type ReactNode } from 'react';

import { SUITS, type Rank, type SuitedCard } from '@/engine/cards/card';
import { describeCard } from '@/engine/text/cardLabels';
import { useKeyPress } from '@/hooks/useKeyPress';

import { DeckCellIndex, DeckGrid, deckGridStyles } from './DeckGrid';
import { findRankForKey } from './RankKeypad';
import { SupplyKey } from './SupplyKey';

interface ExactCardKeypadProps {
  isCardExhausted(card: SuitedCard): boolean;
  /** A card in use is greyed out but stays enabled. */
  isCardInUse?(card: SuitedCard): boolean;
  /** Also called for an exhausted card. */
  onPressCard(card: SuitedCard): void;
}

interface CardKeyProps extends Pick<ExactCardKeypadProps, 'onPressCard'> {
  readonly card: SuitedCard;
  readonly isExhausted: boolean;
  readonly isInUse?: boolean;
}

/** On a hardware keyboard, a rank key followed by a suit key enters a card. */
function useTypedCard(onCard: (card: SuitedCard) => void): void {
  const typedRank = useRef<Rank | undefined>(undefined);
  useKeyPress((key) => {
    const rank = typedRank.current;
    const suit = SUITS.find((candidate) => candidate === key);
    typedRank.current = findRankForKey(key);
    if (!rank || !suit) return typedRank.current !== undefined;
    onCard({ rank, suit });
    return true;
  });
}

const CardKey = memo(function CardKey({ card, isExhausted, isInUse, onPressCard }: CardKeyProps) {
  return (
    <SupplyKey
      label={isInUse ? `${describeCard(card)}, in use` : describeCard(card)}
      isExhausted={isExhausted}
      onPress={() => onPressCard(card)}
      style={[deckGridStyles.cell, isInUse && deckGridStyles.usedCell]}
    >
      <DeckCellIndex card={card} color={isInUse ? 'neutral' : undefined} />
    </SupplyKey>
  );
});

export function ExactCardKeypad({
  isCardExhausted,
  isCardInUse,
  onPressCard,
}: ExactCardKeypadProps): ReactNode {
  useTypedCard(onPressCard);
  return (
    <DeckGrid
      label="Card keypad"
      renderCell={(card) => (
        <CardKey
          card={card}
          isExhausted={isCardExhausted(card)}
          isInUse={isCardInUse?.(card)}
          onPressCard={onPressCard}
        />
      )}
    />
  );
}
