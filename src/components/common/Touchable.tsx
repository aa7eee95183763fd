import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTapFeedback } from '@/hooks/useTapFeedback';

import { PressMotion, type PressMotionProps } from './PressMotion';

export const DISABLED_STYLE = { opacity: 0.35 } as const;

export interface TouchableProps extends Omit<PressMotionProps, 'onPress'> {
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
    <PressMotion
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: handleKeyDown })}
      role={role}
      onPress={handlePress}
      style={[style, props.disabled && DISABLED_STYLE]}
    />
  );
}
