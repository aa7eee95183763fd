import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { CARDS_PER_DECK } from '@/engine/counting/counts';
import { formatPercent } from '@/engine/text/numbers';
import { palette } from '@/theme/palette';

/** Height over width. */
export const TRAY_ASPECT_RATIO = 7 / 5;

// Coordinates are on a 100 × 140 drawing. A whole shoe fills the front wall exactly.
const FLOOR_Y = 130;
const WALL_HEIGHT = 118;
/** In points, so that the card edges stay distinct at any width. */
const EDGE_SPACING = 2.5;

interface DealtCardsTrayProps {
  readonly dealtCount: number;
  readonly shoeSize: number;
  readonly width: number;
  /** Draws a line on the wall for every 52 cards. */
  readonly hasDeckMarks?: boolean;
}

/** Horizontal lines from `x`, every `spacing` units above the floor, up to `height`. */
function buildLinePath(x: number, length: number, spacing: number, height: number): string {
  return Array.from(
    { length: Math.floor(height / spacing) },
    (_, index) => `M${x} ${(FLOOR_Y - (index + 1) * spacing).toFixed(2)}h${length}`,
  ).join('');
}

/** A clear tray seen from the front, with the dealt cards stacked face down in it. */
export function DealtCardsTray({
  dealtCount,
  shoeSize,
  width,
  hasDeckMarks,
}: DealtCardsTrayProps): ReactNode {
  const fraction = dealtCount / shoeSize;
  const stackHeight = fraction * WALL_HEIGHT;
  const topY = FLOOR_Y - stackHeight;
  const deckHeight = (CARDS_PER_DECK / shoeSize) * WALL_HEIGHT;

  return (
    <View accessible role="img" aria-label={`Discard tray, ${formatPercent(fraction, 0)} full`}>
      <Svg width={width} height={width * TRAY_ASPECT_RATIO} viewBox="0 0 100 140">
        <G fill={palette.shade} stroke={palette.goldBorder} strokeLinejoin="round">
          <Path d="M18 3h64v118H18z" />
          <Path d="M9 12l9-9v118l-9 9zM91 12l-9-9v118l9 9zM9 130l9-9h64l9 9z" />
        </G>
        {dealtCount > 0 && (
          <>
            <Rect x={12} y={topY} width={76} height={stackHeight} fill={palette.cardPaper} />
            <Path
              d={buildLinePath(12, 76, (EDGE_SPACING * 100) / width, stackHeight)}
              stroke={palette.cardEdge}
              strokeWidth={70 / width}
            />
            <Path
              d={`M12 ${topY}l8-8h60l8 8z`}
              fill={palette.selected}
              stroke={palette.cardPaper}
              strokeWidth={0.7}
              strokeLinejoin="round"
            />
            <Path d={`M50 ${topY - 6.4}l13 2.4-13 2.4-13-2.4z`} fill={palette.gold} />
          </>
        )}
        <G fill="none" stroke={palette.gold} strokeWidth={1.5} strokeLinecap="round">
          <Path d="M9 12v118M91 12v118" />
          {hasDeckMarks &&
            [3, 91].map((x) => (
              <Path key={x} d={buildLinePath(x, 6, deckHeight, WALL_HEIGHT + 1)} />
            ))}
        </G>
        <Rect
          x={3}
          y={130.5}
          width={94}
          height={8}
          rx={3}
          fill={palette.panel}
          stroke={palette.goldDark}
        />
      </Svg>
    </View>
  );
}
