import type { ReactNode } from 'react';

import { ExactCardKeypad } from '@/components/cards/ExactCardKeypad';
import { enterCard } from '@/engine/calculator/holdemDraft';
import { getUsedCardCodes } from '@/engine/calculator/holdemInput';
import { formatCardCode, type SuitedCard } from '@/engine/cards/card';
import { isRankInDeck } from '@/engine/cards/deck';
import type { EquityInput } from '@/engine/holdem/equity';
import { useCalculator, useToasts } from '@/hooks/useStores';

export function DealKeypad({ input }: { readonly input: EquityInput }): ReactNode {
  const editHoldem = useCalculator((state) => state.editHoldem);
  const showToast = useToasts((state) => state.showToast);
  const { variant } = input;
  const usedCodes = getUsedCardCodes(input);

  function handlePressCard(card: SuitedCard): void {
    if (isRankInDeck(card.rank, variant)) editHoldem((draft) => enterCard(draft, card));
    else showToast('The Spanish deck has no 10s');
  }

  return (
    <ExactCardKeypad
      isCardExhausted={(card) => !isRankInDeck(card.rank, variant)}
      isCardInUse={(card) => usedCodes.has(formatCardCode(card))}
      onPressCard={handlePressCard}
    />
  );
}
