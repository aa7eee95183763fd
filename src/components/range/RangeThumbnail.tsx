import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { getGridPosition, GRID_SIZE, normalizeRange } from '@/engine/holdem/ranges/handCodes';
import { palette } from '@/theme/palette';

interface RangeThumbnailProps {
  readonly range: readonly string[];
  readonly size: number;
}

/** The 13×13 grid in miniature. It is decorative: text beside it names the range. */
export function RangeThumbnail({ range, size }: RangeThumbnailProps): ReactNode {
  const squares = normalizeRange(range)
    .map(getGridPosition)
    .map(({ row, column }) => `M${column + 1} ${row + 1}h1v1h-1z`);
  const frameSize = GRID_SIZE + 2;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${frameSize} ${frameSize}`} aria-hidden>
      <Rect width={frameSize} height={frameSize} rx={1.2} fill={palette.selected} />
      <Rect x={1} y={1} width={GRID_SIZE} height={GRID_SIZE} fill={palette.sheet} />
      {squares.length > 0 && <Path d={squares.join('')} fill={palette.gold} />}
    </Svg>
  );
}
