import type { Action } from '@/engine/blackjack/actions';
import { type DrillKind, type DrillTotals } from '@/engine/drills/drillResult';
import { createDrillSession, gradeText, type DrillOutcome } from '@/engine/drills/drillSession';
import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { createSeededRandom } from '@/engine/random/random';
import { createRecordId } from '@/engine/random/recordId';
import type { Session } from '@/engine/session/session';
import { replaySession } from '@/engine/session/sessionState';
import type { DecisionStep } from '@/engine/session/step';
import { summarizeSession } from '@/engine/session/summary';
import { getSessionKey } from '@/persistence/keys';
import { serializeSession } from '@/persistence/sessionRepository';

import { logDecision, createEmptySession, logHand } from './sessionBuilders';

const HOUR_MS = 3_600_000;

export const TIMED_OUT_GRADE = { evLoss: null, estimateReason: 'timeout' } as const;

/** Each play is the player's two cards and the up card, then the action. */
export function playHands(plays: [codes: string, action: Action][], start = createEmptySession()) {
  return plays.reduce(
    (loaded, [codes, action]) => logDecision(logHand(loaded, codes), action),
    start,
  ).session;
}

export function changeDecisions(session: Session, changes: Partial<DecisionStep>): Session {
  const steps = session.steps.map((step) =>
    step.kind === 'decision' ? { ...step, ...changes } : step,
  );
  return { ...session, steps };
}

export function createDrillRun(
  kind: DrillKind,
  grades: boolean[],
  outcome: Partial<DrillOutcome> = {},
) {
  const answers = grades.map((isCorrect) => gradeText('Question', isCorrect ? '1' : '2', '1'));
  return createDrillSession(
    { kind, preset: SIX_DECK_PRESET, startEpochMs: 0 },
    { answers, durationMs: 8000, ...outcome },
    createSeededRandom(1),
  );
}

/** Finished sessions an hour apart, newest first. Omitted fields are those of an empty session. */
export function createHistory(sessions: Partial<Session>[]): Session[] {
  const { session: emptySession } = createEmptySession();
  return sessions.map((fields, index) => {
    const epochMs = Date.UTC(2025, 0, 1) - index * HOUR_MS;
    const id = createRecordId(epochMs, createSeededRandom(index));
    const startedAt = new Date(epochMs).toISOString();
    return { ...emptySession, ...fields, id, startedAt, endedAt: startedAt };
  });
}

/** Labelled "Session 1" to "Session `sessionCount`". */
export function listNumberedSessions(sessionCount: number): Partial<Session>[] {
  return Array.from({ length: sessionCount }, (_, index) => ({ label: `Session ${index + 1}` }));
}

export function summarizeHistory(sessions: Partial<Session>[]) {
  return createHistory(sessions).map((session) => summarizeSession(replaySession(session)));
}

export function listStorageEntries(sessions: Session[]): [string, string][] {
  return sessions.map((session) => [getSessionKey(session.id), serializeSession(session)]);
}

/** A count drill with both of its two answers right, unless `fields` says otherwise. */
export function buildDrillTotals(fields: Partial<DrillTotals>): DrillTotals {
  return {
    kind: 'countdeck',
    speedSec: 1,
    items: 2,
    correctCount: 2,
    enteredCount: null,
    actualCount: null,
    durationMs: 5000,
    score: null,
    ...fields,
  };
}
