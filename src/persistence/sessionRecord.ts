import { z } from 'zod/v3';

import { RECORD_ID_PATTERN } from '@/engine/random/recordId';
import { SESSION_LIMITS, SESSION_TYPES, type Session } from '@/engine/session/session';
import { replaySession, type LoadedSession } from '@/engine/session/sessionState';
import type { SavedEquity, Step } from '@/engine/session/step';
import { replayTable } from '@/engine/table/replayTable';
import { DEALING_PACES, HELP_LEVELS, MAX_SPOT_COUNT } from '@/engine/table/tableConfig';

import { decodeDrill, drillRecordSchema, encodeDrill } from './drillRecord';
import { decodeHoldemHand, encodeHoldemHand, holdemRecordSchema } from './holdemRecord';
import { presetSchema } from './presetSchema';
import { decodeStep, encodeStep } from './stepCodec';

export const SESSION_FORMAT_VERSION = 1;

const tableConfigSchema = z.object({
  seed: z.number().int(),
  spotCount: z.number().int().min(1).max(MAX_SPOT_COUNT),
  helpLevel: z.enum(HELP_LEVELS),
  pace: z.enum(DEALING_PACES),
  hintedStepCount: z.number().int().min(0).optional(),
});

/** Empty and false fields are omitted. The id is in the storage key. */
const sessionRecordSchema = z
  .object({
    version: z.literal(SESSION_FORMAT_VERSION),
    type: z.enum(SESSION_TYPES),
    preset: presetSchema,
    label: z.string().max(SESSION_LIMITS.labelLength).optional(),
    notes: z.string().max(SESSION_LIMITS.notesLength).optional(),
    startedAt: z.string().datetime(),
    endedAt: z.string().datetime().nullable(),
    exactCards: z.boolean().optional(),
    countHidden: z.boolean().optional(),
    table: tableConfigSchema.optional(),
    drill: drillRecordSchema.optional(),
    holdemHands: z.array(holdemRecordSchema).max(SESSION_LIMITS.holdemHandCount).optional(),
    log: z.string(),
  })
  .refine((record) => (record.type === 'drill') === (record.drill !== undefined));

export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export function encodeSession(session: Session): SessionRecord {
  const holdemSteps = session.steps.filter((step) => step.kind === 'holdemHand');
  return {
    version: SESSION_FORMAT_VERSION,
    type: session.type,
    preset: session.presetSnapshot,
    label: session.label || undefined,
    notes: session.notes || undefined,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    exactCards: session.isExactCards || undefined,
    countHidden: session.isCountHidden || undefined,
    table: session.table ?? undefined,
    drill: session.drill ? encodeDrill(session.drill) : undefined,
    holdemHands:
      holdemSteps.length > 0 ? holdemSteps.map((step) => encodeHoldemHand(step.hand)) : undefined,
    log: session.steps.map(encodeStep).join(' '),
  };
}

function decodeSteps(record: SessionRecord): Step[] {
  const tokens = record.log === '' ? [] : record.log.split(' ', SESSION_LIMITS.stepCount + 1);
  if (tokens.length > SESSION_LIMITS.stepCount) {
    throw new RangeError(`log exceeds the limit of ${SESSION_LIMITS.stepCount} steps`);
  }
  const holdemHands = (record.holdemHands ?? []).map(decodeHoldemHand);
  function takeHoldemHand(): SavedEquity {
    const hand = holdemHands.shift();
    if (!hand) throw new RangeError('log has more "#" tokens than holdemHands has entries');
    return hand;
  }
  const steps = tokens.map((token) => decodeStep(token, takeHoldemHand));
  if (holdemHands.length > 0) {
    throw new RangeError(`${holdemHands.length} holdemHands entries have no "#" token in log`);
  }
  return steps;
}

/** Throws if `value` is not a session record, or describes something that cannot have happened. */
export function decodeSession(sessionId: string, value: unknown): LoadedSession {
  if (!RECORD_ID_PATTERN.test(sessionId)) {
    throw new SyntaxError(`sessionId "${sessionId}" does not match ${RECORD_ID_PATTERN}`);
  }
  const record = sessionRecordSchema.parse(value);
  const steps = decodeSteps(record);
  // Only an unfinished session deals from its seed again, so History skips this replay.
  if (record.table && record.endedAt === null) replayTable(record.preset, record.table, steps);
  return replaySession({
    id: sessionId,
    type: record.type,
    presetSnapshot: record.preset,
    label: record.label ?? '',
    notes: record.notes ?? '',
    startedAt: record.startedAt,
    endedAt: record.endedAt,
    steps,
    isExactCards: record.exactCards ?? false,
    isCountHidden: record.countHidden ?? false,
    table: record.table ?? null,
    drill: record.drill ? decodeDrill(record.drill) : null,
  });
}
