import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountFigures } from '@/components/blackjack/CountFigures';
import { DealtCardsTray } from '@/components/cards/DealtCardsTray';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { getDecksRemaining } from '@/engine/counting/counts';
import { sumRankCounts } from '@/engine/shoe/shoe';
import { getCutCardIndex, isCutCardReached } from '@/engine/table/tableRequest';
import { countUndealtCards } from '@/engine/table/tableState';
import { countDiscards, type TableView } from '@/engine/table/tableView';
import { useFontScale } from '@/hooks/useFontScale';

import { ShoeStack } from './ShoeStack';

const CORNER_WIDTH = 40;
const MAX_STRIP_WIDTH = 216;
/** Above this, three figures wrap onto a second line and take height from the cards. */
const MAX_THREE_FIGURE_FONT_SCALE = 1.3;

/** The discard tray and the shoe in the corners of the felt, with the count between them. */
export function ShoeRow({ view }: { readonly view: TableView }): ReactNode {
  const { table, state } = view;
  const fontScale = useFontScale();
  const shoeSize = table.setup.cards.length;
  const isCountHidden = table.setup.helpLevel !== 'guided';
  return (
    <View style={styles.row}>
      <DealtCardsTray
        dealtCount={countDiscards(view)}
        shoeSize={shoeSize}
        width={CORNER_WIDTH}
        hasDeckMarks
      />
      <FigureStrip
        flex={1}
        maxWidth={MAX_STRIP_WIDTH * Math.max(fontScale, 1)}
        borderColor="$goldFaint"
        backgroundColor="$shade"
      >
        {isCountHidden ? (
          <LabelledFigure label="Running" spokenLabel="Running count" value={null} />
        ) : (
          <CountFigures shoe={state} isCountHidden={false} />
        )}
        {(isCountHidden || fontScale <= MAX_THREE_FIGURE_FONT_SCALE) && (
          <LabelledFigure
            label="Decks"
            spokenLabel="Decks left"
            value={getDecksRemaining(sumRankCounts(state.unseen)).toFixed(2)}
          />
        )}
      </FigureStrip>
      <View style={styles.shoe}>
        <ShoeStack
          undealtCount={countUndealtCards(table)}
          shoeSize={shoeSize}
          cutCardDepth={isCutCardReached(table) ? null : shoeSize - getCutCardIndex(table.setup)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  shoe: { width: CORNER_WIDTH, alignItems: 'flex-end' },
});
