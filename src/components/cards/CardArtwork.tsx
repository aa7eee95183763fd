import type { ReactNode } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import type { Rank, Suit, SuitedCard } from '@/engine/cards/card';
import { formatRank } from '@/engine/text/cardLabels';
import { FONT_FAMILY } from '@/theme/fonts';
import { palette } from '@/theme/palette';

import { PIP_LAYOUTS } from './pipLayouts';
import { SUIT_PATHS } from './suitPaths';

// Every coordinate in this file is on a 100 × 140 card. The ink colour is inherited.

const COURT_EMBLEM_PATHS: Partial<Record<Rank, string>> = {
  J: 'M39 48l3-9 8-6 8 6 3 9z',
  Q: 'M38 48l-3-12 7 5 2-9 6 7 6-7 2 9 7-5-3 12z',
  K: 'M37 48l-2-15 9 7 6-11 6 11 9-7-2 15z',
};

interface MarkProps {
  readonly x: number;
  readonly y: number;
  readonly size: number;
}

function Pip({
  suit,
  x,
  y,
  size,
  isInverted,
}: MarkProps & { suit: Suit; isInverted?: boolean }): ReactNode {
  const scale = (isInverted ? -size : size) / 100;
  return (
    <Path
      d={SUIT_PATHS[suit]}
      transform={`translate(${x} ${y}) scale(${scale}) translate(-50 -50)`}
    />
  );
}

function RankMark({ rank, x, y, size }: MarkProps & { rank: Rank }): ReactNode {
  return (
    <Text
      x={x}
      y={y}
      fontSize={size}
      fontFamily={FONT_FAMILY.strong}
      textAnchor="middle"
      letterSpacing={rank === 'T' ? -size / 12 : 0}
    >
      {formatRank(rank)}
    </Text>
  );
}

function CenterArtwork({ rank, suit }: SuitedCard): ReactNode {
  if (rank === 'A') return <Pip suit={suit} x={50} y={70} size={46} />;
  const positions = PIP_LAYOUTS[rank];
  if (positions) {
    return positions.map(([x, y]) => (
      <Pip key={`${x},${y}`} suit={suit} x={x} y={y} size={20} isInverted={y > 70} />
    ));
  }
  return (
    <>
      <Rect
        x={25}
        y={22}
        width={50}
        height={96}
        rx={4}
        fill={palette.goldFaint}
        stroke={palette.goldDark}
      />
      <Path d={COURT_EMBLEM_PATHS[rank]} fill={palette.gold} />
      <Text x={50} y={83} fontSize={38} fontFamily={FONT_FAMILY.title} textAnchor="middle">
        {rank}
      </Text>
      <Pip suit={suit} x={50} y={104} size={16} />
    </>
  );
}

/** Corner indices and the traditional pip layout. */
export function FullArtwork({ rank, suit }: SuitedCard): ReactNode {
  const cornerIndex = (
    <>
      <RankMark rank={rank} x={13} y={22} size={19} />
      <Pip suit={suit} x={13} y={33} size={12} />
    </>
  );
  return (
    <>
      {cornerIndex}
      <G transform="rotate(180 50 70)">{cornerIndex}</G>
      <CenterArtwork rank={rank} suit={suit} />
    </>
  );
}

/** A large index that stays legible on a small card, and when only its left half shows. */
export function CompactArtwork({ rank, suit }: SuitedCard): ReactNode {
  return (
    <>
      <RankMark rank={rank} x={25} y={41} size={42} />
      <Pip suit={suit} x={25} y={62} size={24} />
      <Pip suit={suit} x={65} y={104} size={50} />
    </>
  );
}
