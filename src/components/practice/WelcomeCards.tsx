import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { CardGraphic } from '@/components/cards/CardGraphic';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { parseCardCodes } from '@/engine/cards/card';

const FAN_CARDS = parseCardCodes('5dKhAs');

export function WelcomeCards(): ReactNode {
  return (
    <FeltSurface
      aria-hidden
      width={200}
      height={200}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
    >
      <XStack>
        {FAN_CARDS.map((card, index) => (
          <View
            key={card.rank}
            marginHorizontal={-22}
            top={index === 1 ? -4 : 2}
            rotate={`${(index - 1) * 14}deg`}
          >
            <CardGraphic card={card} width={78} />
          </View>
        ))}
      </XStack>
    </FeltSurface>
  );
}
