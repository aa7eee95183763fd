import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { BusyMessage } from '@/components/common/StatusMessage';

import type * as screenBundle from './screenBundle';

type Screens = typeof screenBundle;

let loadedScreens: Screens | undefined;

/** On web this downloads the bundle. On a phone the bundle is part of the app. */
export async function loadScreenBundle(): Promise<Screens> {
  loadedScreens ??= await import('./screenBundle');
  return loadedScreens;
}

function useScreenBundle(): Screens | undefined {
  const [result, setResult] = useState<Screens | Error | undefined>(loadedScreens);
  useEffect(() => {
    if (!result) loadScreenBundle().then(setResult, setResult);
  }, [result]);
  if (result instanceof Error) throw result;
  return result;
}

/** Does not use `React.lazy`, because Suspense holds a fallback for 300 ms once it has shown. */
export function createDeferredScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  function DeferredScreen(props: object): ReactNode {
    const LoadedScreen = useScreenBundle()?.[name] as ComponentType | undefined;
    return LoadedScreen ? <LoadedScreen {...props} /> : <BusyMessage message="Opening" />;
  }
  return DeferredScreen as Screens[Name];
}
