import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CARD_ASPECT_RATIO, CardGraphic } from '@/components/cards/CardGraphic';
import { Glyph } from '@/components/common/Glyph';
import { Touchable } from '@/components/common/Touchable';
import {
  getAreaCards,
  isSameLocation,
  removeCardAt,
  type HoldemDraft,
} from '@/engine/calculator/holdemDraft';
import type { CardLocation, InputProblem } from '@/engine/holdem/validation';
import { describeCard } from '@/engine/text/cardLabels';
import { describeLocation } from '@/engine/text/holdemLabels';
import { useCalculator } from '@/hooks/useStores';
import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE, RADIUS, SIZE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

const CARD_WIDTH = 36;

export const SLOT_CARD_HEIGHT = CARD_WIDTH * CARD_ASPECT_RATIO;

export interface DraftProps {
  readonly draft: HoldemDraft;
  readonly errors: readonly InputProblem[];
}

interface CardSlotProps extends DraftProps {
  readonly location: CardLocation;
  /** Shown while the slot is empty. */
  readonly placeholder?: string;
}

/** A press selects the slot for the next card. A press on a selected card removes it. */
export function CardSlot({ draft, errors, location, placeholder }: CardSlotProps): ReactNode {
  const editHoldem = useCalculator((state) => state.editHoldem);
  const selectSlot = useCalculator((state) => state.selectSlot);
  const cards = getAreaCards(draft, location) ?? [];
  const card = cards.at(location.cardIndex);
  const isSelected = draft.cursor !== null && isSameLocation(draft.cursor, location);
  const error = errors.find((problem) =>
    problem.cards.some((other) => isSameLocation(other, location)),
  );
  const spokenParts = [
    card ? describeCard(card) : 'empty',
    error && (error.kind === 'duplicateCard' ? 'duplicate' : 'not in this deck'),
    isSelected && (card ? 'selected, press to remove' : 'selected'),
  ];

  function selectOrRemoveCard(): void {
    if (card && isSelected) editHoldem((current) => removeCardAt(current, location));
    else selectSlot({ ...location, cardIndex: Math.min(location.cardIndex, cards.length) });
  }

  return (
    <Touchable
      aria-label={`${describeLocation(location)}: ${spokenParts.filter(Boolean).join(', ')}`}
      onPress={selectOrRemoveCard}
      style={[styles.slot, error && styles.invalid, isSelected && styles.selected]}
    >
      {card ? (
        <CardGraphic card={card} width={CARD_WIDTH} />
      ) : (
        <View style={[styles.placeholder, isSelected && styles.selectedPlaceholder]}>
          <Text allowFontScaling={false} style={styles.placeholderText}>
            {placeholder}
          </Text>
        </View>
      )}
      {card && (isSelected || error) && (
        <View style={[styles.badge, !isSelected && styles.invalid]}>
          <Glyph name={isSelected ? 'x' : 'alert-triangle'} size={11} color="onGold" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    width: SIZE.touch,
    padding: 2,
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.goldBright },
  invalid: { borderColor: palette.negative, backgroundColor: palette.negative },
  placeholder: {
    height: SLOT_CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.goldBorder,
    backgroundColor: palette.shade,
  },
  selectedPlaceholder: { borderColor: 'transparent', backgroundColor: palette.goldFaint },
  placeholderText: { color: palette.text, fontFamily: FONT_FAMILY.body, fontSize: FONT_SIZE.xs },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: palette.goldBright,
  },
});
