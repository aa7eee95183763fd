import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeterBar } from '@/components/common/MeterBar';
import { FigureText } from '@/components/common/Typography';
import { RANKS } from '@/engine/cards/card';
import { getRankSupply, sumRankCounts, type RankCounts, type ShoeConfig } from '@/engine/shoe/shoe';
import { formatRank } from '@/engine/text/cardLabels';
import { formatPercent } from '@/engine/text/numbers';
import { SPACE } from '@/theme/metrics';

interface RankBarsProps {
  readonly config: ShoeConfig;
  readonly unseen: RankCounts;
}

/** A bar's length is the share of its rank's supply that remains. */
export function RankBars({ config, unseen }: RankBarsProps): ReactNode {
  const unseenCount = sumRankCounts(unseen);
  return (
    <View role="list">
      {RANKS.map((rank) => {
        const count = unseen[rank];
        const share = formatPercent(count === 0 ? 0 : count / unseenCount);
        return (
          <View
            key={rank}
            accessible
            role="listitem"
            aria-label={`${formatRank(rank)}: ${count} left, ${share}`}
            style={styles.row}
          >
            <FigureText size="sm" minWidth={24}>
              {formatRank(rank)}
            </FigureText>
            <MeterBar fraction={count === 0 ? 0 : count / getRankSupply(config, rank)} />
            <FigureText size="sm" minWidth={26} textAlign="right">
              {count}
            </FigureText>
            <FigureText
              size="sm"
              minWidth={48}
              textAlign="right"
              fontFamily="$body"
              color="$secondary"
            >
              {share}
            </FigureText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 27, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
