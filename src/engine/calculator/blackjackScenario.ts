import { createSituation, type Situation } from '../blackjack/actions';
import { excludeCards, RANKS, type Card, type Rank } from '../cards/card';
import type { RulePreset } from '../presets/preset';
import { getLoggedHand, getPendingDecision } from '../session/loggedHand';
import type { Session } from '../session/session';
import { createTrackedShoe, type LoadedSession, type TrackedShoe } from '../session/sessionState';
import type { CardRecipient } from '../session/step';
import { createRankCounts, removeCards } from '../shoe/shoe';
import type { BlackjackDraft } from './blackjackDraft';

/** A draft applied to a shoe. */
export interface BlackjackScenario {
  readonly rules: RulePreset;
  /** The entered cards are out of it, unless `overdrawnRank` is set. */
  readonly shoe: TrackedShoe;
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
  const hand = getLoggedHand(steps);
  if (!hand) return [];
  return steps
    .slice(hand.startStepIndex)
    .flatMap((step) => (step.kind === 'card' && step.recipient === recipient ? [step.card] : []));
}

function excludeRanks(cards: readonly Card[], excludedCards: readonly Card[]): Card[] {
  return excludeCards(cards, excludedCards, (card) => card.rank);
}

function applyDraft(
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
    shoe: createTrackedShoe(rules, overdrawnRank === null ? allCards : cardsSeen),
    situation: dealerUp && playerCards.length >= 2 ? createSituation(playerCards, dealerUp) : null,
    overdrawnRank,
    isHandLogged: false,
  };
}

export function buildFreshScenario(draft: BlackjackDraft, preset: RulePreset): BlackjackScenario {
  return applyDraft(draft, preset, [], [...draft.removedCards, ...listHandCards(draft)]);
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
    excludeRanks(playerCards.slice(0, 2), loggedPlayerCards).length === 0;
  if (!isHandLogged) {
    return applyDraft(draft, session.presetSnapshot, state.cardsSeen, listHandCards(draft));
  }

  const newCards = excludeRanks(playerCards, loggedPlayerCards);
  const pending = getLoggerSituation(loaded);
  const splitHandCount =
    pending?.playerCards[0].rank === playerCards[0].rank ? pending.splitHandCount : 1;
  return {
    ...applyDraft(draft, session.presetSnapshot, state.cardsSeen, newCards),
    situation: { ...createSituation(playerCards, dealerUp), splitHandCount },
    isHandLogged,
  };
}
