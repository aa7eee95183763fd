import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

import { createTestServices } from '../standIns/testServices';

/** Runs the timers and promises that are due within `durationMs`. The timers are fake. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(initialUrl: string, overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter('src/app', { initialUrl, wrapper: Wrapper });
  await advanceTime();
  await advanceTime();
  return services;
}

export async function pressButtons(...names: string[]) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime();
  }
}
