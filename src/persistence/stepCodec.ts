import type { Situation } from '@/engine/blackjack/actions';
import type { EstimateReason } from '@/engine/blackjack/evaluation';
import { formatCardCode, formatCardCodes, parseCardCodes, RANKS, SUITS } from '@/engine/cards/card';
import {
  createCardStep,
  HAND_START_STEP,
  type CardRecipient,
  type CardStep,
  type DecisionChoice,
  type DecisionStep,
  type InsuranceStep,
  type SavedEquity,
  type Step,
} from '@/engine/session/step';

// docs/data-format.md specifies these tokens.
const RECIPIENT_CODES: Record<CardRecipient, string> = { other: '', player: 'p', dealer: 'u' };
const CHOICE_CODES: Record<DecisionChoice, string> = {
  hit: 'H',
  stand: 'S',
  double: 'D',
  split: 'P',
  surrender: 'R',
  playOn: 'O',
};
const REASON_CODES: Record<EstimateReason, string> = {
  timeout: 't',
  insufficientCards: 'f',
  dealerBlackjack: 'b',
};

const GRADED_PATTERN = /^(\w+)v([2-9TJQKA][shdc]?)(?:\*([2-4]))?(!)?(\?)?(~)?:(.+)$/;
const DECISION_PATTERN = /^([A-Z])(?:([A-Z])(?:([a-z])|(-?\d{1,2}(?:\.\d+)?(?:e-\d)?)))?$/;
const COUNT_CHECK_PATTERN = /^=(-?\d{1,4})$/;

type DecisionGrade = Pick<DecisionStep, 'action' | 'correctAction' | 'evLoss' | 'estimateReason'>;

function encodeCard({ card, recipient }: CardStep): string {
  return RECIPIENT_CODES[recipient] + formatCardCode(card);
}

// Most tokens are cards, so decoding them is one lookup.
const CARD_STEPS_BY_TOKEN = new Map(
  (Object.keys(RECIPIENT_CODES) as CardRecipient[])
    .flatMap((recipient) =>
      RANKS.flatMap((rank) =>
        [null, ...SUITS].map((suit) => createCardStep({ rank, suit }, recipient)),
      ),
    )
    .map((step) => [encodeCard(step), step]),
);

function encodeOutcome(step: DecisionStep | InsuranceStep): string {
  if (step.kind === 'insurance') return step.isTaken ? 'I' : 'N';
  const { action, correctAction, evLoss, estimateReason } = step;
  if (action === correctAction && estimateReason === null) return CHOICE_CODES[action];
  const cost = estimateReason === null ? evLoss : REASON_CODES[estimateReason];
  return `${CHOICE_CODES[action]}${CHOICE_CODES[correctAction]}${cost}`;
}

function encodeGradedStep(step: DecisionStep | InsuranceStep): string {
  const { playerCards, dealerUp, splitHandCount, isSurrenderClosed } = step.situation;
  const flags =
    (splitHandCount > 1 ? `*${splitHandCount}` : '') +
    (isSurrenderClosed ? '!' : '') +
    (step.isHinted ? '?' : '') +
    (step.isDeleted ? '~' : '');
  return `${formatCardCodes(playerCards)}v${formatCardCode(dealerUp)}${flags}:${encodeOutcome(step)}`;
}

/** A saved Hold'em hand is a placeholder here; the record holds the hands in a separate list. */
export function encodeStep(step: Step): string {
  switch (step.kind) {
    case 'card':
      return encodeCard(step);
    case 'handStart':
      return '|';
    case 'shuffle':
      return `/${formatCardCodes(step.cardsInPlay)}`;
    case 'countCheck':
      return `=${step.enteredCount}`;
    case 'holdemHand':
      return '#';
    case 'decision':
    case 'insurance':
      return encodeGradedStep(step);
  }
}

function matchToken(token: string, pattern: RegExp): RegExpExecArray {
  const match = pattern.exec(token);
  if (!match) throw new SyntaxError(`token "${token}" does not match ${pattern}`);
  return match;
}

function findCodeName<Name extends string>(codes: Record<Name, string>, code: string): Name {
  const name = (Object.keys(codes) as Name[]).find((candidate) => codes[candidate] === code);
  if (!name) throw new SyntaxError(`code "${code}" is not one of [${Object.values(codes)}]`);
  return name;
}

function decodeGrade(outcome: string): DecisionGrade {
  const [, actionCode, correctCode, reasonCode, evLoss] = matchToken(outcome, DECISION_PATTERN);
  return {
    action: findCodeName(CHOICE_CODES, actionCode),
    correctAction: findCodeName(CHOICE_CODES, correctCode ?? actionCode),
    evLoss: reasonCode ? null : Number(evLoss ?? 0),
    estimateReason: reasonCode ? findCodeName(REASON_CODES, reasonCode) : null,
  };
}

// Most decisions follow the chart, so decoding their outcome is one lookup.
const CORRECT_GRADES = new Map(
  Object.values(CHOICE_CODES).map((code) => [code, decodeGrade(code)]),
);

function decodeGradedStep(token: string): DecisionStep | InsuranceStep {
  const [, playerCodes, upCode, splitHandCount, closedFlag, hintFlag, deletedFlag, outcome] =
    matchToken(token, GRADED_PATTERN);
  const upCardStep = CARD_STEPS_BY_TOKEN.get(upCode);
  if (!upCardStep) throw new SyntaxError(`upCode "${upCode}" is not a card code`);
  const situation: Situation = {
    playerCards: parseCardCodes(playerCodes),
    dealerUp: upCardStep.card,
    splitHandCount: Number(splitHandCount ?? 1),
    isSurrenderClosed: closedFlag !== undefined,
  };
  const isHinted = hintFlag !== undefined;
  const isDeleted = deletedFlag !== undefined;
  if (outcome === 'I' || outcome === 'N') {
    return { kind: 'insurance', situation, isHinted, isDeleted, isTaken: outcome === 'I' };
  }
  const { action, correctAction, evLoss, estimateReason } =
    CORRECT_GRADES.get(outcome) ?? decodeGrade(outcome);
  return {
    kind: 'decision',
    situation,
    isHinted,
    isDeleted,
    action,
    correctAction,
    evLoss,
    estimateReason,
  };
}

/** Throws a SyntaxError for an invalid `token`. */
export function decodeStep(token: string, takeHoldemHand: () => SavedEquity): Step {
  const cardStep = CARD_STEPS_BY_TOKEN.get(token);
  if (cardStep) return cardStep;
  if (token === '|') return HAND_START_STEP;
  if (token === '#') return { kind: 'holdemHand', hand: takeHoldemHand() };
  if (token[0] === '/') return { kind: 'shuffle', cardsInPlay: parseCardCodes(token.slice(1)) };
  if (token[0] === '=') {
    return { kind: 'countCheck', enteredCount: Number(matchToken(token, COUNT_CHECK_PATTERN)[1]) };
  }
  return decodeGradedStep(token);
}
