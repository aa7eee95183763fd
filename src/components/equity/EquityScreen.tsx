import type { ReactNode } from 'react';
import { View } from 'tamagui';

import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { Screen } from '@/components/common/Screen';
import { HoldemCalculator } from '@/components/holdem/HoldemCalculator';
import { GAME_LABELS } from '@/engine/text/presetLabels';
import { useCalculator } from '@/hooks/useStores';

import { BlackjackCalculator } from './BlackjackCalculator';

export function EquityScreen(): ReactNode {
  const game = useCalculator((state) => state.game);
  const setOptions = useCalculator((state) => state.setOptions);
  const gameChoice = (
    <View flex={1.15}>
      <ChoiceTiles
        label="Game"
        isLabelHidden
        options={listTileOptions(GAME_LABELS)}
        value={game}
        onChange={(chosenGame) => setOptions({ game: chosenGame })}
      />
    </View>
  );

  return (
    <Screen title="Equity" isTab isDense isScrollable={false} actions={gameChoice}>
      {game === 'holdem' ? <HoldemCalculator /> : <BlackjackCalculator />}
    </Screen>
  );
}
