import type { BlackjackRules } from '../blackjack/rules';
import { formatCardCode, type Card, type Rank } from '../cards/card';
import { getHiLoTag, getTrueCount } from '../counting/counts';
import type { RulePreset } from '../presets/preset';
import {
  createRankCounts,
  getShoeSize,
  sumRankCounts,
  type RankCounts,
  type ShoeConfig,
} from '../shoe/shoe';
import { createHand, type Hand } from './hand';
import type { Session } from './session';
import type { SavedEquity, Step } from './step';
import { assertGradedStepIsPossible } from './stepValidation';

export interface GradedCount {
  readonly stepIndex: number;
  readonly enteredCount: number;
  readonly actualCount: number;
  readonly isCorrect: boolean;
}

export interface HoldemHand extends SavedEquity {
  readonly stepIndex: number;
}

/** The shoe since its last shuffle. */
export interface TrackedShoe {
  readonly cardsSeen: readonly Card[];
  readonly runningCount: number;
  readonly unseen: RankCounts;
  /** The number of copies seen, by card code, of the cards that were logged with a suit. */
  readonly suitedSeenCounts: Readonly<Record<string, number | undefined>>;
}

/** Everything that is derived from a session's steps. */
export interface SessionState extends TrackedShoe {
  readonly stepCount: number;
  /** The number of cards seen in all shoes. */
  readonly cardCount: number;
  readonly hands: readonly Hand[];
  readonly holdemHands: readonly HoldemHand[];
  readonly countChecks: readonly GradedCount[];
}

export interface LoadedSession {
  readonly session: Session;
  readonly state: SessionState;
}

interface ShoeDraft {
  cardsSeen: Card[];
  runningCount: number;
  unseen: Record<Rank, number>;
  suitedSeenCounts: Record<string, number | undefined>;
}

interface StateDraft extends ShoeDraft {
  stepCount: number;
  cardCount: number;
  hands: Hand[];
  holdemHands: HoldemHand[];
  countChecks: GradedCount[];
}

function createShoeDraft(config: ShoeConfig): ShoeDraft {
  return { cardsSeen: [], runningCount: 0, unseen: createRankCounts(config), suitedSeenCounts: {} };
}

/** The number of copies of `card` that can still be dealt. With no suit, of its whole rank. */
export function countUnseenCopies(shoe: TrackedShoe, config: ShoeConfig, card: Card): number {
  const rankCount = shoe.unseen[card.rank];
  if (card.suit === null) return rankCount;
  return Math.min(rankCount, config.decks - (shoe.suitedSeenCounts[formatCardCode(card)] ?? 0));
}

export function getShoeTrueCount(shoe: TrackedShoe): number {
  return getTrueCount(shoe.runningCount, sumRankCounts(shoe.unseen));
}

export function isPenetrationReached(shoe: TrackedShoe, preset: RulePreset): boolean {
  return shoe.cardsSeen.length * 100 >= getShoeSize(preset) * preset.penetration;
}

function markCardSeen(draft: ShoeDraft, config: ShoeConfig, card: Card): void {
  if (countUnseenCopies(draft, config, card) === 0) {
    throw new RangeError(`card "${formatCardCode(card)}" exceeds its supply`);
  }
  draft.cardsSeen.push(card);
  draft.runningCount += getHiLoTag(card);
  draft.unseen[card.rank] -= 1;
  if (card.suit !== null) {
    const code = formatCardCode(card);
    draft.suitedSeenCounts[code] = (draft.suitedSeenCounts[code] ?? 0) + 1;
  }
}

/** The shoe after `cardsSeen`. Throws if a card exceeds its supply. */
export function createTrackedShoe(config: ShoeConfig, cardsSeen: readonly Card[]): TrackedShoe {
  const draft = createShoeDraft(config);
  for (const card of cardsSeen) markCardSeen(draft, config, card);
  return draft;
}

function applyStep(draft: StateDraft, rules: BlackjackRules, step: Step): void {
  const stepIndex = draft.stepCount++;
  switch (step.kind) {
    case 'card':
      markCardSeen(draft, rules, step.card);
      draft.cardCount += 1;
      break;
    case 'shuffle':
      Object.assign(draft, createTrackedShoe(rules, step.cardsInPlay));
      break;
    case 'decision':
    case 'insurance': {
      assertGradedStepIsPossible(step, rules, draft.unseen);
      if (step.isDeleted) break;
      const unseen = { ...draft.unseen };
      const trueCountAtDecision = getShoeTrueCount(draft);
      draft.hands.push(createHand(step, { stepIndex, trueCountAtDecision, unseen }));
      break;
    }
    case 'countCheck':
      draft.countChecks.push({
        stepIndex,
        enteredCount: step.enteredCount,
        actualCount: draft.runningCount,
        isCorrect: step.enteredCount === draft.runningCount,
      });
      break;
    case 'holdemHand':
      draft.holdemHands.push({ ...step.hand, stepIndex });
      break;
    case 'handStart':
      break;
  }
}

/** Returns the state after `steps`. Throws a RangeError if one of them is impossible. */
export function applySteps(
  state: SessionState,
  rules: BlackjackRules,
  steps: readonly Step[],
): SessionState {
  // One copy for the whole batch keeps replaying a long log linear.
  const draft: StateDraft = {
    ...state,
    cardsSeen: state.cardsSeen.slice(),
    unseen: { ...state.unseen },
    suitedSeenCounts: { ...state.suitedSeenCounts },
    hands: state.hands.slice(),
    holdemHands: state.holdemHands.slice(),
    countChecks: state.countChecks.slice(),
  };
  for (const step of steps) applyStep(draft, rules, step);
  return draft;
}

/** Throws a RangeError if a step of `session` is impossible. */
export function replaySession(session: Session): LoadedSession {
  const initialState: SessionState = {
    ...createShoeDraft(session.presetSnapshot),
    stepCount: 0,
    cardCount: 0,
    hands: [],
    holdemHands: [],
    countChecks: [],
  };
  return { session, state: applySteps(initialState, session.presetSnapshot, session.steps) };
}

export function extendSession(loaded: LoadedSession, steps: readonly Step[]): LoadedSession {
  const { session, state } = loaded;
  return {
    session: { ...session, steps: session.steps.concat(steps) },
    state: applySteps(state, session.presetSnapshot, steps),
  };
}
