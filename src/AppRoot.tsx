/// <reference types="expo/types" />
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ALL_FONT_ASSETS } from '@/components/shell/fontAssets';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

// The fonts load while the router starts. StartupBoundary waits for them and handles a failure.
loadAsync(ALL_FONT_ASSETS).catch(() => undefined);

const routes = require.context('./app');

/** The whole app, running on the `services` that an entry point hands in. */
export function AppRoot({ services }: { readonly services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
