import { VERDICT_STYLES } from '@/components/blackjack/VerdictBanner';
import type { GlyphName } from '@/components/common/Glyph';
import type { BlackjackEvaluation } from '@/engine/blackjack/evaluation';
import { getInsuranceEv, type Hand } from '@/engine/session/hand';
import { getTenDensity, type RankCounts } from '@/engine/shoe/shoe';
import type { DealingPace, HelpLevel } from '@/engine/table/tableConfig';
import { isCutCardReached, type TableRequest } from '@/engine/table/tableRequest';
import { isDealingDiscards, type TableState } from '@/engine/table/tableState';
import type { TableEvent } from '@/engine/table/tableView';
import { CHOICE_LABELS, describeHand, VERDICT_LABELS } from '@/engine/text/blackjackLabels';
import { rankActionEvs } from '@/engine/text/chartExplanation';
import { formatEvMagnitude, formatPercent, formatWithSign } from '@/engine/text/numbers';
import type { ColorName } from '@/theme/palette';

export const HELP_LEVEL_LABELS: Readonly<Record<HelpLevel, string>> = {
  guided: 'Guided',
  coached: 'Coached',
  exam: 'Exam',
};

export const PACE_LABELS: Readonly<Record<DealingPace, string>> = {
  slow: 'Slow',
  normal: 'Normal',
  fast: 'Fast',
  instant: 'Instant',
};

export interface Notice {
  readonly glyph: GlyphName;
  readonly color: ColorName;
  readonly title: string;
  readonly detail: string;
}

/** Omits a wrong action, because "Hard 7 v 6: stand" reads as advice. */
function describePlay(hand: Hand): string {
  const { kind, verdict, action } = hand;
  if (kind === 'insurance') return action === 'insure' ? 'Insurance taken' : 'Insurance declined';
  if (verdict === 'error') return describeHand(hand);
  return `${describeHand(hand)}: ${CHOICE_LABELS[action].toLowerCase()}`;
}

function getVerdictNotice(hand: Hand): Notice {
  const { verdict, correctAction, evLoss, isHinted } = hand;
  const parts = [describePlay(hand)];
  if (evLoss === null) parts.push('estimated');
  if (evLoss) parts.push(`EV ${evLoss > 0 ? 'lost' : 'gained'} ${formatEvMagnitude(evLoss)}`);
  if (isHinted) parts.push('hinted');
  const source = hand.kind === 'insurance' ? 'Best' : 'Chart action';
  const correction = verdict === 'error' ? `. ${source}: ${CHOICE_LABELS[correctAction]}` : '';
  return {
    ...VERDICT_STYLES[verdict],
    title: VERDICT_LABELS[verdict] + correction,
    detail: parts.join(' · '),
  };
}

export function getEventNotice(event: TableEvent | null, helpLevel: HelpLevel): Notice | null {
  if (event?.kind === 'shuffle') {
    const [title, detail] = event.isMidRound
      ? ['Out of cards: discards shuffled in', 'The count restarts with the cards showing']
      : ['Shuffled', 'The count restarts at 0'];
    return { glyph: 'shuffle', color: 'goldBright', title, detail };
  }
  if (event === null || helpLevel === 'exam') return null;
  if (event.kind === 'hand') return getVerdictNotice(event.hand);

  const { isCorrect, actualCount, enteredCount } = event.check;
  return {
    ...VERDICT_STYLES[isCorrect ? 'correct' : 'error'],
    title: isCorrect ? 'Correct' : `Wrong. You said ${formatWithSign(enteredCount)}`,
    detail: `The running count is ${formatWithSign(actualCount)}`,
  };
}

const HINT_STYLE = { glyph: 'help-circle', color: 'goldBright' } as const;

export function getInsuranceHint(unseen: RankCounts): Notice {
  const choice = getInsuranceEv(unseen) > 0 ? 'insure' : 'declineInsurance';
  const detail = `Unseen tens: ${formatPercent(getTenDensity(unseen))}. Insure above a third`;
  return { ...HINT_STYLE, title: `Hint: ${CHOICE_LABELS[choice]}`, detail };
}

export function getActionHint(request: TableRequest, evaluation: BlackjackEvaluation): Notice {
  const { chartAction } = evaluation;
  const bestAction =
    evaluation.kind === 'exact' ? rankActionEvs(evaluation.actionEvs)[0].action : chartAction;
  const [chartLabel, bestLabel] = [chartAction, bestAction].map((action) =>
    request.kind === 'earlySurrender' && action !== 'surrender'
      ? CHOICE_LABELS.playOn
      : CHOICE_LABELS[action],
  );
  const detail =
    bestLabel === chartLabel
      ? 'This play will not count towards accuracy'
      : `On this shoe, ${bestLabel.toLowerCase()} beats the chart`;
  return { ...HINT_STYLE, title: `Hint: ${chartLabel}`, detail };
}

/** `request` is null while cards are being dealt. */
export function getTablePrompt(table: TableState, request: TableRequest | null): string {
  if (isDealingDiscards(table)) return 'Reshuffled. Count only the cards showing';
  switch (request?.kind) {
    case undefined:
      return 'Tap the table to hurry';
    case 'deal':
      return table.round ? 'Round over' : 'A fresh shoe. Deal when you are ready';
    case 'shuffle':
      return isCutCardReached(table) ? 'Cut card reached' : 'Too few cards for another round';
    case 'countCheck':
      return 'What is the running count?';
    case 'earlySurrender':
      return 'Surrender before the dealer peeks?';
    case 'insurance':
      return 'Insurance? It pays 2 to 1';
    case 'action':
      return `Your turn: ${describeHand({ kind: 'decision', situation: request.situation })}`;
  }
}
