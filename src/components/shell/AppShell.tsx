import { PortalHost } from '@rn-primitives/portal';
import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoveredProps } from '@/components/common/Overlay';
import { useOverlays } from '@/hooks/useStores';

import { DialogPresenter } from './DialogPresenter';
import { StartupBoundary } from './StartupBoundary';
import { ThemeRoot } from './ThemeRoot';
import { TOAST_HOST_NAME, ToastPresenter } from './ToastPresenter';

function ScreenLayer({ children }: PropsWithChildren): ReactNode {
  const isCovered = useOverlays((state) => state.overlayIds.length > 0);
  return (
    // A collapsable view would be recreated, with its screens, when its props change.
    <View collapsable={false} style={styles.fill} {...getCoveredProps(isCovered)}>
      {children}
    </View>
  );
}

export function AppShell(): ReactNode {
  return (
    <ThemeRoot>
      <StartupBoundary>
        <ScreenLayer>
          <Stack screenOptions={{ headerShown: false }} />
        </ScreenLayer>
        <DialogPresenter />
        <ToastPresenter />
        <PortalHost />
        <PortalHost name={TOAST_HOST_NAME} />
      </StartupBoundary>
    </ThemeRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
