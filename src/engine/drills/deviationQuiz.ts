import { getLegalActions, type Action, type Situation } from '../blackjack/actions';
import { ACE_VALUE } from '../blackjack/values';
import { SIX_DECK_PRESET } from '../presets/preset';
import { pickInteger, pickItem, shuffleItems, type RandomSource } from '../random/random';
import type { Choice } from '../session/hand';
import { CHOICE_LABELS } from '../text/blackjackLabels';
import { formatWithSign } from '../text/numbers';
import { dealCellSituation } from './cellHands';
import { describeDeviationHand, type CountDeviation, type DealerRule } from './deviationTable';
import type { DrillAnswer } from './drillResult';
import { formatAnswerCards, gradeText } from './drillSession';

/** From the index to the true count asked: as many below the index as at or above it. */
const COUNT_OFFSETS = [-3, -2, -1, 0, 1, 2];

export interface DeviationQuestion {
  readonly deviation: CountDeviation;
  readonly index: number;
  readonly trueCount: number;
  readonly situation: Situation;
  readonly legalActions: readonly Action[];
}

function dealQuestion(
  deviation: CountDeviation,
  dealerRule: DealerRule,
  random: RandomSource,
): DeviationQuestion {
  const index = deviation.indices[dealerRule];
  const trueCounts = COUNT_OFFSETS.map((offset) => index + offset).filter(
    (trueCount) => trueCount !== deviation.disputedCounts[dealerRule],
  );
  const address = deviation.address ?? {
    section: 'hard',
    row: pickInteger(random, 5, 19),
    upValue: ACE_VALUE,
  };
  const situation = dealCellSituation(address, 'std52', random);
  const legalActions = getLegalActions(situation, {
    ...SIX_DECK_PRESET,
    surrender: deviation.play === 'surrender' ? 'late' : 'none',
  });
  return { deviation, index, trueCount: pickItem(random, trueCounts), situation, legalActions };
}

/** Asks every one of `deviations` before it repeats any. */
export function dealDeviationQuestions(
  deviations: readonly CountDeviation[],
  dealerRule: DealerRule,
  questionCount: number,
  random: RandomSource,
): DeviationQuestion[] {
  const passCount = Math.ceil(questionCount / deviations.length);
  return Array.from({ length: passCount }, () => shuffleItems(random, deviations))
    .flat()
    .slice(0, questionCount)
    .map((deviation) => dealQuestion(deviation, dealerRule, random));
}

export function gradeDeviationAnswer(
  { deviation, index, trueCount, situation }: DeviationQuestion,
  choice: Choice,
): DrillAnswer {
  const expected = trueCount >= index ? deviation.play : deviation.basePlay;
  const prompt = `${describeDeviationHand(deviation)} at ${formatWithSign(trueCount)} (index ${formatWithSign(index)})`;
  return {
    ...gradeText(prompt, CHOICE_LABELS[choice], CHOICE_LABELS[expected]),
    cardCodes: formatAnswerCards(situation.playerCards, [situation.dealerUp]),
  };
}

export function explainDeviation({ deviation, index }: DeviationQuestion): string {
  const baseLabel = CHOICE_LABELS[deviation.basePlay].toLowerCase();
  return `${CHOICE_LABELS[deviation.play]} at ${formatWithSign(index)} or higher; otherwise ${baseLabel}.`;
}
