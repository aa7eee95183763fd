import type { CellKey } from '../blackjack/chartCell';
import { DRILL_NAMES, type DrillResult, type DrillTotals } from '../drills/drillResult';
import type { Game } from '../presets/preset';
import type { Hand } from './hand';
import type { Session, SessionType } from './session';
import type { LoadedSession } from './sessionState';

/** One graded decision or drill answer. */
interface Attempt {
  readonly cellKey: CellKey | null;
  readonly isCorrect: boolean;
  readonly evLoss: number | null;
}

export interface CellAttempt extends Attempt {
  readonly cellKey: CellKey;
}

/** What History and Progress keep in memory in place of a session's log. */
export interface SessionSummary {
  readonly id: string;
  readonly type: SessionType;
  readonly game: Game;
  readonly presetId: string;
  readonly presetName: string;
  readonly isPresetBuiltIn: boolean;
  readonly title: string;
  readonly startedAt: string;
  readonly cardCount: number;
  /** Blackjack decisions plus saved Hold'em hands. */
  readonly handCount: number;
  /** The number of unhinted decisions or drill answers. */
  readonly gradedCount: number;
  /** Null when `gradedCount` is 0. */
  readonly accuracy: number | null;
  /** EV lost to errors. Plays that were better for the shoe are not netted against it. */
  readonly errorEv: number;
  readonly countCheckCount: number;
  readonly correctCountCheckCount: number;
  readonly drill: DrillTotals | null;
  /** Oldest first. */
  readonly cellAttempts: readonly CellAttempt[];
}

/** The user's label, or a name for the kind of session. */
export function getSessionTitle(session: Session): string {
  if (session.label) return session.label;
  if (session.drill) return DRILL_NAMES[session.drill.kind];
  if (session.table) return 'Practice table';
  if (session.type === 'equity') return 'Equity study';
  return session.presetSnapshot.game === 'holdem' ? 'Hold’em practice' : 'Blackjack practice';
}

/** True for a hand that lowers accuracy. */
export function isErrorHand(hand: Hand): boolean {
  return hand.verdict === 'error' && !hand.isHinted;
}

/** Errors of unknown cost come last. */
export function sortErrorsByCost(hands: readonly Hand[]): Hand[] {
  return hands.filter(isErrorHand).sort((left, right) => (right.evLoss ?? 0) - (left.evLoss ?? 0));
}

function listAttempts({ session, state }: LoadedSession): Attempt[] {
  if (session.drill) {
    const { answers } = session.drill;
    return answers.map(({ cellKey, isCorrect, evLoss }) => ({ cellKey, isCorrect, evLoss }));
  }
  return state.hands
    .filter((hand) => !hand.isHinted)
    .map((hand) => ({ cellKey: hand.cellKey, isCorrect: !isErrorHand(hand), evLoss: hand.evLoss }));
}

function getDrillTotals({ answers, heldBackCards, ...totals }: DrillResult): DrillTotals {
  return totals;
}

export function summarizeSession(loaded: LoadedSession): SessionSummary {
  const { session, state } = loaded;
  const attempts = listAttempts(loaded);
  const errors = attempts.filter((attempt) => !attempt.isCorrect);
  return {
    id: session.id,
    type: session.type,
    game: session.presetSnapshot.game,
    presetId: session.presetSnapshot.id,
    presetName: session.presetSnapshot.name,
    isPresetBuiltIn: session.presetSnapshot.builtIn,
    title: getSessionTitle(session),
    startedAt: session.startedAt,
    cardCount: state.cardCount,
    handCount: state.hands.length + state.holdemHands.length,
    gradedCount: attempts.length,
    accuracy: attempts.length === 0 ? null : (attempts.length - errors.length) / attempts.length,
    errorEv: errors.reduce((sum, error) => sum + Math.max(error.evLoss ?? 0, 0), 0),
    countCheckCount: state.countChecks.length,
    correctCountCheckCount: state.countChecks.filter((check) => check.isCorrect).length,
    drill: session.drill && getDrillTotals(session.drill),
    cellAttempts: attempts.filter((attempt): attempt is CellAttempt => attempt.cellKey !== null),
  };
}
