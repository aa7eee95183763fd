import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { ScreenFocusBoundary } from './ScreenFocusBoundary';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SCROLL_TAB_INDEX } from './scrollFocus';

interface ScreenProps extends ScreenHeaderProps {
  readonly children: ReactNode;
  /** Stays at the bottom, above the keyboard and the home indicator. */
  readonly footer?: ReactNode;
  /** False when `children` scroll themselves, as a FlatList does. They then get no padding. */
  readonly isScrollable?: boolean;
  readonly scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  scrollRef,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isTab, isDense } = header;
  useDoubleTapGuard();

  return (
    <ScreenFocusBoundary>
      {/* Android draws edge to edge, so it needs the keyboard padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <YStack
          flex={1}
          width="100%"
          maxWidth="$column"
          paddingTop={insets.top}
          paddingBottom={isTab ? 0 : insets.bottom}
        >
          <ScreenHeader {...header} />
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={SCROLL_TAB_INDEX}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={isDense ? styles.denseContent : styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <YStack flex={1}>{children}</YStack>
          )}
          {footer && (
            <YStack
              gap="$sm"
              paddingHorizontal={isDense ? '$md' : '$gutter'}
              paddingVertical={isDense ? '$sm' : '$md'}
            >
              {footer}
            </YStack>
          )}
        </YStack>
      </KeyboardAvoidingView>
    </ScreenFocusBoundary>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  denseContent: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
