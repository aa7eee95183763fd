import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGraphic } from '@/components/cards/CardGraphic';
import { TaggedCard } from '@/components/cards/CardRow';
import type { Card } from '@/engine/cards/card';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { SPACE } from '@/theme/metrics';

const LAYOUTS = {
  short: { cardCount: 6, cardWidth: 40 },
  medium: { cardCount: 5, cardWidth: 50 },
  tall: { cardCount: 4, cardWidth: 72 },
  tablet: { cardCount: 4, cardWidth: 116 },
} as const;

interface RecentCardsProps {
  readonly cardsSeen: readonly Card[];
  /** "last" shows one card only, since a row of cards could be counted. */
  readonly display: 'tagged' | 'plain' | 'last';
  /** Shown after the last card. */
  readonly children?: ReactNode;
}

/** The latest cards, newest on the right. With none, a face-down card. */
export function RecentCards({ cardsSeen, display, children }: RecentCardsProps): ReactNode {
  const { cardCount, cardWidth } = LAYOUTS[useWindowSizeClass()];
  const cards = cardsSeen.slice(display === 'last' ? -1 : -cardCount);
  const firstIndex = cardsSeen.length - cards.length;
  const CardComponent = display === 'tagged' ? TaggedCard : CardGraphic;

  return (
    <View role="group" aria-label="Latest cards" style={styles.row}>
      {cards.length === 0 && <CardGraphic card={null} width={cardWidth} />}
      {cards.map((card, index) => (
        <CardComponent key={firstIndex + index} card={card} width={cardWidth} />
      ))}
      {children && <View style={styles.accessory}>{children}</View>}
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
  accessory: { maxWidth: 200, marginLeft: SPACE.md },
});
