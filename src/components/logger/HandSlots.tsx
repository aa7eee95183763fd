import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View, XStack, YStack } from 'tamagui';

import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';
import { CardRow } from '@/components/cards/CardRow';
import { Touchable } from '@/components/common/Touchable';
import { LabelText } from '@/components/common/Typography';
import type { Card } from '@/engine/cards/card';
import { listOpenRecipients, type LoggedHand } from '@/engine/session/loggedHand';
import { getCurrentHandIndex } from '@/engine/session/playerHands';
import type { CardRecipient } from '@/engine/session/step';
import { describeHandTotal } from '@/engine/text/blackjackLabels';
import { describeCard } from '@/engine/text/cardLabels';
import { useIsShortWindow, useIsTabletWindow, useIsTallWindow } from '@/hooks/useIsTallWindow';
import { RADIUS, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface HandSlotProps {
  readonly label: string;
  readonly cards: readonly Card[];
  readonly cardWidth: number;
  readonly hasPlaceholder: boolean;
  readonly isSelected: boolean;
  readonly isWide?: boolean;
  onPress(): void;
}

export function HandSlot({
  label,
  cards,
  cardWidth,
  hasPlaceholder,
  isSelected,
  isWide,
  onPress,
}: HandSlotProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={[label, ...cards.map(describeCard)].join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.slot, isWide && styles.wide, isSelected && styles.selected]}
    >
      <LabelText color={isSelected ? '$goldBright' : '$secondary'} letterSpacing={0.3}>
        {label}
      </LabelText>
      <CardRow cards={cards} cardWidth={cardWidth} justifyContent="center">
        {hasPlaceholder && (
          <View
            width={cardWidth}
            height={cardWidth * CARD_ASPECT_RATIO}
            borderRadius={4}
            borderWidth={1}
            borderStyle="dashed"
            borderColor={isSelected ? '$goldBright' : '$goldBorder'}
          />
        )}
      </CardRow>
    </Touchable>
  );
}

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
  const phoneWidth = useIsTallWindow() ? 62 : 50;
  const regularWidth = useIsTabletWindow() ? 100 : phoneWidth;
  const isShort = useIsShortWindow();
  const cardWidth = isShort ? 30 : regularWidth;
  // A longer hand shrinks to about the width of two cards, and then wraps.
  const slotCardCount = Math.min(Math.max(cards.length + Number(awaitsCard), 2), isShort ? 5 : 4);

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

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 6,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  wide: { flex: 1 },
  selected: { borderColor: palette.gold, backgroundColor: palette.shade },
});
