import { PortalHost } from '@rn-primitives/portal';
import { Stack, usePathname } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoveredProps } from '@/components/common/Overlay';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useOverlays } from '@/hooks/useStores';

import { loadScreenBundle } from './deferredScreen';
import { DialogPresenter } from './DialogPresenter';
import { DoubleTapBoundary } from './DoubleTapBoundary';
import { StartupBoundary } from './StartupBoundary';
import { ThemeRoot } from './ThemeRoot';
import { TOAST_HOST_NAME, ToastPresenter } from './ToastPresenter';

/** Long enough for the first screen to paint, and shorter than a user takes to react to it. */
const PRELOAD_DELAY_MS = 150;

function ScreenLayer({ children }: PropsWithChildren): ReactNode {
  const topOverlayId = useOverlays((state) => state.overlayIds.at(-1));
  useDoubleTapGuard(topOverlayId);
  useDoubleTapGuard(usePathname());

  useEffect(() => {
    // A failed preload is retried, and reported, by the screen that needs the bundle.
    const timer = setTimeout(() => loadScreenBundle().catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    // A collapsable view would be recreated, with its screens, when its props change.
    <View collapsable={false} style={styles.fill} {...getCoveredProps(topOverlayId !== undefined)}>
      {children}
    </View>
  );
}

export function AppShell(): ReactNode {
  return (
    <ThemeRoot>
      <DoubleTapBoundary>
        <StartupBoundary>
          <ScreenLayer>
            <Stack screenOptions={{ headerShown: false }} />
          </ScreenLayer>
          <DialogPresenter />
          <ToastPresenter />
          <PortalHost />
          <PortalHost name={TOAST_HOST_NAME} />
        </StartupBoundary>
      </DoubleTapBoundary>
    </ThemeRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
