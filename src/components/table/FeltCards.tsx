import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CARD_ASPECT_RATIO, CardGraphic } from '@/components/cards/CardGraphic';
import { getSignColor } from '@/components/common/FigureStrip';
import { DealtCardMotion, type CardPose } from '@/components/motion/DealtCardMotion';
import type { Card } from '@/engine/cards/card';
import { getHiLoTag } from '@/engine/counting/counts';
import { formatWithSign } from '@/engine/text/numbers';
import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE, RADIUS } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import type { FeltHand } from './feltHands';
import type { Box, HandLayout, Point } from './handLayout';

/** The hole card is part of the same step as the last player card, and follows it. */
const HOLE_CARD_DELAY_MS = 130;

export interface PositionedHand extends FeltHand, HandLayout {
  readonly roundNumber: number;
  readonly isDiscarded: boolean;
}

interface FeltCardsProps {
  readonly hands: readonly PositionedHand[];
  readonly hasTags: boolean;
  readonly shoeCenter: Point;
  readonly trayCenter: Point;
}

function HiLoBadge({ card, box }: { readonly card: Card; readonly box: Box }): ReactNode {
  const tag = getHiLoTag(card);
  const { x: left, y: top, width, height } = box;
  const badgeStyle = { left, top, width, height, backgroundColor: palette[getSignColor(tag)] };
  return (
    <View style={[styles.badge, badgeStyle]}>
      <Text
        allowFontScaling={false}
        style={[
          styles.tag,
          { fontSize: Math.min(height * 0.85, FONT_SIZE.xs), lineHeight: height },
        ]}
      >
        {formatWithSign(tag)}
      </Text>
    </View>
  );
}

function getOffTablePose(center: Point, cardWidth: number): CardPose {
  const cardHeight = cardWidth * CARD_ASPECT_RATIO;
  return { x: center.x - cardWidth / 2, y: center.y - cardHeight / 2, isOnTable: false };
}

/** All cards share one parent, so that a split slides a card across. `HandLabel` speaks for them. */
export function FeltCards({ hands, hasTags, shoeCenter, trayCenter }: FeltCardsProps): ReactNode {
  return (
    <View aria-hidden style={styles.layer}>
      {hands.flatMap(({ cards, cardLayouts, cardWidth, roundNumber, isDiscarded }) =>
        cards.map(({ key, card }, index) => (
          <DealtCardMotion
            key={`${roundNumber}-${key}`}
            {...(isDiscarded
              ? getOffTablePose(trayCenter, cardWidth)
              : { x: cardLayouts[index].x, y: cardLayouts[index].y, isOnTable: true })}
            origin={getOffTablePose(shoeCenter, cardWidth)}
            isFaceUp={card !== null}
            delayMs={card === null ? HOLE_CARD_DELAY_MS : 0}
          >
            <View style={[styles.shadow, { borderRadius: cardWidth / 10 }]}>
              <CardGraphic card={card} width={cardWidth} />
            </View>
            {hasTags && card && <HiLoBadge card={card} box={cardLayouts[index].tag} />}
          </DealtCardMotion>
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  shadow: { boxShadow: `-1px 2px 5px ${palette.shade}` },
  badge: { position: 'absolute', borderRadius: RADIUS.pill, alignItems: 'center' },
  tag: { fontFamily: FONT_FAMILY.strong, color: palette.onGold, includeFontPadding: false },
});
