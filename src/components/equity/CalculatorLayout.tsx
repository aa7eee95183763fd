import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { SCROLL_TAB_INDEX } from '@/components/common/scrollFocus';
import { ToolButton } from '@/components/common/ToolButton';
import { useKeyPress } from '@/hooks/useKeyPress';
import { SPACE } from '@/theme/metrics';

interface CalculatorLayoutProps {
  readonly children: ReactNode;
  /** Stays in view above the keypad. */
  readonly status?: ReactNode;
  readonly keypad: ReactNode;
  readonly isKeypadShown: boolean;
  /** There are more figures below, which hiding the keypad brings into view. */
  readonly hasDetails: boolean;
  /** The game's own ToolButtons. */
  readonly tools: ReactNode;
  readonly canUndo: boolean;
  readonly scrollRef?: Ref<ScrollView>;
  onUndo(): void;
  onClear(): void;
  onToggleKeypad(): void;
}

/** Scrolling input and figures above a fixed keypad and toolbar. */
export function CalculatorLayout({
  children,
  status,
  keypad,
  isKeypadShown,
  hasDetails,
  tools,
  canUndo,
  scrollRef,
  onUndo,
  onClear,
  onToggleKeypad,
}: CalculatorLayoutProps): ReactNode {
  useKeyPress((key) => {
    if (key === 'backspace') onUndo();
    return key === 'backspace';
  });
  const hideLabels = hasDetails
    ? { label: 'Details', 'aria-label': 'Details, hide keys' }
    : { label: 'Hide', 'aria-label': 'Hide keys' };

  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={SCROLL_TAB_INDEX}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <YStack
        gap={6}
        paddingHorizontal="$md"
        paddingTop={6}
        paddingBottom={2}
        borderTopWidth={1}
        borderColor="$border"
      >
        {status}
        {isKeypadShown && keypad}
        <XStack>
          <ToolButton glyph="rotate-ccw" label="Undo" disabled={!canUndo} onPress={onUndo} />
          <ToolButton glyph="trash-2" label="Clear" onPress={onClear} />
          {tools}
          <ToolButton
            glyph={isKeypadShown ? 'chevrons-down' : 'chevrons-up'}
            {...(isKeypadShown ? hideLabels : { label: 'Keys', 'aria-label': 'Show keys' })}
            onPress={onToggleKeypad}
          />
        </XStack>
      </YStack>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
