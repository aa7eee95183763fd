import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGraphic } from '@/components/cards/CardGraphic';
import { TaggedCard } from '@/components/cards/CardRow';
import type { Card } from '@/engine/cards/card';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { SPACE } from '@/theme/metrics';

const SHORT_LAYOUT = { cardCount: 5, cardWidth: 50 };
const TALL_LAYOUT = { cardCount: 4, cardWidth: 72 };

interface RecentCardsProps {
  readonly cardsSeen: readonly Card[];
  /** "last" shows one card only, since a row of cards could be counted. */
  readonly display: 'tagged' | 'plain' | 'last';
}

/** The latest cards, newest on the right. With none, a face-down card. */
export function RecentCards({ cardsSeen, display }: RecentCardsProps): ReactNode {
  const { cardCount, cardWidth } = useIsTallWindow() ? TALL_LAYOUT : SHORT_LAYOUT;
  const cards = cardsSeen.slice(display === 'last' ? -1 : -cardCount);
  const firstIndex = cardsSeen.length - cards.length;
  const CardComponent = display === 'tagged' ? TaggedCard : CardGraphic;

  return (
    <View role="group" aria-label="Latest cards" style={styles.row}>
      {cards.length === 0 && <CardGraphic card={null} width={cardWidth} />}
      {cards.map((card, index) => (
        <CardComponent key={firstIndex + index} card={card} width={cardWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
