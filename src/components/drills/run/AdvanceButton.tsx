import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { useKeyPress } from '@/hooks/useKeyPress';

/** The primary button of a drill screen. Enter and the space bar press it. */
export function AdvanceButton(props: ComponentProps<typeof Button>): ReactNode {
  useKeyPress((key) => {
    const isPressed = !props.disabled && (key === 'enter' || key === ' ');
    if (isPressed) props.onPress();
    return isPressed;
  });
  return <Button {...props} variant="primary" />;
}
