import type { ReactNode } from 'react';
import { View } from 'tamagui';

import type { ColorName } from '@/theme/palette';

interface MeterBarProps {
  /** In [0, 1]. */
  readonly fraction: number;
  readonly color?: ColorName;
}

/** A pill that fills the rest of a row. The figure beside it carries the value. */
export function MeterBar({ fraction, color = 'gold' }: MeterBarProps): ReactNode {
  return (
    <View flex={1} height={10} borderRadius="$pill" backgroundColor="$track" overflow="hidden">
      <View
        width={`${fraction * 100}%`}
        height="100%"
        borderRadius="$pill"
        backgroundColor={`$${color}`}
      />
    </View>
  );
}
