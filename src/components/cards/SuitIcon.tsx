import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Suit } from '@/engine/cards/card';
import { palette, type ColorName } from '@/theme/palette';

import { getInkColor, SUIT_PATHS } from './suitPaths';

interface SuitIconProps {
  readonly suit: Suit;
  readonly size: number;
  /** Defaults to the suit's ink, which needs a light background. */
  readonly color?: ColorName;
}

export function SuitIcon({ suit, size, color }: SuitIconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={SUIT_PATHS[suit]} fill={palette[color ?? getInkColor(suit)]} />
    </Svg>
  );
}
