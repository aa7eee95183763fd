import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { hasSuit, type Card } from '@/engine/cards/card';
import { describeCard } from '@/engine/text/cardLabels';
import { palette } from '@/theme/palette';

import { CompactArtwork, FullArtwork } from './CardArtwork';
import { RankOnlyCard } from './RankOnlyCard';
import { getInkColor } from './suitPaths';

/** Height over width. */
export const CARD_ASPECT_RATIO = 7 / 5;

const MIN_FULL_ARTWORK_WIDTH = 68;

interface CardGraphicProps {
  /** Null draws the back. */
  readonly card: Card | null;
  readonly width: number;
}

function BackArtwork(): ReactNode {
  return (
    <>
      <Rect x={6} y={6} width={88} height={128} rx={6} fill={palette.selected} />
      <G fill="none" stroke={palette.gold}>
        <Rect x={12} y={12} width={76} height={116} rx={3} />
        <Path d="M50 24l30 46-30 46-30-46zM50 38l21 32-21 32-21-32z" />
      </G>
      <Path d="M50 54l10 16-10 16-10-16z" fill={palette.gold} />
    </>
  );
}

export function CardGraphic({ card, width }: CardGraphicProps): ReactNode {
  const height = width * CARD_ASPECT_RATIO;
  if (card && !hasSuit(card))
    return <RankOnlyCard rank={card.rank} width={width} height={height} />;

  return (
    <View accessible role="img" aria-label={card ? describeCard(card) : 'Face-down card'}>
      <Svg width={width} height={height} viewBox="0 0 100 140">
        <Rect
          x={0.5}
          y={0.5}
          width={99}
          height={139}
          rx={9}
          fill={palette.cardPaper}
          stroke={palette.cardEdge}
        />
        {card === null ? (
          <BackArtwork />
        ) : (
          <G fill={palette[getInkColor(card.suit)]}>
            {width >= MIN_FULL_ARTWORK_WIDTH ? (
              <FullArtwork {...card} />
            ) : (
              <CompactArtwork {...card} />
            )}
          </G>
        )}
      </Svg>
    </View>
  );
}
