import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';
import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE, MAX_FONT_SCALE, RADIUS, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import type { PositionedHand } from './FeltCards';
import { describeFeltHand } from './feltHands';

const MIN_WIDE_FRAME_WIDTH = 90;

interface HandLabelProps {
  readonly hand: PositionedHand;
  readonly height: number;
  readonly isHighlighted: boolean;
  /** Outlines the cards, to distinguish the hand in play from the others. */
  readonly isFramed: boolean;
}

/** The total below a hand, or its outline before the deal. Screen readers get the whole hand. */
export function HandLabel({ hand, height, isHighlighted, isFramed }: HandLabelProps): ReactNode {
  const { frame, cardWidth, label, color } = hand;
  const isWide = frame.width >= MIN_WIDE_FRAME_WIDTH;
  return (
    <View
      accessible
      role="group"
      aria-label={describeFeltHand(hand) + (isHighlighted ? '. Your turn' : '')}
      style={[
        styles.frame,
        { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
      ]}
    >
      {isFramed && <View style={styles.turnOutline} />}
      {hand.cards.length === 0 && (
        <View style={[styles.outline, { width: cardWidth, height: cardWidth * CARD_ASPECT_RATIO }]}>
          <View style={styles.diamond} />
        </View>
      )}
      {label !== '' && (
        <View
          style={[
            styles.pill,
            { minHeight: height, paddingHorizontal: isWide ? SPACE.md : SPACE.xs },
            isHighlighted && styles.highlighted,
          ]}
        >
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{
              fontFamily: FONT_FAMILY.strong,
              fontSize: isWide ? FONT_SIZE.sm : FONT_SIZE.xs,
              color: isHighlighted ? palette.onGold : palette[color],
            }}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end' },
  turnOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.goldBorder,
    backgroundColor: palette.goldFaint,
  },
  outline: {
    position: 'absolute',
    top: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: palette.goldBorder,
  },
  diamond: {
    width: SPACE.sm,
    height: SPACE.sm,
    backgroundColor: palette.goldBorder,
    transform: [{ scaleY: 1.5 }, { rotate: '45deg' }],
  },
  pill: {
    minWidth: 36,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.scrim,
  },
  highlighted: { backgroundColor: palette.goldBright, boxShadow: `0 0 14px ${palette.gold}` },
});
