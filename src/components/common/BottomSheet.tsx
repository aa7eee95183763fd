// Importing Sheet through 'tamagui' would add it to the first screen's bundle.
import { Sheet } from '@tamagui/sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { MOTION, SPACE } from '@/theme/metrics';

import { GlyphButton } from './GlyphButton';
import { Overlay } from './Overlay';
import { SCROLL_TAB_INDEX } from './scrollFocus';
import { TitleText } from './Typography';

interface BottomSheetProps {
  readonly title: string;
  readonly isOpen: boolean;
  /**
   * Mounted only while the sheet shows. They render in a portal one pass after their parent, so a
   * text field's value must be state inside `children`, or its cursor jumps.
   */
  readonly children: ReactNode;
  /** Stays below the scrolling content. */
  readonly footer?: ReactNode;
  onClose(): void;
}

function SheetFrame({ title, isOpen, children, footer, onClose }: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const duration = useIsMotionReduced() ? 0 : MOTION.sheetMs;
  const [availableHeight, setAvailableHeight] = useState(useSafeAreaFrame().height);

  return (
    <View
      style={styles.fill}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <Sheet
        open={isOpen}
        onOpenChange={(open: boolean) => open || onClose()}
        snapPointsMode="fit"
        dismissOnSnapToBottom
        transitionConfig={{ type: 'timing', duration }}
      >
        <Sheet.Overlay backgroundColor="$scrim" />
        <Sheet.Frame
          maxWidth="$column"
          maxHeight={availableHeight - insets.top - SPACE.xl}
          alignSelf="center"
          paddingBottom={insets.bottom}
          borderTopLeftRadius="$xl"
          borderTopRightRadius="$xl"
          borderTopWidth={1}
          borderColor="$gold"
          backgroundColor="$sheet"
          disableHideBottomOverflow
        >
          <YStack
            alignSelf="center"
            width={40}
            height={4}
            marginTop="$sm"
            borderRadius="$pill"
            backgroundColor="$goldBorder"
          />
          <XStack
            alignItems="center"
            gap="$md"
            paddingLeft="$gutter"
            paddingRight="$sm"
            paddingBottom="$xs"
          >
            <TitleText flex={1}>{title}</TitleText>
            <GlyphButton glyph="x" label="Close" isPlain onPress={onClose} />
          </XStack>
          <Sheet.ScrollView flexShrink={1} keyboardShouldPersistTaps="handled">
            <YStack
              gap="$md"
              paddingHorizontal="$gutter"
              paddingBottom="$lg"
              tabIndex={SCROLL_TAB_INDEX}
              outlineOffset={-2}
            >
              {children}
            </YStack>
          </Sheet.ScrollView>
          {footer && (
            <YStack gap="$sm" paddingHorizontal="$gutter" paddingTop="$xs" paddingBottom="$md">
              {footer}
            </YStack>
          )}
        </Sheet.Frame>
      </Sheet>
    </View>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { title, isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    const timer = setTimeout(() => setIsMounted(false), MOTION.sheetMs);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Overlay role="dialog" label={title} isOpen={isOpen} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SheetFrame {...props} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
