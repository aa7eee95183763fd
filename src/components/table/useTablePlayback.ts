import { useEffect, useState } from 'react';

import type { LoadedSession } from '@/engine/session/sessionState';
import type { Step } from '@/engine/session/step';
import { findDealerStep } from '@/engine/table/dealing';
import type { DealingPace, TableConfig } from '@/engine/table/tableConfig';
import { createTableView, showStep, type TableView } from '@/engine/table/tableView';
import { DOUBLE_TAP_MS } from '@/theme/metrics';

const CARD_INTERVALS_MS: Readonly<Record<DealingPace, number>> = {
  slow: 1000,
  normal: 550,
  fast: 280,
  instant: 0,
};

/** The margin covers the time that the second tap stays down. */
const INPUT_LOCK_MS = DOUBLE_TAP_MS + 50;

interface TablePlayback {
  readonly view: TableView;
  /** Some stored steps are not shown yet. */
  readonly isDealing: boolean;
  /** False while dealing, and briefly after a play or a skip, so that a double tap acts once. */
  readonly acceptsInput: boolean;
  showAllSteps(): void;
}

function showStepsWhile(
  initialView: TableView,
  steps: readonly Step[],
  shouldShowNext: (view: TableView) => boolean,
): TableView {
  let view = initialView;
  while (view.state.stepCount < steps.length && shouldShowNext(view)) {
    view = showStep(view, steps[view.state.stepCount]);
  }
  return view;
}

/** The user's own step and the card that it asks for do not wait for the dealing pace. */
function isNextStepImmediate({ table, state }: TableView, steps: readonly Step[]): boolean {
  const lastStep: Step | undefined = steps[state.stepCount - 1];
  const isCardRequested =
    lastStep?.kind === 'handStart' ||
    (lastStep?.kind === 'decision' && (lastStep.action === 'hit' || lastStep.action === 'double'));
  return isCardRequested || findDealerStep(table) === null;
}

/** Reveals the session's stored steps at the dealing pace. Only mounting replays the whole log. */
export function useTablePlayback(active: LoadedSession, config: TableConfig): TablePlayback {
  const { steps } = active.session;
  const intervalMs = CARD_INTERVALS_MS[config.pace];
  const [storedView, setStoredView] = useState(() => createTableView(active, config));
  const [skipCount, setSkipCount] = useState(0);
  // Increases with every play and every skip.
  const inputVersion = steps.length + skipCount;
  const [unlockedVersion, setUnlockedVersion] = useState(inputVersion);

  const view = showStepsWhile(
    storedView,
    steps,
    (current) => intervalMs === 0 || isNextStepImmediate(current, steps),
  );
  if (view !== storedView) setStoredView(view);
  const isDealing = view.state.stepCount < steps.length;

  useEffect(() => {
    const nextStep = steps.at(view.state.stepCount);
    if (!nextStep) return undefined;
    const timer = setTimeout(() => setStoredView(showStep(view, nextStep)), intervalMs);
    return () => clearTimeout(timer);
  }, [view, steps, intervalMs]);

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedVersion(inputVersion), INPUT_LOCK_MS);
    return () => clearTimeout(timer);
  }, [inputVersion]);

  function showAllSteps(): void {
    setStoredView(showStepsWhile(view, steps, () => true));
    setSkipCount((count) => count + 1);
  }

  return {
    view,
    isDealing,
    acceptsInput: !isDealing && unlockedVersion === inputVersion,
    showAllSteps,
  };
}
