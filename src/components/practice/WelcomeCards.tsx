import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { CardGraphic } from '@/components/cards/CardGraphic';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { parseCardCodes } from '@/engine/cards/card';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

const FAN_CARDS = parseCardCodes('5dKhAs');

export function WelcomeCards(): ReactNode {
  const diameter = useWindowSizeClass() === 'short' ? 140 : 200;
  return (
    <FeltSurface
      aria-hidden
      width={diameter}
      height={diameter}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
    >
      <XStack>
        {FAN_CARDS.map((card, index) => (
          <View
            key={card.rank}
            marginHorizontal={-0.11 * diameter}
            top={index === 1 ? -4 : 2}
            rotate={`${(index - 1) * 14}deg`}
          >
            <CardGraphic card={card} width={0.39 * diameter} />
          </View>
        ))}
      </XStack>
    </FeltSurface>
  );
}
