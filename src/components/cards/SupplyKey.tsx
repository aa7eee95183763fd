import type { ReactNode } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { View } from 'tamagui';

import { DISABLED_STYLE, Touchable } from '@/components/common/Touchable';

interface SupplyKeyProps {
  readonly label: string;
  readonly isExhausted: boolean;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
  onPress(): void;
}

/** A key that looks and is announced as disabled when exhausted, but still reports presses. */
export function SupplyKey({
  label,
  isExhausted,
  style,
  children,
  onPress,
}: SupplyKeyProps): ReactNode {
  if (!isExhausted) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={style}>
        {children}
      </Touchable>
    );
  }
  // A view with a disabled state swallows presses, so the state and the handler are on two views.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={[style, DISABLED_STYLE]}>
      <View
        role="button"
        aria-label={label}
        aria-disabled
        {...(Platform.OS !== 'web' && { accessible: true })}
        position="absolute"
        inset={0}
        alignItems="center"
        justifyContent="center"
      >
        {children}
      </View>
    </Pressable>
  );
}
