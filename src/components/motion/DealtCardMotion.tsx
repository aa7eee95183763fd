import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

const TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface CardPose {
  /** The top left corner, relative to the parent. */
  readonly x: number;
  readonly y: number;
  /** A card that is off the table is transparent, small and tilted. */
  readonly isOnTable: boolean;
}

interface DealtCardMotionProps extends CardPose {
  /** Where the card is when it mounts. */
  readonly origin: CardPose;
  readonly isFaceUp: boolean;
  readonly delayMs: number;
  readonly children: ReactNode;
}

/**
 * Moves a card to its pose and turns it over. The position is a transform from the parent's corner,
 * because entering and layout animations misplace absolutely positioned views on web.
 */
export function DealtCardMotion(props: DealtCardMotionProps): ReactNode {
  const { x, y, isOnTable, origin, isFaceUp, delayMs, children } = props;
  const isMotionReduced = useIsMotionReduced();
  const initialPose = isMotionReduced ? props : origin;
  const translateX = useSharedValue(initialPose.x);
  const translateY = useSharedValue(initialPose.y);
  const presence = useSharedValue(Number(initialPose.isOnTable));
  const flipScale = useSharedValue(1);
  const wasFaceUp = useRef(isFaceUp);

  useEffect(() => {
    const animateTo = (value: number): number =>
      isMotionReduced ? value : withDelay(delayMs, withTiming(value, TIMING));
    translateX.set(animateTo(x));
    translateY.set(animateTo(y));
    presence.set(animateTo(Number(isOnTable)));
  }, [x, y, isOnTable, delayMs, isMotionReduced, translateX, translateY, presence]);

  useEffect(() => {
    if (wasFaceUp.current !== isFaceUp && !isMotionReduced) {
      flipScale.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, TIMING)));
    }
    wasFaceUp.current = isFaceUp;
  }, [isFaceUp, isMotionReduced, flipScale]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 4 * presence.get()),
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { rotate: `${24 * (1 - presence.get())}deg` },
      { scale: 0.5 + 0.5 * presence.get() },
      { scaleX: flipScale.get() },
    ],
  }));

  return <Animated.View style={[styles.card, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ card: { position: 'absolute', top: 0, left: 0 } });
