import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from '@/components/common/Glyph';
import { StrongText } from '@/components/common/Typography';
import { RADIUS, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

/** The distance in points beyond which a released row is deleted. */
const DELETE_THRESHOLD = 110;
const SPRING_OPTIONS = { mass: 0.5, stiffness: 900 };

interface SwipeToDeleteRowProps extends PropsWithChildren {
  /** Stays true through the click that a browser sends at the end of a mouse drag. */
  onSwipingChange(isSwiping: boolean): void;
  onDelete(): void;
}

/** Wraps the list, not each row: on Android a swipe can only stop scrolling inside the root. */
export function SwipeListRoot({ children }: PropsWithChildren): ReactNode {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

function renderDeleteBackground(): ReactNode {
  return (
    <View aria-hidden style={styles.background}>
      <Glyph name="trash-2" color="onGold" />
      <StrongText color="$onGold">Delete</StrongText>
    </View>
  );
}

/** Requires a `SwipeListRoot` above it. */
export function SwipeToDeleteRow({
  children,
  onSwipingChange,
  onDelete,
}: SwipeToDeleteRowProps): ReactNode {
  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      containerStyle={styles.container}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => requestAnimationFrame(() => onSwipingChange(false))}
      onSwipeableOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.lg },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    backgroundColor: palette.negative,
  },
});
