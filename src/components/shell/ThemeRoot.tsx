import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { TamaguiProvider } from 'tamagui';

import { MotionReducedContext, useSystemMotionSetting } from '@/hooks/useIsMotionReduced';
import { palette } from '@/theme/palette';
import { tamaguiConfig } from '@/theme/tamaguiConfig';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.page,
    card: palette.sheet,
    border: palette.border,
  },
};

export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
      <ThemeProvider value={NAVIGATION_THEME}>
        <MotionReducedContext value={useSystemMotionSetting()}>
          <StatusBar style="light" />
          {children}
        </MotionReducedContext>
      </ThemeProvider>
    </TamaguiProvider>
  );
}
