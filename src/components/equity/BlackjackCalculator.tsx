import { useState, type ReactNode } from 'react';

import { RankKeypad } from '@/components/cards/RankKeypad';
import { Button } from '@/components/common/Button';
import { VisualizerTool } from '@/components/deck/VisualizerTool';
import { clearHand, copySituation, type BlackjackTarget } from '@/engine/calculator/blackjackDraft';
import { getLoggerSituation } from '@/engine/calculator/blackjackScenario';
import { RANKS } from '@/engine/cards/card';
import { useCalculator } from '@/hooks/useStores';

import { BlackjackFigures } from './BlackjackFigures';
import { BlackjackHandInput } from './BlackjackHandInput';
import { CalculatorLayout } from './CalculatorLayout';
import { ShoeSourcePicker } from './ShoeSourcePicker';
import { useBlackjackScenario } from './useBlackjackScenario';

export function BlackjackCalculator(): ReactNode {
  const { draft, scenario, active, isSessionShoe, pressRank } = useBlackjackScenario();
  const editBlackjack = useCalculator((state) => state.editBlackjack);
  const undoBlackjack = useCalculator((state) => state.undoBlackjack);
  const selectTarget = useCalculator((state) => state.selectTarget);
  const canUndo = useCalculator((state) => state.blackjack.past.length > 0);
  const [isKeypadShown, setIsKeypadShown] = useState(true);
  const loggerSituation = active && isSessionShoe ? getLoggerSituation(active) : null;

  function handleSelectTarget(target: BlackjackTarget): void {
    selectTarget(target);
    setIsKeypadShown(true);
  }

  function handleClear(): void {
    editBlackjack(clearHand);
    setIsKeypadShown(true);
  }

  return (
    <CalculatorLayout
      keypad={
        <RankKeypad
          exhaustedRanks={RANKS.filter((rank) => scenario.shoe.unseen[rank] === 0)}
          onPressRank={pressRank}
        />
      }
      isKeypadShown={isKeypadShown}
      hasDetails={scenario.situation !== null}
      tools={<VisualizerTool config={scenario.rules} shoe={scenario.shoe} isExactCards={false} />}
      canUndo={canUndo}
      onUndo={undoBlackjack}
      onClear={handleClear}
      onToggleKeypad={() => setIsKeypadShown(!isKeypadShown)}
    >
      <ShoeSourcePicker scenario={scenario} active={active} isSessionShoe={isSessionShoe} />
      <BlackjackHandInput
        draft={draft}
        canRemoveCards={!isSessionShoe}
        onSelectTarget={handleSelectTarget}
      />
      {loggerSituation && !scenario.isHandLogged && (
        <Button
          label="Use the Logger’s hand"
          glyph="download"
          isCompact
          onPress={() => editBlackjack((current) => copySituation(current, loggerSituation))}
        />
      )}
      <BlackjackFigures scenario={scenario} target={draft.target} />
    </CalculatorLayout>
  );
}
