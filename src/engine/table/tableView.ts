import { isNatural } from '../blackjack/actions';
import type { Hand } from '../session/hand';
import {
  applySteps,
  type GradedCount,
  type LoadedSession,
  type SessionState,
} from '../session/sessionState';
import type { Step } from '../session/step';
import { replayTable } from './replayTable';
import { hasPeek, listFaceUpCards, type Round, type TablePhase } from './round';
import type { TableConfig } from './tableConfig';
import { applyTableStep, type TableState } from './tableState';

/** The latest event of the round that the table can comment on. */
export type TableEvent =
  | { readonly kind: 'hand'; readonly hand: Hand }
  | { readonly kind: 'countCheck'; readonly check: GradedCount }
  | { readonly kind: 'shuffle'; readonly isMidRound: boolean };

export type PeekResult = 'noBlackjack' | 'insuranceLost' | 'insuranceWon';

const PHASES_BEFORE_PEEK: readonly TablePhase[] = ['initialDeal', 'earlySurrender', 'insurance'];

/** The session after the steps shown so far, which trail the stored steps while cards are dealt. */
export interface TableView {
  readonly table: TableState;
  /** `hands` and `countChecks` cover the current round only, so a step has a bounded cost. */
  readonly state: SessionState;
  readonly event: TableEvent | null;
  /** The round that the latest step moved to the discard tray. */
  readonly discardedRound: Round | null;
}

function findEvent(step: Step, state: SessionState): TableEvent | null {
  if (step.kind === 'shuffle') return { kind: 'shuffle', isMidRound: step.cardsInPlay.length > 0 };
  const check = step.kind === 'countCheck' && state.countChecks.at(-1);
  if (check) return { kind: 'countCheck', check };
  const hand = (step.kind === 'decision' || step.kind === 'insurance') && state.hands.at(-1);
  return hand ? { kind: 'hand', hand } : null;
}

function dropRecordsBefore(state: SessionState, startIndex: number): SessionState {
  return {
    ...state,
    hands: state.hands.filter(({ stepIndex }) => stepIndex >= startIndex),
    countChecks: state.countChecks.filter(({ stepIndex }) => stepIndex >= startIndex),
  };
}

/** The view with every stored step shown. */
export function createTableView({ session, state }: LoadedSession, config: TableConfig): TableView {
  const { presetSnapshot, steps } = session;
  const startIndex = steps.findLastIndex((step) => step.kind === 'handStart') + 1;
  const events = steps.slice(startIndex).map((step) => findEvent(step, state));
  return {
    table: replayTable(presetSnapshot, config, steps),
    state: dropRecordsBefore(state, startIndex),
    event: events.findLast((event) => event !== null) ?? null,
    discardedRound: null,
  };
}

export function showStep(view: TableView, step: Step): TableView {
  const isNewRound = step.kind === 'handStart';
  const table = applyTableStep(view.table, step);
  const baseState = isNewRound ? dropRecordsBefore(view.state, view.state.stepCount) : view.state;
  const state = applySteps(baseState, table.setup.preset, [step]);
  return {
    table,
    state,
    event: isNewRound ? null : (findEvent(step, state) ?? view.event),
    discardedRound: isNewRound || table.round === null ? view.table.round : null,
  };
}

/** What the dealer's peek has made public, beyond the cards showing. Null before the peek. */
export function findPeekResult({
  table: { round, holeCard },
  state,
}: TableView): PeekResult | null {
  if (!round || PHASES_BEFORE_PEEK.includes(round.phase) || !hasPeek(round)) return null;
  // A blackjack is reported only when its hole card has been turned over.
  if (holeCard && isNatural([round.dealerCards[0], holeCard], 1)) return null;
  if (state.hands.some(({ action }) => action === 'insure')) {
    return isNatural(round.dealerCards, 1) ? 'insuranceWon' : 'insuranceLost';
  }
  return holeCard ? 'noBlackjack' : null;
}

export function countDiscards({ table, state }: TableView): number {
  return state.cardsSeen.length - (table.round ? listFaceUpCards(table.round).length : 0);
}
