import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BlackjackRules } from '@/engine/blackjack/rules';
import type { Round } from '@/engine/table/round';
import { MAX_FONT_SCALE, SPACE } from '@/theme/metrics';

import { FeltCards, type PlacedHand } from './FeltCards';
import { getDealerFeltHand, listPlayerFeltHands } from './feltHands';
import { layOutFelt, type Box, type LayoutOptions, type Size } from './feltLayout';
import { FeltLettering } from './FeltLettering';
import { HandLabel } from './HandLabel';

const LABEL_HEIGHT = 20;
const MIN_HEIGHT = 256;
/** The centres of the tray and the shoe, from the top corners of the play area. */
const CORNER_OFFSET = { x: 20, y: -34 } as const;

interface PlayAreaProps {
  readonly rules: BlackjackRules;
  readonly round: Round;
  readonly roundNumber: number;
  readonly discardedRound: Round | null;
  readonly hasTags: boolean;
  readonly isDealing: boolean;
  /** Shown between the dealer and the spots. */
  readonly notice: ReactNode;
}

function placeRound(
  round: Round,
  options: LayoutOptions,
  fields: Pick<PlacedHand, 'roundNumber' | 'isDiscarded'>,
): { band: Box; hands: PlacedHand[] } {
  const dealerHand = getDealerFeltHand(round);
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

function SizedPlayArea(props: PlayAreaProps & LayoutOptions): ReactNode {
  const { rules, round, roundNumber, discardedRound, hasTags, isDealing, notice, width } = props;
  const { band, hands } = placeRound(round, props, { roundNumber, isDiscarded: false });
  const discardedHands = discardedRound
    ? placeRound(discardedRound, props, { roundNumber: roundNumber - 1, isDiscarded: true }).hands
    : [];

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
  const textScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);

  return (
    <View
      role="group"
      aria-label="Table"
      style={{ flexGrow: 1, marginTop: SPACE.xs, minHeight: MIN_HEIGHT * textScale }}
      onLayout={({ nativeEvent: { layout } }) => {
        // On web, a screen that another one covers is measured as empty.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedPlayArea {...props} {...size} labelHeight={LABEL_HEIGHT * textScale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
