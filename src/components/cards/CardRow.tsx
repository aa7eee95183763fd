import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { XStack, type XStackProps } from 'tamagui';

import { getSignColor } from '@/components/common/FigureStrip';
import { PlainFigureText } from '@/components/common/PlainFigureText';
import type { Card } from '@/engine/cards/card';
import { getHiLoTag } from '@/engine/counting/counts';
import { formatWithSign } from '@/engine/text/numbers';
import { palette } from '@/theme/palette';

import { CardGraphic } from './CardGraphic';

interface TaggedCardProps {
  readonly card: Card;
  readonly width: number;
}

/** A card above its Hi-Lo tag, in the tag's colour. */
export function TaggedCard({ card, width }: TaggedCardProps): ReactNode {
  const tag = getHiLoTag(card);
  return (
    <View>
      <CardGraphic card={card} width={width} />
      <View style={[styles.tag, { backgroundColor: palette[getSignColor(tag)] }]}>
        <PlainFigureText size="xs" color="onGold" value={formatWithSign(tag)} />
      </View>
    </View>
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

const styles = StyleSheet.create({ tag: { marginTop: 2, alignItems: 'center', borderRadius: 4 } });
