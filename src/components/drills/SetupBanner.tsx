import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ASPECT_RATIO, CardGraphic } from '@/components/cards/CardGraphic';
import { DealtCardsTray, TRAY_ASPECT_RATIO } from '@/components/cards/DealtCardsTray';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { BodyText } from '@/components/common/Typography';
import { parseCardCodes } from '@/engine/cards/card';
import { CARDS_PER_DECK } from '@/engine/counting/counts';
import type { DrillKind } from '@/engine/drills/drillResult';

import { DRILL_CATALOG } from './drillCatalog';

const PICTURE_HEIGHT = { min: 44, max: 140, share: 0.75 } as const;
const FAN_ANGLE_DEG = 8;

function CardFan({ cardCodes, cardWidth }: { cardCodes: string; cardWidth: number }): ReactNode {
  const cards = parseCardCodes(cardCodes);
  return cards.map((card, index) => {
    const offset = index - (cards.length - 1) / 2;
    const transform = [
      { translateY: offset ** 2 * cardWidth * 0.04 },
      { rotate: `${offset * FAN_ANGLE_DEG}deg` },
    ];
    return (
      <View key={index} style={{ marginHorizontal: -cardWidth * 0.22, transform }}>
        <CardGraphic card={card} width={cardWidth} />
      </View>
    );
  });
}

/** The instructions, under a picture that takes whatever height the setup fields leave. */
export function SetupBanner({ kind }: { readonly kind: DrillKind }): ReactNode {
  const { instructions, pictureCardCodes } = DRILL_CATALOG[kind];
  const [freeHeight, setFreeHeight] = useState(0);
  const height = Math.min(freeHeight * PICTURE_HEIGHT.share, PICTURE_HEIGHT.max);

  return (
    <FeltSurface flexGrow={1} padding="$lg">
      <View
        aria-hidden
        style={styles.frame}
        onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
      >
        {height >= PICTURE_HEIGHT.min && (
          <View style={styles.picture}>
            {pictureCardCodes === null ? (
              <DealtCardsTray
                dealtCount={2 * CARDS_PER_DECK}
                shoeSize={4 * CARDS_PER_DECK}
                width={height / TRAY_ASPECT_RATIO}
                hasDeckMarks
              />
            ) : (
              <CardFan cardCodes={pictureCardCodes} cardWidth={height / CARD_ASPECT_RATIO} />
            )}
          </View>
        )}
      </View>
      {/* With no room for a picture, the offset centres the text without changing the layout. */}
      <BodyText textAlign="center" top={height < PICTURE_HEIGHT.min ? -freeHeight / 2 : 0}>
        {instructions}
      </BodyText>
    </FeltSurface>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  picture: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
