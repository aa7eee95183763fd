import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { MOTION } from '@/theme/metrics';

export interface PressMotionProps extends Omit<PressableProps, 'style' | 'children'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Animates on the UI thread, with no render. */
function PhonePressMotion({ style, ...props }: PressMotionProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [pressValue] = useState(() => new Animated.Value(1));

  function animatePress(toValue: number): void {
    Animated.timing(pressValue, {
      toValue,
      duration: MOTION.pressMs,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => animatePress(isMotionReduced ? MOTION.pressOpacity : MOTION.pressScale)}
      onPressOut={() => animatePress(1)}
      style={[
        isMotionReduced ? { opacity: pressValue } : { transform: [{ scale: pressValue }] },
        style,
      ]}
    />
  );
}

/** Uses a CSS transition, because on web `Animated` renders every frame in JavaScript. */
function WebPressMotion({ style, ...props }: PressMotionProps): ReactNode {
  const pressedStyle = useIsMotionReduced() ? webStyles.dimmed : webStyles.scaled;
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [webStyles.transition, pressed && pressedStyle, style]}
    />
  );
}

/** A Pressable that shrinks while pressed, or dims when motion is reduced. */
export const PressMotion = Platform.OS === 'web' ? WebPressMotion : PhonePressMotion;

const webStyles = StyleSheet.create({
  transition: { transitionProperty: 'transform', transitionDuration: `${MOTION.pressMs}ms` },
  scaled: { transform: [{ scale: MOTION.pressScale }] },
  dimmed: { opacity: MOTION.pressOpacity },
});
