import { getLegalActions } from '../blackjack/actions';
import type { BlackjackRules } from '../blackjack/rules';
import { formatCardCodes } from '../cards/card';
import { getRankSupply, type RankCounts } from '../shoe/shoe';
import type { DecisionChoice, DecisionStep, InsuranceStep } from './step';

function assertChoicesAreLegal(step: DecisionStep, rules: BlackjackRules): void {
  const legalChoices: DecisionChoice[] = getLegalActions(step.situation, rules);
  if (legalChoices.includes('surrender')) legalChoices.push('playOn');
  for (const choice of [step.action, step.correctAction]) {
    if (!legalChoices.includes(choice)) {
      throw new RangeError(`choice "${choice}" is not among legalChoices [${legalChoices}]`);
    }
  }
  if (step.action === step.correctAction && step.evLoss) {
    throw new RangeError(`evLoss must be 0 for the correct action, received ${step.evLoss}`);
  }
}

/** Throws unless `step` could have been taken under `rules` with `unseen` left in the shoe. */
export function assertGradedStepIsPossible(
  step: DecisionStep | InsuranceStep,
  rules: BlackjackRules,
  unseen: RankCounts,
): void {
  const { playerCards, dealerUp } = step.situation;
  const cards = [...playerCards, dealerUp];
  for (const { rank } of cards) {
    const heldCount = cards.filter((card) => card.rank === rank).length;
    if (heldCount > getRankSupply(rules, rank) - unseen[rank]) {
      throw new RangeError(`situation cards "${formatCardCodes(cards)}" were not all seen`);
    }
  }
  if (step.kind === 'decision') {
    assertChoicesAreLegal(step, rules);
  } else if (dealerUp.rank !== 'A') {
    throw new RangeError(`insurance requires dealerUp "A", received "${dealerUp.rank}"`);
  }
}
