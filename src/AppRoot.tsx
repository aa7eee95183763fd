/// <reference types="expo/types" />
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

const routes = require.context('./app');

/** Starts the app on `services`. Each entry point calls this once. */
export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
