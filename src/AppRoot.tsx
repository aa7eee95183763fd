/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

const routes = require.context('./app');

/** The whole app, running on the `services` that an entry point hands in. */
export function AppRoot({ services }: { readonly services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
