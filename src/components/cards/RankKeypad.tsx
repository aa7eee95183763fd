import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { keypadStyles } from '@/components/common/keypadStyles';
import { FigureText } from '@/components/common/Typography';
import { RANKS, type Rank } from '@/engine/cards/card';
import { formatRank } from '@/engine/text/cardLabels';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { useKeyPress } from '@/hooks/useKeyPress';

import { SupplyKey } from './SupplyKey';

/** One row for each Hi-Lo tag. */
const KEY_ROWS = [RANKS.slice(0, 5), RANKS.slice(5, 8), RANKS.slice(8)];

interface RankKeypadProps {
  readonly exhaustedRanks?: readonly Rank[];
  /** Also called for an exhausted rank, so that the caller can say why it is refused. */
  onPressRank(rank: Rank): void;
}

interface RankKeyProps extends Pick<RankKeypadProps, 'onPressRank'> {
  readonly rank: Rank;
  readonly isExhausted: boolean;
}

/** "0" is a ten and "1" is nothing, so typing "10" enters one card. */
export function findRankForKey(key: string): Rank | undefined {
  return key === '0' ? 'T' : RANKS.find((rank) => rank.toLowerCase() === key);
}

const RankKey = memo(function RankKey({ rank, isExhausted, onPressRank }: RankKeyProps) {
  return (
    <SupplyKey
      label={formatRank(rank)}
      isExhausted={isExhausted}
      onPress={() => onPressRank(rank)}
      style={keypadStyles.key}
    >
      <FigureText size="xl">{formatRank(rank)}</FigureText>
    </SupplyKey>
  );
});

export function RankKeypad({ exhaustedRanks = [], onPressRank }: RankKeypadProps): ReactNode {
  const sizeClass = useWindowSizeClass();
  const isTall = sizeClass === 'tall' || sizeClass === 'tablet';
  useKeyPress((key) => {
    const rank = findRankForKey(key);
    if (rank) onPressRank(rank);
    return rank !== undefined;
  });

  return (
    <View role="group" aria-label="Rank keypad" style={keypadStyles.keypad}>
      {KEY_ROWS.map((ranks) => (
        <View key={ranks[0]} style={[keypadStyles.row, isTall && keypadStyles.tallRow]}>
          {ranks.map((rank) => (
            <RankKey
              key={rank}
              rank={rank}
              isExhausted={exhaustedRanks.includes(rank)}
              onPressRank={onPressRank}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
