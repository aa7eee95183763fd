import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from 'tamagui';

import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';
import { CardRow } from '@/components/cards/CardRow';
import { Touchable } from '@/components/common/Touchable';
import { LabelText } from '@/components/common/Typography';
import type { Card } from '@/engine/cards/card';
import { describeCard } from '@/engine/text/cardLabels';
import { RADIUS, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

export interface HandSlotProps {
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
