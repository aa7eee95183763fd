import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { ToolButton } from '@/components/common/ToolButton';

import { DeckToolButton } from './DeckToolButton';
import { useCardLogging } from './useCardLogging';

interface BlackjackToolsProps {
  readonly isCountHidden: boolean;
  readonly canShuffle: boolean;
  readonly isShuffleSuggested: boolean;
  onToggleCountHidden(): void;
}

export function BlackjackTools({
  isCountHidden,
  canShuffle,
  isShuffleSuggested,
  onToggleCountHidden,
}: BlackjackToolsProps): ReactNode {
  const { shuffleShoe } = useCardLogging();

  return (
    <XStack gap="$xs">
      <DeckToolButton disabled={isCountHidden} />
      <ToolButton
        glyph="grid"
        label="Chart"
        onPress={() => router.navigate('/chart?source=session')}
      />
      <ToolButton
        glyph="eye-off"
        label="Test me"
        role="switch"
        aria-checked={isCountHidden}
        isHighlighted={isCountHidden}
        onPress={onToggleCountHidden}
      />
      <ToolButton
        glyph="shuffle"
        label="Shuffle"
        disabled={!canShuffle}
        isHighlighted={isShuffleSuggested}
        onPress={shuffleShoe}
      />
    </XStack>
  );
}
