import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGraphic } from '@/components/cards/CardGraphic';
import { TaggedCard } from '@/components/cards/CardRow';
import type { Card } from '@/engine/cards/card';
import { SPACE } from '@/theme/metrics';

const VISIBLE_CARD_COUNT = 6;
const CARD_WIDTH = 42;

interface RecentCardsProps {
  readonly cardsSeen: readonly Card[];
  /** "last" shows one card only, since a row of cards could be counted. */
  readonly display: 'tagged' | 'plain' | 'last';
}

/** The latest cards, newest on the right. With none, a face-down card. */
export function RecentCards({ cardsSeen, display }: RecentCardsProps): ReactNode {
  const cards = cardsSeen.slice(display === 'last' ? -1 : -VISIBLE_CARD_COUNT);
  const firstIndex = cardsSeen.length - cards.length;
  const CardComponent = display === 'tagged' ? TaggedCard : CardGraphic;

  return (
    <View role="group" aria-label="Latest cards" style={styles.row}>
      {cards.length === 0 && <CardGraphic card={null} width={CARD_WIDTH} />}
      {cards.map((card, index) => (
        <CardComponent key={firstIndex + index} card={card} width={CARD_WIDTH} />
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
