import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGraphic } from '@/components/cards/CardGraphic';
import { FeltSurface } from '@/components/cards/FeltSurface';
import type { Card } from '@/engine/cards/card';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { useStageSize } from './useStageSize';

const MAX_DIAMETER = 440;

interface DiscStageProps {
  /** Null shows `children` instead. */
  readonly cards: readonly Card[] | null;
  readonly flashIndex: number;
  readonly children: ReactNode;
}

/** Large cards on a gold disc. The tilt alternates, so that two equal cards in a row read as two. */
export function DiscStage({ cards, flashIndex, children }: DiscStageProps): ReactNode {
  const { width, height } = useStageSize(2 * SIZE.button);
  const diameter = Math.min(width, height, MAX_DIAMETER);

  return (
    <FeltSurface flexGrow={1} alignItems="center" justifyContent="center">
      <View style={[styles.disc, { width: diameter, height: diameter }]}>
        {cards ? (
          <View
            role="group"
            aria-label="Dealt cards"
            style={[styles.cards, flashIndex % 2 === 0 ? styles.evenFlash : styles.oddFlash]}
          >
            {cards.map((card, index) => (
              <CardGraphic
                key={index}
                card={card}
                width={diameter * (cards.length === 1 ? 0.54 : 0.39)}
              />
            ))}
          </View>
        ) : (
          children
        )}
      </View>
    </FeltSurface>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.goldBorder,
    backgroundColor: palette.goldFaint,
  },
  cards: { flexDirection: 'row', gap: SPACE.sm },
  evenFlash: { transform: [{ translateX: -3 }, { rotate: '-2.5deg' }] },
  oddFlash: { transform: [{ translateX: 3 }, { rotate: '2.5deg' }] },
});
