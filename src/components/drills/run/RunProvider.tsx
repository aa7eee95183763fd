import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';

import type { DrillKind } from '@/engine/drills/drillResult';
import { createDrillSession, type DrillOutcome } from '@/engine/drills/drillSession';
import type { RulePreset } from '@/engine/presets/preset';
import { finishSession } from '@/engine/session/session';
import { replaySession, type LoadedSession } from '@/engine/session/sessionState';
import { useServices } from '@/hooks/useServices';
import { useHistory } from '@/hooks/useStores';

import { RunControlsContext } from './useRunControls';

interface RunProviderProps {
  readonly kind: DrillKind;
  readonly preset: RulePreset;
  readonly children: ReactNode;
  onSaved(loaded: LoadedSession): void;
  onQuit(): void;
}

function subscribeToInterruptions(onInterrupt: () => void): () => void {
  const stateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') onInterrupt();
  });
  // Android's notification drawer covers the app without changing its state.
  const blurSubscription =
    Platform.OS === 'android' ? AppState.addEventListener('blur', onInterrupt) : null;
  return () => {
    stateSubscription.remove();
    blurSubscription?.remove();
  };
}

/** The lifetime of one run: pausing, keeping the screen awake and saving once. */
export function RunProvider({
  kind,
  preset,
  children,
  onSaved,
  onQuit,
}: RunProviderProps): ReactNode {
  const { clock, random, wakeLock } = useServices();
  const saveSession = useHistory((state) => state.saveSession);
  const [startEpochMs] = useState(() => clock.getEpochMs());
  const [isPaused, setIsPaused] = useState(false);
  const isSaved = useRef(false);

  useEffect(() => subscribeToInterruptions(() => setIsPaused(true)), []);
  useEffect(() => (isPaused ? undefined : wakeLock.acquireLock()), [isPaused, wakeLock]);
  // Going back pauses first, so that a stray swipe does not discard the run.
  usePreventRemove(!isPaused, () => setIsPaused(true));

  function finishRun(outcome: DrillOutcome): void {
    if (isSaved.current) return;
    isSaved.current = true;
    const session = finishSession(
      createDrillSession({ kind, preset, startEpochMs }, outcome, random),
      clock.getEpochMs(),
    );
    saveSession(session);
    onSaved(replaySession(session));
  }

  return (
    <RunControlsContext value={{ kind, isPaused, setIsPaused, quitRun: onQuit, finishRun }}>
      {children}
    </RunControlsContext>
  );
}
