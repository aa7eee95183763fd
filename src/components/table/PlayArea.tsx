import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BlackjackRules } from '@/engine/blackjack/rules';
import type { Round } from '@/engine/table/round';
import type { PeekResult } from '@/engine/table/tableView';
import { useFontScale } from '@/hooks/useFontScale';
import { SIZE, SPACE } from '@/theme/metrics';

import { FeltCards, type PositionedHand } from './FeltCards';
import { getDealerFeltHand, listPlayerFeltHands } from './feltHands';
import { getMinFeltHeight, layOutFelt, type FeltOptions } from './feltLayout';
import { FeltLettering } from './FeltLettering';
import { HandLabel } from './HandLabel';
import type { Box, Size } from './handLayout';

const LABEL_HEIGHT = 20;
/** The centres of the tray and the shoe, from the top corners of the play area. */
const CORNER_OFFSET = { x: 20, y: -34 } as const;

interface PlayAreaProps {
  readonly rules: BlackjackRules;
  readonly round: Round;
  readonly roundNumber: number;
  readonly discardedRound: Round | null;
  readonly peekResult: PeekResult | null;
  readonly hasTags: boolean;
  readonly isDealing: boolean;
  /** Shown between the dealer and the spots. */
  readonly notice: ReactNode;
}

function layOutRound(
  round: Round,
  peekResult: PeekResult | null,
  options: FeltOptions,
  fields: Pick<PositionedHand, 'roundNumber' | 'isDiscarded'>,
): { band: Box; hands: PositionedHand[] } {
  const dealerHand = getDealerFeltHand(round, peekResult);
  const playerHands = listPlayerFeltHands(round);
  const cardCounts = playerHands.map((hand) => hand.cards.length);
  const layout = layOutFelt(dealerHand.cards.length, cardCounts, options);
  return {
    band: layout.band,
    hands: [
      { ...dealerHand, ...layout.dealer, ...fields },
      ...playerHands.map((hand, index) => ({ ...hand, ...layout.hands[index], ...fields })),
    ],
  };
}

function SizedPlayArea(props: PlayAreaProps & FeltOptions): ReactNode {
  const { rules, round, roundNumber, discardedRound, hasTags, isDealing, notice, width } = props;
  const { band, hands } = layOutRound(round, props.peekResult, props, {
    roundNumber,
    isDiscarded: false,
  });
  const discardedHands = discardedRound
    ? layOutRound(discardedRound, null, props, { roundNumber: roundNumber - 1, isDiscarded: true })
        .hands
    : [];
  const hasSeveralHands = round.spots.flat().length > 1;

  return (
    <>
      <View style={[styles.band, { top: band.y, height: band.height }]}>
        <FeltLettering rules={rules} hasText={!notice} />
      </View>
      {hands.map((hand) => (
        <HandLabel
          key={hand.name}
          hand={hand}
          height={props.labelHeight}
          isHighlighted={hand.hasTurn && !isDealing}
          isFramed={hand.hasTurn && hasSeveralHands}
        />
      ))}
      <FeltCards
        hands={[...discardedHands, ...hands]}
        hasTags={hasTags}
        shoeCenter={{ ...CORNER_OFFSET, x: width - CORNER_OFFSET.x }}
        trayCenter={CORNER_OFFSET}
      />
      <View style={[styles.band, { top: band.y, height: band.height }]}>{notice}</View>
    </>
  );
}

/** The dealer's hand above the spots, scaled to the space available. */
export function PlayArea(props: PlayAreaProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const [noticeHeight, setNoticeHeight] = useState<number>(SIZE.touch);
  const labelHeight = LABEL_HEIGHT * Math.max(useFontScale(), 1);
  const minHeight = getMinFeltHeight(props.round.spots.flat().length, labelHeight, noticeHeight);
  const measuredNotice = props.notice && (
    <View
      style={styles.notice}
      onLayout={({ nativeEvent: { layout } }) =>
        setNoticeHeight(Math.max(layout.height, SIZE.touch))
      }
    >
      {props.notice}
    </View>
  );

  return (
    <View
      role="group"
      aria-label="Table"
      style={{ flexGrow: 1, marginTop: SPACE.xs, minHeight }}
      onLayout={({ nativeEvent: { layout } }) => {
        // On web, a screen that another one covers is measured as empty.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && (
        <SizedPlayArea
          {...props}
          {...size}
          labelHeight={labelHeight}
          notice={measuredNotice}
          noticeHeight={noticeHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the band's current height does not limit the measurement.
  notice: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
