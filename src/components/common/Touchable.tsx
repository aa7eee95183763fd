import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useTapFeedback } from '@/hooks/useTapFeedback';
import { MOTION } from '@/theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.7;

export const DISABLED_STYLE = { opacity: 0.35 } as const;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  onPress(): void;
}

/** The one pressable: it owns press motion, the default role and haptics. */
export function Touchable({
  style,
  onPress,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const playTapFeedback = useTapFeedback();
  const isMotionReduced = useIsMotionReduced();
  const [pressValue] = useState(() => new Animated.Value(1));

  function animatePress(toValue: number): void {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(pressValue, { toValue, duration: MOTION.pressMs, useNativeDriver }).start();
  }

  function handlePress(): void {
    onPress();
    playTapFeedback();
  }

  // React Native Web activates only buttons with the space bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    handlePress();
  }

  return (
    <AnimatedPressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: handleKeyDown })}
      role={role}
      onPress={handlePress}
      onPressIn={() => animatePress(isMotionReduced ? PRESSED_OPACITY : MOTION.pressScale)}
      onPressOut={() => animatePress(1)}
      style={[
        style,
        isMotionReduced ? { opacity: pressValue } : { transform: [{ scale: pressValue }] },
        props.disabled && DISABLED_STYLE,
      ]}
    />
  );
}
