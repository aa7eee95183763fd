import type { RankCounts } from '../shoe/shoe';
import type { Action, Situation } from './actions';
import type { BlackjackRules } from './rules';

export type EstimateReason = 'timeout' | 'insufficientCards' | 'dealerBlackjack';

export const DEALER_OUTCOMES = ['17', '18', '19', '20', '21', 'bust'] as const;

/** Probabilities of the dealer's final total, given no dealer blackjack. */
export type DealerDistribution = Readonly<Record<(typeof DEALER_OUTCOMES)[number], number>>;

/** Net units per initial bet, with an entry for each legal action only. */
export type ActionEvs = Readonly<Partial<Record<Action, number>>>;

export interface BlackjackInput {
  readonly rules: BlackjackRules;
  /** Must have at least one legal action. */
  readonly situation: Situation;
  /** Excludes the player's cards and the up card; includes the dealer's hole card. */
  readonly unseen: RankCounts;
}

export interface ChartAdvice {
  /** The chart's action after its fallback, so always legal. */
  readonly chartAction: Action;
  /** The share of unseen cards that bust the hand. */
  readonly bustChance: number;
}

interface ExactEvaluation extends ChartAdvice {
  readonly kind: 'exact';
  readonly actionEvs: ActionEvs;
  readonly dealer: DealerDistribution;
  /** The EVs include the risk of a dealer blackjack, because early surrender is on offer. */
  readonly isBeforePeek: boolean;
}

interface EstimatedEvaluation extends ChartAdvice {
  readonly kind: 'estimated';
  readonly reason: EstimateReason;
  /** With `insufficientCards`: the exact figures that do not depend on the missing cards. */
  readonly partial?: {
    readonly actionEvs: ActionEvs;
    readonly dealer: DealerDistribution;
  };
}

export type BlackjackEvaluation = ExactEvaluation | EstimatedEvaluation;
