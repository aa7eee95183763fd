import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/common/Screen';
import { BusyMessage } from '@/components/common/StatusMessage';
import { ResetAllDataContext } from '@/hooks/useResetAllData';
import { useServices } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { createLifecycleStore } from '@/stores/lifecycleStore';

import { ALL_FONT_ASSETS } from './fontAssets';
import { WaitingTabScreen } from './WaitingTabScreen';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stores are ready. New stores remount `children`. */
export function StartupBoundary({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(ALL_FONT_ASSETS);
  const [lifecycle] = useState(() => createLifecycleStore(services));
  const { phase, startLifecycle, takeOverLock, resetAllData } = useStore(lifecycle);
  const canRender = phase.name !== 'starting' && (areFontsLoaded || fontError !== null);

  // A layout effect, so that storage is read while the router's own effects run.
  useLayoutEffect(() => startLifecycle(), [startLifecycle]);

  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  if (phase.name === 'failed') throw phase.error;
  if (!canRender) return null;
  if (phase.name === 'waitingForTab') return <WaitingTabScreen onTakeOver={takeOverLock} />;
  if (phase.name !== 'ready') {
    return (
      <Screen title="Cutcard" isTab>
        <BusyMessage message="Removing your data…" />
      </Screen>
    );
  }
  return (
    <StoresContext key={phase.generation} value={phase.stores}>
      <ResetAllDataContext value={resetAllData}>{children}</ResetAllDataContext>
    </StoresContext>
  );
}
