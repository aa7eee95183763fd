import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { YStack, type YStackProps } from 'tamagui';

import { palette } from '@/theme/palette';

function FeltShading(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="45%" r="75%">
            <Stop offset="0.35" stopColor={palette.felt} />
            <Stop offset="1" stopColor={palette.feltEdge} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The green cloth behind dealt cards. */
export function FeltSurface({ children, ...props }: YStackProps): ReactNode {
  return (
    <YStack
      overflow="hidden"
      borderRadius="$lg"
      borderWidth={1}
      borderColor="$goldBorder"
      backgroundColor="$felt"
      {...props}
    >
      <FeltShading />
      {children}
    </YStack>
  );
}
