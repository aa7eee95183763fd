import type { BlackjackEvaluation } from '@/engine/blackjack/evaluation';
import { regradeTimedOutDecisions } from '@/engine/session/regrade';
import type { LoadedSession } from '@/engine/session/sessionState';
import { useCalculation } from '@/hooks/useCalculation';
import { useServices } from '@/hooks/useServices';
import { useHistory } from '@/hooks/useStores';

/** Evaluates the decisions that timed out, with no time limit, and stores their grades. */
export function useTimeoutRegrading({ session, state }: LoadedSession): void {
  const { blackjackEvaluator } = useServices();
  const editSession = useHistory((history) => history.editSession);
  const hands = state.hands.filter((hand) => hand.estimateReason === 'timeout');
  // Deleting a Hold'em hand shifts the step indexes, so the step count is part of the key.
  const inputKey = hands.length > 0 ? `${session.id} ${state.stepCount}` : null;

  useCalculation(inputKey, async ({ signal }) => {
    const evaluations = new Map<number, BlackjackEvaluation>();
    for (const { stepIndex, situation, unseen } of hands) {
      const input = { rules: session.presetSnapshot, situation, unseen };
      const options = { signal, timeLimitMs: Infinity };
      evaluations.set(stepIndex, await blackjackEvaluator.evaluateHandInBackground(input, options));
    }
    await editSession(session.id, (stored) =>
      stored.steps.length === state.stepCount
        ? regradeTimedOutDecisions(stored, evaluations)
        : stored,
    );
  });
}
