import type { DrillResult } from '../drills/drillResult';
import type { RulePreset } from '../presets/preset';
import type { RandomSource } from '../random/random';
import { createRecordId } from '../random/recordId';
import type { TableConfig } from '../table/tableConfig';
import type { Step } from './step';

export const SESSION_TYPES = ['count', 'drill', 'equity'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

/** These keep a stored session far below the 2 MB that Android can read back. */
export const SESSION_LIMITS = {
  stepCount: 20_000,
  holdemHandCount: 200,
  labelLength: 60,
  notesLength: 5000,
  handNoteLength: 500,
} as const;

/** The count, the shoe and the hands are derived from `steps`; see `SessionState`. */
export interface Session {
  /** Sorts by start time. */
  readonly id: string;
  readonly type: SessionType;
  readonly presetSnapshot: RulePreset;
  readonly label: string;
  readonly notes: string;
  readonly startedAt: string;
  /** Null while the session is active. */
  readonly endedAt: string | null;
  readonly steps: readonly Step[];
  /** The Logger takes suits as well as ranks. */
  readonly isExactCards: boolean;
  /** The count is hidden and asked for: "Test me" in the Logger, or a coached or exam table. */
  readonly isCountHidden: boolean;
  /** Null unless the app deals. */
  readonly table: TableConfig | null;
  /** Null unless `type` is "drill". */
  readonly drill: DrillResult | null;
}

export type SessionOptions = Pick<Session, 'type' | 'presetSnapshot'> &
  Partial<Pick<Session, 'label' | 'steps' | 'isExactCards' | 'table' | 'drill'>>;

export function createSession(
  options: SessionOptions,
  epochMs: number,
  random: RandomSource,
): Session {
  return {
    id: createRecordId(epochMs, random),
    label: '',
    notes: '',
    startedAt: new Date(epochMs).toISOString(),
    endedAt: null,
    steps: [],
    isExactCards: options.presetSnapshot.game === 'holdem',
    isCountHidden: options.table ? options.table.helpLevel !== 'guided' : false,
    table: null,
    drill: null,
    ...options,
  };
}

/** `endedAt` is never before `startedAt`, even if the device's clock was set back. */
export function finishSession(session: Session, epochMs: number): Session {
  const endMs = Math.max(epochMs, Date.parse(session.startedAt));
  return { ...session, endedAt: new Date(endMs).toISOString() };
}

/** Removes the decision or saved hand at `stepIndex` from the hands. Its cards stay seen. */
export function deleteHand(session: Session, stepIndex: number): Session {
  const steps = session.steps.flatMap((step, index): Step[] => {
    if (index !== stepIndex) return [step];
    if (step.kind === 'holdemHand') return [];
    if (step.kind === 'decision' || step.kind === 'insurance')
      return [{ ...step, isDeleted: true }];
    throw new RangeError(`stepIndex ${stepIndex} is a "${step.kind}" step, not a hand`);
  });
  return { ...session, steps };
}
