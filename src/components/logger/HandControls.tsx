import { useState, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { ActionButtons } from '@/components/blackjack/ActionButtons';
import { HandCheckSheet } from '@/components/blackjack/HandCheckSheet';
import { Button } from '@/components/common/Button';

import { useLogger } from './loggerState';
import { useStepUndo } from './useStepUndo';

export function HandControls(): ReactNode {
  const { active, logging, legalActions, handDecisions, isHandInProgress, isCountAsked } =
    useLogger();
  const { presetSnapshot, isCountHidden, isExactCards, steps } = active.session;
  const undoStep = useStepUndo();
  const [isCheckOpen, setIsCheckOpen] = useState(false);

  return (
    <>
      <XStack gap={6}>
        <Button
          label="Undo"
          glyph="rotate-ccw"
          isCompact
          isFlexible
          disabled={steps.length === 0}
          onPress={undoStep}
        />
        <Button
          label="Check"
          glyph="check-square"
          isCompact
          isFlexible
          disabled={handDecisions.length === 0}
          onPress={() => setIsCheckOpen(true)}
        />
        <Button
          label="New hand"
          variant={isHandInProgress || isCountAsked ? 'secondary' : 'primary'}
          isCompact
          isFlexible
          onPress={logging.startHand}
        />
      </XStack>
      <ActionButtons
        legalActions={legalActions}
        hasShortcuts={!isExactCards}
        onChoose={logging.logDecision}
      />
      <HandCheckSheet
        hands={handDecisions}
        rules={presetSnapshot}
        isCountHidden={isCountHidden}
        isOpen={isCheckOpen}
        onClose={() => setIsCheckOpen(false)}
      />
    </>
  );
}
