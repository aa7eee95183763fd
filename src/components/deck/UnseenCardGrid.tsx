import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeckCellIndex, DeckGrid, deckGridStyles } from '@/components/cards/DeckGrid';
import { BodyText, CaptionText } from '@/components/common/Typography';
import type { SuitedCard } from '@/engine/cards/card';
import { countUnseenCopies, type TrackedShoe } from '@/engine/session/sessionState';
import type { ShoeConfig } from '@/engine/shoe/shoe';
import { describeCard } from '@/engine/text/cardLabels';
import { formatQuantity } from '@/engine/text/numbers';
import { SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface UnseenCardGridProps {
  readonly config: ShoeConfig;
  readonly shoe: TrackedShoe;
}

export function UnseenCardGrid({ config, shoe }: UnseenCardGridProps): ReactNode {
  const suitlessCount = shoe.cardsSeen.filter((card) => card.suit === null).length;

  function renderCell(card: SuitedCard): ReactNode {
    const copyCount = countUnseenCopies(shoe, config, card);
    const isUsed = copyCount === 0;
    return (
      <View
        accessible
        role="img"
        aria-label={`${describeCard(card)}: ${isUsed ? 'used' : `${copyCount} left`}`}
        style={[deckGridStyles.cell, styles.cell, isUsed && styles.used]}
      >
        <DeckCellIndex card={card} color={isUsed ? 'neutral' : undefined} />
        {config.decks > 1 && (
          <BodyText size="xs" color={isUsed ? '$neutral' : '$cardBlack'}>
            {copyCount}
          </BodyText>
        )}
      </View>
    );
  }

  return (
    <>
      <DeckGrid label="Cards left" renderCell={renderCell} />
      <CaptionText>
        Used cards are greyed out.
        {config.decks > 1 && ' The number on each card is how many copies are left.'}
        {suitlessCount > 0 &&
          ` You logged ${formatQuantity(suitlessCount, 'card')} without a suit, and those grey out only when the whole rank is gone.`}
      </CaptionText>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: SPACE.xs },
  used: { backgroundColor: palette.panel },
});
