import type { Choice } from '@/engine/session/hand';
import type { Step } from '@/engine/session/step';
import { createChoiceStep } from '@/engine/table/choiceStep';
import { playUserStep } from '@/engine/table/dealing';
import type { TableConfig } from '@/engine/table/tableConfig';
import { isChoiceRequest, type TableRequest } from '@/engine/table/tableRequest';
import type { TableView } from '@/engine/table/tableView';
import { useBlackjackEvaluation } from '@/hooks/useBlackjackFigures';
import { useServices } from '@/hooks/useServices';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useStores } from '@/hooks/useStores';

import { getActionHint, getInsuranceHint, type Notice } from './tableText';

interface TableInput {
  /** Null unless the user asked for a hint on the current decision. */
  readonly hint: Notice | null;
  requestHint(): void;
  /** Stores `step` together with the dealer's steps that follow it. */
  playStep(step: Step): void;
  playChoice(choice: Choice): void;
}

export function useTableInput(
  { table, state }: TableView,
  request: TableRequest | null,
  config: TableConfig,
): TableInput {
  const { blackjackEvaluator } = useServices();
  const { activeSession } = useStores();
  const { recordSteps } = useSessionControls();
  const isHinted = config.hintedStepCount === state.stepCount;

  const input = isChoiceRequest(request)
    ? { rules: table.setup.preset, situation: request.situation, unseen: state.unseen }
    : null;
  // Evaluating while the user thinks makes the grade ready when an action is pressed.
  const evaluation = useBlackjackEvaluation(request?.kind === 'insurance' ? null : input);

  function findHint(): Notice | null {
    if (!isHinted || request === null) return null;
    if (request.kind === 'insurance') return getInsuranceHint(state.unseen);
    return evaluation && getActionHint(request, evaluation);
  }

  function requestHint(): void {
    activeSession
      .getState()
      .updateSession({ table: { ...config, hintedStepCount: state.stepCount } });
  }

  function playStep(step: Step): void {
    // A second press that arrives before the next render would answer the same request again.
    if (activeSession.getState().active?.state.stepCount !== state.stepCount) return;
    recordSteps(playUserStep(table, step).steps);
  }

  function playChoice(choice: Choice): void {
    if (!input) return;
    const step = createChoiceStep(input.situation, choice, () =>
      blackjackEvaluator.evaluateHand(input),
    );
    playStep({ ...step, isHinted });
  }

  return {
    hint: findHint(),
    requestHint,
    playStep,
    playChoice,
  };
}
