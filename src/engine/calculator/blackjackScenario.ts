import { createSituation, type Situation } from '../blackjack/actions';
import { RANKS, type Card, type Rank } from '../cards/card';
import type { RulePreset } from '../presets/preset';
import { getPendingDecision } from '../session/loggedHand';
import type { Session } from '../session/session';
import { createShoeState, type LoadedSession, type ShoeState } from '../session/sessionState';
import type { CardRecipient } from '../session/step';
import { createRankCounts, removeCards } from '../shoe/shoe';
import type { BlackjackDraft } from './blackjackDraft';

/** A draft applied to a shoe. */
export interface BlackjackScenario {
  readonly rules: RulePreset;
  /** The entered cards are out of it, unless `overdrawnRank` is set. */
  readonly shoe: ShoeState;
  /** Null until two player cards and the up card are entered. */
  readonly situation: Situation | null;
  /** A rank of which the draft uses more cards than the shoe has. */
  readonly overdrawnRank: Rank | null;
  /** The hand is the session's latest one, whose cards had already left the shoe. */
  readonly isHandLogged: boolean;
}

/** True if figures from the session's shoe would give away a count that it hides. */
export function isShoeConcealed({ isCountHidden, table }: Session): boolean {
  return isCountHidden || (table !== null && table.helpLevel !== 'guided');
}

/** The Logger's hand that awaits an action, if there is one. */
export function getLoggerSituation(loaded: LoadedSession): Situation | null {
  return loaded.session.table ? null : (getPendingDecision(loaded)?.input.situation ?? null);
}

function listHandCards({ playerCards, dealerUp }: BlackjackDraft): Card[] {
  return dealerUp ? [...playerCards, dealerUp] : [...playerCards];
}

function listLatestHandCards({ steps }: Session, recipient: CardRecipient): Card[] {
  const startIndex = steps.findLastIndex(({ kind }) => kind === 'handStart' || kind === 'shuffle');
  if (steps[startIndex]?.kind !== 'handStart') return [];
  return steps
    .slice(startIndex)
    .flatMap((step) => (step.kind === 'card' && step.recipient === recipient ? [step.card] : []));
}

/** The multiset difference, by rank. */
function subtractRanks(cards: readonly Card[], subtracted: readonly Card[]): Card[] {
  const remaining = [...cards];
  for (const { rank } of subtracted) {
    const cardIndex = remaining.findIndex((card) => card.rank === rank);
    if (cardIndex !== -1) remaining.splice(cardIndex, 1);
  }
  return remaining;
}

function buildScenario(
  { playerCards, dealerUp }: BlackjackDraft,
  rules: RulePreset,
  cardsSeen: readonly Card[],
  addedCards: readonly Card[],
): BlackjackScenario {
  const allCards = [...cardsSeen, ...addedCards];
  const unseen = removeCards(createRankCounts(rules), allCards);
  const overdrawnRank = RANKS.find((rank) => unseen[rank] < 0) ?? null;
  return {
    rules,
    shoe: createShoeState(rules, overdrawnRank === null ? allCards : cardsSeen),
    situation: dealerUp && playerCards.length >= 2 ? createSituation(playerCards, dealerUp) : null,
    overdrawnRank,
    isHandLogged: false,
  };
}

export function buildFreshScenario(draft: BlackjackDraft, preset: RulePreset): BlackjackScenario {
  return buildScenario(draft, preset, [], [...draft.removedCards, ...listHandCards(draft)]);
}

/** A hand that repeats or extends the session's latest one takes out only its new cards. */
export function buildSessionScenario(
  draft: BlackjackDraft,
  loaded: LoadedSession,
): BlackjackScenario {
  const { session, state } = loaded;
  const { playerCards, dealerUp } = draft;
  const loggedPlayerCards = listLatestHandCards(session, 'player');
  const isHandLogged =
    dealerUp !== null &&
    playerCards.length >= 2 &&
    dealerUp.rank === listLatestHandCards(session, 'dealer').at(0)?.rank &&
    subtractRanks(playerCards.slice(0, 2), loggedPlayerCards).length === 0;
  if (!isHandLogged) {
    return buildScenario(draft, session.presetSnapshot, state.cardsSeen, listHandCards(draft));
  }

  const newCards = subtractRanks(playerCards, loggedPlayerCards);
  const pending = getLoggerSituation(loaded);
  const splitHandCount =
    pending?.playerCards[0].rank === playerCards[0].rank ? pending.splitHandCount : 1;
  return {
    ...buildScenario(draft, session.presetSnapshot, state.cardsSeen, newCards),
    situation: { ...createSituation(playerCards, dealerUp), splitHandCount },
    isHandLogged,
  };
}
