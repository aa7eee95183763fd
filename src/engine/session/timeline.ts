import type { Card } from '../cards/card';
import type { Hand } from './hand';
import type { GradedCount, LoadedSession } from './sessionState';
import type { SavedEquity, Step } from './step';
import { isErrorHand } from './summary';

/** An error that gives up at least this share of the bet is costly. */
const COSTLY_EV_LOSS = 0.1;

/** Keeps each entry small enough for a virtualized list. */
const MAX_CARDS_PER_ENTRY = 24;

export type TimelineEntry = { readonly stepIndex: number } & (
  | { readonly kind: 'hand'; readonly hand: Hand; readonly handNumber: number }
  | { readonly kind: 'holdemHand'; readonly hand: SavedEquity; readonly handNumber: number }
  | { readonly kind: 'countCheck'; readonly check: GradedCount }
  | { readonly kind: 'cards'; readonly cards: readonly Card[] }
  | { readonly kind: 'shuffle' }
);

export function isCostlyError(hand: Hand): boolean {
  return isErrorHand(hand) && (hand.evLoss ?? 0) >= COSTLY_EV_LOSS;
}

/** True for a wrong unhinted play and for a wrong count check. */
export function isErrorEntry(entry: TimelineEntry): boolean {
  if (entry.kind === 'hand') return isErrorHand(entry.hand);
  return entry.kind === 'countCheck' && !entry.check.isCorrect;
}

function listCardEntries(steps: readonly Step[]): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let cards: Card[] = [];
  steps.forEach((step, stepIndex) => {
    if (step.kind !== 'card' || cards.length === MAX_CARDS_PER_ENTRY) cards = [];
    if (step.kind !== 'card') return;
    if (cards.length === 0) entries.push({ kind: 'cards', stepIndex, cards });
    cards.push(step.card);
  });
  return entries;
}

/** In log order. The cards seen get entries of their own only in a session with no decisions. */
export function buildTimeline({ session, state }: LoadedSession): TimelineEntry[] {
  const entries = state.hands.length === 0 ? listCardEntries(session.steps) : [];
  state.hands.forEach((hand, index) => {
    entries.push({ kind: 'hand', stepIndex: hand.stepIndex, hand, handNumber: index + 1 });
  });
  state.holdemHands.forEach((hand, index) => {
    entries.push({ kind: 'holdemHand', stepIndex: hand.stepIndex, hand, handNumber: index + 1 });
  });
  for (const check of state.countChecks) {
    entries.push({ kind: 'countCheck', stepIndex: check.stepIndex, check });
  }
  session.steps.forEach((step, stepIndex) => {
    if (step.kind === 'shuffle') entries.push({ kind: 'shuffle', stepIndex });
  });
  return entries.sort((left, right) => left.stepIndex - right.stepIndex);
}
