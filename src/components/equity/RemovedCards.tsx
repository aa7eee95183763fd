import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { XStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { restoreRank } from '@/engine/calculator/blackjackDraft';
import { RANKS, type Card } from '@/engine/cards/card';
import { formatRank } from '@/engine/text/cardLabels';
import { useCalculator } from '@/hooks/useStores';
import { SIZE, SPACE } from '@/theme/metrics';

/** The cards taken out of a fresh shoe, by rank. A press puts one back. */
export function RemovedCards({ cards }: { readonly cards: readonly Card[] }): ReactNode {
  const editBlackjack = useCalculator((state) => state.editBlackjack);
  const rankCounts = RANKS.map((rank) => ({
    rank,
    count: cards.filter((card) => card.rank === rank).length,
  })).filter(({ count }) => count > 0);

  return (
    <XStack gap="$xs">
      <ScrollView horizontal contentContainerStyle={styles.ranks}>
        {rankCounts.map(({ rank, count }) => (
          <Button
            key={rank}
            label={`${formatRank(rank)} ×${count}`}
            aria-label={`Put back one ${formatRank(rank)}, ${count} removed`}
            isCompact
            onPress={() => editBlackjack((draft) => restoreRank(draft, rank))}
            style={styles.rank}
          />
        ))}
      </ScrollView>
      <Button
        label="Put all back"
        variant="plain"
        isCompact
        onPress={() => editBlackjack((draft) => ({ ...draft, removedCards: [] }))}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  ranks: { gap: SPACE.xs },
  rank: { minWidth: SIZE.touch },
});
