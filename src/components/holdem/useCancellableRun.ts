import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useCalculation, type Calculation } from '@/hooks/useCalculation';
import type { TaskOptions } from '@/services/taskRunner';

export interface CancellableRun<Result> extends Calculation<Result> {
  readonly isCancelled: boolean;
  setIsCancelled(isCancelled: boolean): void;
}

/** As `useCalculation`, but the user can cancel it, and it does not run behind another screen. */
export function useCancellableRun<Result>(
  inputKey: string | null,
  calculate: (options: TaskOptions) => Promise<Result>,
): CancellableRun<Result> {
  const isFocused = useIsFocused();
  const [state, setState] = useState({ inputKey, isCancelled: false });
  const [finished, setFinished] = useState<{ inputKey: string | null; result: Result } | null>(
    null,
  );
  if (state.inputKey !== inputKey) setState({ inputKey, isCancelled: false });

  const finishedResult = finished?.inputKey === inputKey ? finished.result : null;
  const shouldRun = isFocused && !state.isCancelled && finishedResult === null;
  const { result, progress } = useCalculation(shouldRun ? inputKey : null, calculate);
  if (result !== null) setFinished({ inputKey, result });

  return {
    result: finishedResult,
    progress,
    isCancelled: state.isCancelled,
    setIsCancelled: (isCancelled) => setState({ inputKey, isCancelled }),
  };
}
