import type { ReactNode } from 'react';
import { XStack, YStack, type XStackProps } from 'tamagui';

import { getSignColor } from '@/components/common/FigureStrip';
import { FigureText } from '@/components/common/Typography';
import type { Card } from '@/engine/cards/card';
import { getHiLoTag } from '@/engine/counting/counts';
import { formatSigned } from '@/engine/text/numbers';

import { CardGraphic } from './CardGraphic';

interface TaggedCardProps {
  readonly card: Card;
  readonly width: number;
}

/** A card above its Hi-Lo tag, in the tag's colour. */
export function TaggedCard({ card, width }: TaggedCardProps): ReactNode {
  const tag = getHiLoTag(card);
  return (
    <YStack gap={2}>
      <CardGraphic card={card} width={width} />
      <YStack borderRadius={4} alignItems="center" backgroundColor={`$${getSignColor(tag)}`}>
        <FigureText size="xs" color="$onGold">
          {formatSigned(tag)}
        </FigureText>
      </YStack>
    </YStack>
  );
}

interface CardRowProps extends XStackProps {
  readonly cards: readonly Card[];
  readonly cardWidth: number;
  readonly hasTags?: boolean;
}

/** Cards side by side, wrapping onto further lines. `children` follow the last card. */
export function CardRow({
  cards,
  cardWidth,
  hasTags,
  children,
  ...props
}: CardRowProps): ReactNode {
  const CardComponent = hasTags ? TaggedCard : CardGraphic;
  return (
    <XStack flexWrap="wrap" flexShrink={1} gap="$xs" {...props}>
      {cards.map((card, index) => (
        <CardComponent key={index} card={card} width={cardWidth} />
      ))}
      {children}
    </XStack>
  );
}
