import type { ReactNode } from 'react';
import { View } from 'tamagui';

import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { Screen } from '@/components/common/Screen';
import { HoldemCalculator } from '@/components/holdem/HoldemCalculator';
import { GAME_LABELS } from '@/engine/text/presetLabels';
import { useFontScale } from '@/hooks/useFontScale';
import { useCalculator } from '@/hooks/useStores';

import { BlackjackCalculator } from './BlackjackCalculator';

/** With larger text, the title and the choice of game do not fit on one row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

export function EquityScreen(): ReactNode {
  const game = useCalculator((state) => state.game);
  const setOptions = useCalculator((state) => state.setOptions);
  const isSingleRow = useFontScale() <= MAX_SINGLE_ROW_FONT_SCALE;
  const gameChoice = (
    <ChoiceTiles
      label="Game"
      isLabelHidden
      options={listTileOptions(GAME_LABELS)}
      value={game}
      onChange={(chosenGame) => setOptions({ game: chosenGame })}
    />
  );

  return (
    <Screen
      title="Equity"
      isTab
      isDense
      isScrollable={false}
      actions={isSingleRow && <View flex={1.7}>{gameChoice}</View>}
    >
      {!isSingleRow && (
        <View paddingHorizontal="$md" paddingBottom="$sm">
          {gameChoice}
        </View>
      )}
      {game === 'holdem' ? <HoldemCalculator /> : <BlackjackCalculator />}
    </Screen>
  );
}
