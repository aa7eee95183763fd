import type { Situation } from '../blackjack/actions';
import { formatCardCode, formatCardCodes } from '../cards/card';
import type { RulePreset } from '../presets/preset';
import type { Step } from '../session/step';
import { findDealerStep } from './dealing';
import type { TableConfig } from './tableConfig';
import { getTableRequest, isChoiceRequest, type TableRequest } from './tableRequest';
import { applyTableStep, createTableState, type TableState } from './tableState';

function formatSituationKey(situation: Situation): string {
  const { playerCards, dealerUp, splitHandCount, isSurrenderClosed } = situation;
  return `${formatCardCodes([...playerCards, dealerUp])} ${splitHandCount} ${isSurrenderClosed}`;
}

function formatDealerStepKey(step: Step): string | null {
  if (step.kind === 'card') return step.recipient + formatCardCode(step.card);
  return step.kind === 'shuffle' ? formatCardCodes(step.cardsInPlay) : null;
}

function isAnswerToRequest(step: Step, request: TableRequest): boolean {
  switch (step.kind) {
    case 'handStart':
      return request.kind === 'deal';
    case 'shuffle':
      return request.kind === 'shuffle' && step.cardsInPlay.length === 0;
    case 'countCheck':
      return request.kind === 'countCheck';
    case 'decision':
    case 'insurance':
      return (
        isChoiceRequest(request) &&
        request.choices.includes(step.kind === 'decision' ? step.action : 'insure') &&
        formatSituationKey(step.situation) === formatSituationKey(request.situation)
      );
    // The equity calculator can save a hand to any active session.
    case 'holdemHand':
      return true;
    case 'card':
      return false;
  }
}

/** Throws a RangeError unless `steps` is a log that a table with `config` could have produced. */
export function replayTable(
  preset: RulePreset,
  config: TableConfig,
  steps: readonly Step[],
): TableState {
  let table = createTableState(preset, config);
  steps.forEach((step, stepIndex) => {
    const dealerStep = findDealerStep(table);
    const isExpected = dealerStep
      ? formatDealerStepKey(step) === formatDealerStepKey(dealerStep)
      : isAnswerToRequest(step, getTableRequest(table));
    if (!isExpected) {
      throw new RangeError(`steps[${stepIndex}] "${step.kind}" does not match seed ${config.seed}`);
    }
    table = applyTableStep(table, step);
  });
  if (findDealerStep(table)) {
    throw new RangeError(`steps ends at length ${steps.length} while a dealer step is due`);
  }
  return table;
}
