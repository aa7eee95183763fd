import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';
import { CardRow } from '@/components/cards/CardRow';
import { Glyph } from '@/components/common/Glyph';
import { Touchable } from '@/components/common/Touchable';
import { BodyText, CaptionText, FigureText } from '@/components/common/Typography';
import { RangeThumbnail } from '@/components/range/RangeThumbnail';
import { createDraftFromHand, getSavedMethod } from '@/engine/calculator/savedHand';
import type { Seat } from '@/engine/holdem/equity';
import { roundSeatEquities } from '@/engine/holdem/rounding';
import type { SavedEquity } from '@/engine/session/step';
import {
  describeCards,
  describePrecision,
  describeSeat,
  formatPercentPoints,
} from '@/engine/text/holdemLabels';
import { formatQuantity } from '@/engine/text/numbers';
import { VARIANT_LABELS } from '@/engine/text/presetLabels';
import { useStores } from '@/hooks/useStores';
import { SIZE, SPACE } from '@/theme/metrics';

const CARD_WIDTH = 28;

interface SavedSeatProps {
  readonly seat: Seat;
  readonly equityText: string;
}

function SavedSeat({ seat, equityText }: SavedSeatProps): ReactNode {
  return (
    <XStack alignItems="center" gap={6}>
      {seat.cards ? (
        <CardRow cards={seat.cards} cardWidth={CARD_WIDTH} gap={2} />
      ) : (
        <RangeThumbnail range={seat.range} size={CARD_WIDTH * CARD_ASPECT_RATIO} />
      )}
      <YStack>
        <FigureText color="$goldBright">{equityText}</FigureText>
        {seat.cards === null && (
          <CaptionText size="xs" maxWidth={72} numberOfLines={1}>
            {describeSeat(seat)}
          </CaptionText>
        )}
      </YStack>
    </XStack>
  );
}

/** A saved Hold'em hand, for use inside a Panel. A press reopens it in the calculator. */
export function SavedHandRow({ hand }: { readonly hand: SavedEquity }): ReactNode {
  const { calculator } = useStores();
  const { seats, board, dead, variant, result, note } = hand;
  const equityTexts = roundSeatEquities(result.perSeat).map(({ equityPercent }) =>
    formatPercentPoints(equityPercent),
  );
  const details = [
    describePrecision(result),
    dead.length > 0 && formatQuantity(dead.length, 'dead card'),
    variant !== 'std52' && VARIANT_LABELS[variant],
  ];
  const spokenParts = [
    'Open saved hand',
    ...seats.map((seat, seatIndex) => `${describeSeat(seat)}: ${equityTexts[seatIndex]}`),
    board.length > 0 && `Board: ${describeCards(board)}`,
    note,
  ];

  function reopenHand(): void {
    const { editHoldem, setOptions } = calculator.getState();
    editHoldem(() => createDraftFromHand(hand));
    setOptions({ game: 'holdem', method: getSavedMethod(hand) });
    router.dismissTo('/equity');
  }

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join('. ')}
      onPress={reopenHand}
      style={styles.row}
    >
      <YStack flex={1} gap="$sm">
        <XStack flexWrap="wrap" columnGap="$md" rowGap="$sm">
          {seats.map((seat, seatIndex) => (
            <SavedSeat key={seatIndex} seat={seat} equityText={equityTexts[seatIndex]} />
          ))}
        </XStack>
        {board.length > 0 && <CardRow cards={board} cardWidth={CARD_WIDTH} gap={2} />}
        {note !== '' && <BodyText size="sm">{note}</BodyText>}
        <CaptionText size="xs" color="$muted">
          {details.filter(Boolean).join(' · ')}
        </CaptionText>
      </YStack>
      <Glyph name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
