import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { ToolButton } from '@/components/common/ToolButton';

import { DeckToolButton } from './DeckToolButton';
import { useLogger } from './loggerState';
import { useCardLogging } from './useCardLogging';

export function BlackjackTools(): ReactNode {
  const { active, countQuestion, isShuffleSuggested } = useLogger();
  const { isCountHidden } = active.session;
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
        onPress={countQuestion.toggleCountHidden}
      />
      <ToolButton
        glyph="shuffle"
        label="Shuffle"
        disabled={active.state.cardsSeen.length === 0}
        isHighlighted={isShuffleSuggested}
        onPress={shuffleShoe}
      />
    </XStack>
  );
}
