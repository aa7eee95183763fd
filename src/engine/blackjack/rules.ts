import type { ShoeConfig } from '../shoe/shoe';

export const SURRENDER_RULES = ['none', 'late', 'early'] as const;
export type SurrenderRule = (typeof SURRENDER_RULES)[number];

export const MAX_SPLIT_HANDS = 4;

/**
 * The rules that vary. The others are fixed: the dealer peeks, any first two cards may double,
 * pairs resplit to four hands, and aces split once and get one card each.
 */
export interface BlackjackRules extends ShoeConfig {
  /** The dealer hits soft 17. */
  readonly h17: boolean;
  /** Doubling after a split is allowed. */
  readonly das: boolean;
  readonly surrender: SurrenderRule;
  /** Units won by a natural: 1.5 for 3:2, 1.2 for 6:5. */
  readonly bjPayout: number;
}
