import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { useActiveSession } from '@/hooks/useStores';

import { useStepUndo } from './useStepUndo';

function UndoButton(): ReactNode {
  const undoStep = useStepUndo();
  const canUndo = useActiveSession((state) => Boolean(state.active?.state.stepCount));
  return (
    <Button
      label="Undo"
      glyph="rotate-ccw"
      isCompact
      isFlexible
      disabled={!canUndo}
      onPress={undoStep}
    />
  );
}

interface HandControlsProps {
  readonly canCheck: boolean;
  readonly isNewHandPrimary: boolean;
  onCheck(): void;
  onStartHand(): void;
}

export function HandControls({
  canCheck,
  isNewHandPrimary,
  onCheck,
  onStartHand,
}: HandControlsProps): ReactNode {
  return (
    <XStack gap={6}>
      <UndoButton />
      <Button
        label="Check"
        glyph="check-square"
        isCompact
        isFlexible
        disabled={!canCheck}
        onPress={onCheck}
      />
      <Button
        label="New hand"
        variant={isNewHandPrimary ? 'primary' : 'secondary'}
        isCompact
        isFlexible
        onPress={onStartHand}
      />
    </XStack>
  );
}
