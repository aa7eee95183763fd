import { use } from 'react';

import { useServices } from './useServices';
import { StoresContext } from './useStores';

/** Returns a function that plays the tap haptic if the setting is on. */
export function useTapFeedback(): () => void {
  const { haptics } = useServices();
  // Null on the error screen, which renders outside the stores.
  const stores = use(StoresContext);
  return () => {
    if (stores?.preferences.getState().haptics) haptics.playTap();
  };
}
