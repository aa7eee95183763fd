import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { HandSlot, type HandSlotProps } from '@/components/blackjack/HandSlot';
import { clampValue } from '@/engine/math/arithmetic';
import { listOpenRecipients, type LoggedHand } from '@/engine/session/loggedHand';
import { getCurrentHandIndex } from '@/engine/session/playerHands';
import type { CardRecipient } from '@/engine/session/step';
import { describeHandTotal } from '@/engine/text/blackjackLabels';
import { useWindowSizeClass, type WindowSizeClass } from '@/hooks/useWindowSizeClass';

const REGULAR_CARD_WIDTHS: Readonly<Record<WindowSizeClass, number>> = {
  short: 50,
  medium: 50,
  tall: 62,
  tablet: 100,
};

interface HandSlotsProps {
  readonly hand: LoggedHand;
  readonly recipient: CardRecipient;
  onSelectRecipient(recipient: CardRecipient): void;
}

/** The hand being entered. The outlined slot takes the next card; a tap moves the outline. */
export function HandSlots({ hand, recipient, onSelectRecipient }: HandSlotsProps): ReactNode {
  const { playerHands, dealerUp, otherCards } = hand;
  const currentIndex = getCurrentHandIndex(playerHands);
  const handIndex = currentIndex === -1 ? playerHands.length - 1 : currentIndex;
  const { cards } = playerHands[handIndex];
  const owner = playerHands.length > 1 ? `Hand ${handIndex + 1} of ${playerHands.length}` : 'You';
  const awaitsCard = listOpenRecipients(hand).includes('player');
  const sizeClass = useWindowSizeClass();
  const regularWidth = REGULAR_CARD_WIDTHS[sizeClass];
  const isShort = sizeClass === 'short';
  const cardWidth = isShort ? 30 : regularWidth;
  // A longer hand shrinks to about the width of two cards, and then wraps.
  const slotCardCount = clampValue(cards.length + Number(awaitsCard), 2, isShort ? 5 : 4);

  function getSelectionProps(slot: CardRecipient): Pick<HandSlotProps, 'isSelected' | 'onPress'> {
    return { isSelected: recipient === slot, onPress: () => onSelectRecipient(slot) };
  }

  return (
    <YStack flexGrow={1} justifyContent="center">
      <XStack role="radiogroup" aria-label="Next card goes to" gap="$xs">
        <HandSlot
          label={cards.length >= 2 ? `${owner} · ${describeHandTotal(cards)}` : owner}
          cards={cards}
          cardWidth={Math.min(cardWidth, (2.2 * regularWidth) / slotCardCount)}
          hasPlaceholder={awaitsCard}
          isWide
          {...getSelectionProps('player')}
        />
        <HandSlot
          label="Dealer"
          cards={dealerUp ? [dealerUp] : []}
          cardWidth={cardWidth}
          hasPlaceholder={!dealerUp}
          {...getSelectionProps('dealer')}
        />
        <HandSlot
          label="Others"
          cards={otherCards.slice(-1)}
          cardWidth={cardWidth}
          hasPlaceholder={otherCards.length === 0}
          {...getSelectionProps('other')}
        />
      </XStack>
    </YStack>
  );
}
