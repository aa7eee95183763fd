import { createContext, use } from 'react';

import type { DrillKind } from '@/engine/drills/drillResult';
import type { DrillOutcome } from '@/engine/drills/drillSession';

interface RunControls {
  readonly kind: DrillKind;
  readonly isPaused: boolean;
  setIsPaused(isPaused: boolean): void;
  /** Returns to the setup and saves nothing. */
  quitRun(): void;
  /** Saves the run and shows its results. */
  finishRun(outcome: DrillOutcome): void;
}

export const RunControlsContext = createContext<RunControls | null>(null);

export function useRunControls(): RunControls {
  const controls = use(RunControlsContext);
  if (!controls) throw new Error('useRunControls requires a RunProvider');
  return controls;
}
