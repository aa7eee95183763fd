import type { BlackjackEvaluation } from '@/engine/blackjack/evaluation';
import type { BlackjackEvaluator } from '@/services/blackjackEvaluator';

export function createFixedBlackjackEvaluator(result: BlackjackEvaluation): BlackjackEvaluator {
  return { evaluateHand: () => result, evaluateHandInBackground: async () => result };
}
