import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { GLYPH_FONT_ASSETS } from '@/components/common/Glyph';
import { useServices } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { openStores, type Stores } from '@/stores/stores';
import { FONT_ASSETS } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stores are ready. */
export function StartupBoundary({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...GLYPH_FONT_ASSETS });
  const [stores, setStores] = useState<Stores | Error | null>(null);
  const isReady = stores !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    openStores(services).then(setStores, setStores);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (stores instanceof Error) throw stores;
  return isReady && <StoresContext value={stores}>{children}</StoresContext>;
}
