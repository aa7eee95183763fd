import type { Action, Situation } from '../blackjack/actions';
import type { EstimateReason } from '../blackjack/evaluation';
import type { Card } from '../cards/card';
import type { EquityInput, EquityResult } from '../holdem/equity';

/** Who received a card. "other" is any card outside the hand being played. */
export type CardRecipient = 'player' | 'dealer' | 'other';

/** "playOn" declines early surrender before the dealer peeks. */
export type DecisionChoice = Action | 'playOn';

export interface CardStep {
  readonly kind: 'card';
  readonly card: Card;
  readonly recipient: CardRecipient;
}

/** Starts a hand in the Logger, or a round at the practice table. */
export interface HandStartStep {
  readonly kind: 'handStart';
}

interface GradedStepFields {
  readonly situation: Situation;
  /** A hinted play does not count toward accuracy. */
  readonly isHinted: boolean;
  /** Deleted in Review. The step stays because the steps after it depend on the choice. */
  readonly isDeleted: boolean;
}

export interface DecisionStep extends GradedStepFields {
  readonly kind: 'decision';
  readonly action: DecisionChoice;
  readonly correctAction: DecisionChoice;
  /** EV of `correctAction` minus EV of `action`. Null exactly when `estimateReason` is set. */
  readonly evLoss: number | null;
  readonly estimateReason: EstimateReason | null;
}

export interface InsuranceStep extends GradedStepFields {
  readonly kind: 'insurance';
  readonly isTaken: boolean;
}

export interface ShuffleStep {
  readonly kind: 'shuffle';
  /** Face-up cards that stay on the table when the discards are shuffled in mid-round. */
  readonly cardsInPlay: readonly Card[];
}

interface EnteredCountStep {
  readonly kind: 'countCheck';
  readonly enteredCount: number;
}

export interface SavedEquity extends EquityInput {
  readonly result: EquityResult;
  readonly note: string;
}

export interface HoldemHandStep {
  readonly kind: 'holdemHand';
  readonly hand: SavedEquity;
}

export type Step =
  | CardStep
  | HandStartStep
  | DecisionStep
  | InsuranceStep
  | ShuffleStep
  | EnteredCountStep
  | HoldemHandStep;

export const HAND_START_STEP: HandStartStep = { kind: 'handStart' };
export const FULL_SHUFFLE_STEP: ShuffleStep = { kind: 'shuffle', cardsInPlay: [] };

export function createCardStep(card: Card, recipient: CardRecipient = 'other'): CardStep {
  return { kind: 'card', card, recipient };
}

export function createInsuranceStep(situation: Situation, isTaken: boolean): InsuranceStep {
  return { kind: 'insurance', situation, isTaken, isHinted: false, isDeleted: false };
}
