import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { GlyphButton } from '@/components/common/GlyphButton';
import { ToolButton } from '@/components/common/ToolButton';
import { Touchable } from '@/components/common/Touchable';
import { CaptionText } from '@/components/common/Typography';
import { RangeThumbnail } from '@/components/range/RangeThumbnail';
import { EMPTY_SEAT, isSameArea, removeSeat, setSeat } from '@/engine/calculator/holdemDraft';
import { MIN_SEATS } from '@/engine/holdem/equity';
import type { SeatPercentages } from '@/engine/holdem/rounding';
import { describeSeat, formatSeatName } from '@/engine/text/holdemLabels';
import { formatQuantity } from '@/engine/text/numbers';
import { useCalculator } from '@/hooks/useStores';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { CardSlot, SLOT_CARD_HEIGHT, type DraftProps } from './CardSlot';
import { SeatEquityBar } from './SeatEquityBar';

interface SeatRowProps extends DraftProps {
  readonly seatIndex: number;
  /** After the known cards are removed. */
  readonly comboCount: number;
  readonly percentages?: SeatPercentages;
}

export function SeatRow({
  draft,
  errors,
  seatIndex,
  comboCount,
  percentages,
}: SeatRowProps): ReactNode {
  const editHoldem = useCalculator((state) => state.editHoldem);
  const canRemove = draft.seats.length > MIN_SEATS;
  const seat = draft.seats[seatIndex];
  const name = formatSeatName(seatIndex);
  const area = { area: 'seat', seatIndex } as const;
  const hasError = errors.some(({ areas }) => areas.some((other) => isSameArea(other, area)));
  const isRange = seat.cards === null;
  const rangeText = [formatQuantity(comboCount, 'combo'), describeSeat(seat)]
    .filter(Boolean)
    .join(' · ');

  function openRangePicker(): void {
    router.navigate(`/range?seat=${seatIndex + 1}`);
  }

  function clearRange(): void {
    editHoldem((current) => setSeat(current, seatIndex, EMPTY_SEAT));
  }

  return (
    <View role="group" aria-label={name} style={[styles.seat, hasError && styles.invalid]}>
      <View style={styles.row}>
        {isRange ? (
          <Touchable
            aria-label={`Edit ${name} range: ${rangeText}`}
            onPress={openRangePicker}
            style={styles.range}
          >
            <RangeThumbnail range={seat.range} size={SLOT_CARD_HEIGHT} />
            <Glyph name="edit-2" size={16} />
          </Touchable>
        ) : (
          <>
            <CardSlot draft={draft} errors={errors} location={{ ...area, cardIndex: 0 }} />
            <CardSlot draft={draft} errors={errors} location={{ ...area, cardIndex: 1 }} />
          </>
        )}
        <SeatEquityBar name={name} percentages={percentages} />
        <View style={!canRemove && styles.lastTool}>
          <ToolButton
            glyph={isRange ? 'copy' : 'grid'}
            label={isRange ? 'Cards' : 'Range'}
            aria-label={`${isRange ? 'Cards' : 'Range'} for ${name}`}
            onPress={isRange ? clearRange : openRangePicker}
          />
        </View>
        {canRemove && (
          <GlyphButton
            glyph="x"
            label={`Remove ${name}`}
            color="muted"
            isPlain
            onPress={() => editHoldem((current) => removeSeat(current, seatIndex))}
          />
        )}
      </View>
      {isRange && (
        <CaptionText size="xs" numberOfLines={2} paddingHorizontal="$xs" paddingBottom="$xs">
          {rangeText}
        </CaptionText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  seat: {
    paddingLeft: SPACE.xs,
    paddingVertical: 3,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.panel,
  },
  invalid: { borderColor: palette.negative },
  row: { flexDirection: 'row', alignItems: 'center' },
  lastTool: { paddingHorizontal: 6 },
  range: {
    width: 2 * SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.xs,
  },
});
