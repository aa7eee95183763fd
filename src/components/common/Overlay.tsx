import { Portal } from '@rn-primitives/portal';
import { FocusScope } from '@tamagui/focus-scope';
import { useEffect, useId, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { View } from 'tamagui';

import { OverlayIdContext, useKeyPress } from '@/hooks/useKeyPress';
import { useOverlays } from '@/hooks/useStores';

interface OverlayProps {
  readonly label: string;
  readonly role: 'dialog' | 'alertdialog';
  /** False while it animates out, when the screen behind takes input again. */
  readonly isOpen: boolean;
  readonly children: ReactNode;
  onDismiss(): void;
}

/** Takes a covered view out of reach of screen readers and the keyboard. */
export function getCoveredProps(isCovered: boolean): object {
  if (Platform.OS === 'web') return { inert: isCovered, 'aria-hidden': isCovered };
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

function EscapeKeyListener({ onDismiss }: Pick<OverlayProps, 'onDismiss'>): null {
  useKeyPress((key) => {
    if (key === 'escape') onDismiss();
    return key === 'escape';
  });
  return null;
}

/** Renders above the screens and closes on Android's back button and on Escape. */
export function Overlay({ label, role, isOpen, children, onDismiss }: OverlayProps): ReactNode {
  const overlayId = useId();
  const addOverlay = useOverlays((state) => state.addOverlay);
  const removeOverlay = useOverlays((state) => state.removeOverlay);
  const isCovered = useOverlays((state) => state.overlayIds.slice(0, -1).includes(overlayId));

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    addOverlay(overlayId);
    return () => removeOverlay(overlayId);
  }, [isOpen, overlayId, addOverlay, removeOverlay]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isOpen || isCovered) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isCovered, onDismiss]);

  return (
    <Portal name={overlayId}>
      <OverlayIdContext key={overlayId} value={overlayId}>
        <EscapeKeyListener onDismiss={onDismiss} />
        <FocusScope loop focusOnIdle={false} enabled={isOpen}>
          <View
            role={role}
            aria-label={label}
            aria-modal={isOpen}
            position="absolute"
            inset={0}
            zIndex={0}
            overflow="hidden"
            outlineWidth={0}
            pointerEvents={isOpen ? 'auto' : 'none'}
            {...getCoveredProps(isCovered || !isOpen)}
          >
            {children}
          </View>
        </FocusScope>
      </OverlayIdContext>
    </Portal>
  );
}
