import { useEffect, useEffectEvent, useState } from 'react';

import type { TaskOptions } from '@/services/taskRunner';

/** Smaller changes of progress are not worth a render. */
const PROGRESS_STEP = 0.05;

export interface Calculation<Result> {
  /** Null until the calculation for the current key has finished. */
  readonly result: Result | null;
  readonly progress: number;
}

interface KeyedCalculation<Result> extends Calculation<Result> {
  readonly inputKey: string;
  readonly error?: unknown;
}

/**
 * Runs `calculate` whenever `inputKey` changes, and aborts the previous run. A result is never
 * returned for another key. A null `inputKey` runs nothing. A failure goes to the error boundary.
 */
export function useCalculation<Result>(
  inputKey: string | null,
  calculate: (options: Required<TaskOptions>) => Promise<Result | null>,
): Calculation<Result> {
  const [state, setState] = useState<KeyedCalculation<Result> | null>(null);
  const startCalculation = useEffectEvent(calculate);

  useEffect(() => {
    if (inputKey === null) return undefined;
    const controller = new AbortController();
    let reportedProgress = 0;
    const updateState = (changes: Partial<KeyedCalculation<Result>>): void => {
      if (!controller.signal.aborted) setState({ inputKey, result: null, progress: 1, ...changes });
    };
    const reportProgress = (progress: number): void => {
      if (progress - reportedProgress < PROGRESS_STEP) return;
      reportedProgress = progress;
      updateState({ progress });
    };
    startCalculation({ signal: controller.signal, onProgress: reportProgress }).then(
      (result) => updateState({ result }),
      (error: unknown) => updateState({ error }),
    );
    return () => controller.abort();
  }, [inputKey]);

  if (state?.inputKey !== inputKey) return { result: null, progress: 0 };
  if (state.error) throw state.error;
  return state;
}
