import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ASPECT_RATIO, CardGraphic } from '@/components/cards/CardGraphic';
import { formatQuantity } from '@/engine/text/numbers';
import { palette } from '@/theme/palette';

const CARD_WIDTH = 32;
const CARD_HEIGHT = CARD_WIDTH * CARD_ASPECT_RATIO;
const MAX_LAYER_COUNT = 7;
const LAYER_HEIGHT = 2;
const STACK_DEPTH = MAX_LAYER_COUNT * LAYER_HEIGHT;

interface ShoeStackProps {
  readonly undealtCount: number;
  readonly shoeSize: number;
  /** The number of cards behind the cut card, or null once it has come out. */
  readonly cutCardDepth: number | null;
}

/** The undealt cards as a face-down stack, with the cut card sticking out of it. */
export function ShoeStack({ undealtCount, shoeSize, cutCardDepth }: ShoeStackProps): ReactNode {
  const layerCount = Math.ceil((MAX_LAYER_COUNT * undealtCount) / shoeSize);
  const cutLayerIndex =
    cutCardDepth === null ? -1 : Math.floor((MAX_LAYER_COUNT * cutCardDepth) / shoeSize);
  return (
    <View accessible role="img" aria-label={`Shoe, ${formatQuantity(undealtCount, 'card')} left`}>
      <View aria-hidden style={styles.stack}>
        {Array.from({ length: layerCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.layer,
              { bottom: index * LAYER_HEIGHT },
              index === cutLayerIndex && styles.cutCard,
            ]}
          />
        ))}
        <View style={[styles.topCard, { bottom: layerCount * LAYER_HEIGHT }]}>
          <CardGraphic card={null} width={CARD_WIDTH} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: CARD_WIDTH, height: CARD_HEIGHT + STACK_DEPTH },
  layer: {
    position: 'absolute',
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.cardPaper,
  },
  cutCard: {
    borderColor: palette.goldDark,
    backgroundColor: palette.goldBright,
    transform: [{ translateX: -4 }, { rotate: '-7deg' }],
  },
  topCard: { position: 'absolute' },
});
