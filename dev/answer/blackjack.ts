import { z } from 'zod/v3';

import { createSituation, getLegalActions } from '@/engine/blackjack/actions';
import {
  type ActionEvs,
  type BlackjackEvaluation,
  type BlackjackInput,
  type DealerDistribution,
} from '@/engine/blackjack/evaluation';
import {
  createUnseenState,
  findDealerEstimateReason,
  getBustChance,
  type DealerInput,
} from '@/engine/blackjack/shoeOdds';
import { getDealerDistribution } from '@/engine/blackjack/solver/dealer';
import { parseCardCodes } from '@/engine/cards/card';
import { DECK_VARIANTS } from '@/engine/cards/deck';
import { PRESET_LIMITS } from '@/engine/presets/preset';
import type { RankCounts } from '@/engine/shoe/shoe';
import type { BlackjackEvaluator } from '@/services/blackjackEvaluator';
import { createBlackjackServices } from '@/services/blackjackServices';
import { systemClock } from '@/services/clock';

export const tableRulesSchema = z.object({
  decks: z.number().int().min(PRESET_LIMITS.decks.min).max(PRESET_LIMITS.decks.max),
  variant: z.enum(DECK_VARIANTS),
  h17: z.boolean(),
  das: z.boolean(),
});

const caseSchema = tableRulesSchema.extend({
  remaining: z.array(z.number().int().nonnegative()).length(10),
  player: z.string().min(2),
  up: z.string().min(1),
});

export interface BlackjackAnswer {
  readonly stand: number | null;
  readonly hit: number | null;
  readonly double: number | null;
  readonly split: number | null;
  readonly bustNext: number;
  readonly dealer: DealerDistribution | null;
}

/** `remaining` counts the aces, then 2 to 9, then all ten-value cards. */
function parseRemainingCounts(remaining: readonly number[]): RankCounts {
  const entries = [...'A23456789K'].map((rank, index) => [rank, remaining[index]]);
  return { T: 0, J: 0, Q: 0, ...Object.fromEntries(entries) };
}

/** Returns null if the dealer must have a blackjack or might run out of cards. */
export function calculateDealerDistribution(input: DealerInput): DealerDistribution | null {
  const shoe = createUnseenState(input);
  return findDealerEstimateReason(shoe) === null ? getDealerDistribution(shoe) : null;
}

/** Includes the EVs that an estimated evaluation still has. */
export function getKnownEvs(evaluation: BlackjackEvaluation): ActionEvs {
  return (evaluation.kind === 'exact' ? evaluation : evaluation.partial)?.actionEvs ?? {};
}

async function calculateKnownEvs(
  evaluator: BlackjackEvaluator,
  input: BlackjackInput,
): Promise<ActionEvs> {
  if (getLegalActions(input.situation, input.rules).length === 0) return {};
  return getKnownEvs(await evaluator.evaluateHandInBackground(input, { timeLimitMs: Infinity }));
}

/** An action is null if it is illegal or if the cards might run out after it. */
export async function answerFile(content: unknown): Promise<BlackjackAnswer[]> {
  const { cases } = z.object({ cases: z.array(caseSchema) }).parse(content);
  const { blackjackEvaluator } = createBlackjackServices(systemClock);
  const answers: BlackjackAnswer[] = [];
  for (const { remaining, player, up, ...tableRules } of cases) {
    const rules = { ...tableRules, surrender: 'none', bjPayout: 1.5 } as const;
    const [dealerUp] = parseCardCodes(up);
    const situation = createSituation(parseCardCodes(player), dealerUp);
    const unseen = parseRemainingCounts(remaining);
    const actionEvs = await calculateKnownEvs(blackjackEvaluator, { rules, situation, unseen });
    answers.push({
      stand: actionEvs.stand ?? null,
      hit: actionEvs.hit ?? null,
      double: actionEvs.double ?? null,
      split: actionEvs.split ?? null,
      bustNext: getBustChance(situation.playerCards, unseen),
      dealer: calculateDealerDistribution({ rules, dealerUp, unseen }),
    });
  }
  return answers;
}
