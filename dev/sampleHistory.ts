import { DRILL_KINDS } from '@/engine/drills/drillResult';
import { SIX_DECK_PRESET, STANDARD_HOLDEM_PRESET, type RulePreset } from '@/engine/presets/preset';
import { createSeededRandom, pickInteger, type RandomSource } from '@/engine/random/random';
import { createRecordId } from '@/engine/random/recordId';
import { createSession, finishSession, type Session } from '@/engine/session/session';

import { createSampleDrill } from './samples/sampleDrills';
import { createSampleHoldemSteps } from './samples/sampleHoldem';
import { playSampleShoe } from './samples/sampleShoe';
import { createSampleTable } from './samples/sampleTable';

const SAMPLE_SEED = 1;
const MINUTE_MS = 60_000;
const SHOE_DURATION_MS = 20 * MINUTE_MS;
const SESSION_INTERVAL_MS = 12 * 60 * MINUTE_MS;

/** Larger histories repeat these, so that thousands of sessions are generated in seconds. */
const MAX_DISTINCT_SESSION_COUNT = 120;

/** In each cycle, the even indexes are shoes, the last is Hold'em and the rest are the drills. */
const CYCLE_LENGTH = 2 * (DRILL_KINDS.length + 1);

const SHOES_PER_TABLE_SESSION = 4;
const SHOE_LABELS = ['Evening shoe', '', 'Soft hands', '', 'On the train', ''];

/** Only sessions refer to this preset, as they do after a preset is deleted. */
export const DELETED_SAMPLE_PRESET: RulePreset = {
  ...SIX_DECK_PRESET,
  id: '0m0000000-sample',
  name: 'Holiday rules',
  h17: true,
  surrender: 'late',
  builtIn: false,
};

interface FullShoeOptions {
  readonly preset?: RulePreset;
  readonly label?: string;
  /** In [0, 1]. A higher value makes fewer errors. */
  readonly skill?: number;
}

/** A finished Logger session of one shoe, about 60 decisions, graded by the real engine. */
export function createFullShoeSession(
  epochMs: number,
  random: RandomSource,
  { preset = SIX_DECK_PRESET, label = '', skill = 0.5 }: FullShoeOptions = {},
): Session {
  const steps = playSampleShoe(preset, skill, random);
  const session = createSession(
    { type: 'count', presetSnapshot: preset, label, steps },
    epochMs,
    random,
  );
  return finishSession(session, epochMs + SHOE_DURATION_MS);
}

/** The session starts at epoch 0 until `moveSession` dates it. */
function createDistinctSession(index: number, skill: number, random: RandomSource): Session {
  const pairIndex = Math.floor((index % CYCLE_LENGTH) / 2);
  if (index % 2 === 0) {
    if (pairIndex % SHOES_PER_TABLE_SESSION === 1) return createSampleTable(skill, random);
    const preset = pairIndex === 6 ? DELETED_SAMPLE_PRESET : SIX_DECK_PRESET;
    const label = SHOE_LABELS[(index / 2) % SHOE_LABELS.length];
    return createFullShoeSession(0, random, { preset, label, skill });
  }
  if (pairIndex < DRILL_KINDS.length)
    return createSampleDrill(DRILL_KINDS[pairIndex], skill, random);
  const steps = createSampleHoldemSteps(random);
  return createSession(
    { type: 'equity', presetSnapshot: STANDARD_HOLDEM_PRESET, steps },
    0,
    random,
  );
}

function moveSession(session: Session, startMs: number, random: RandomSource): Session {
  const id = createRecordId(startMs, random);
  const endMs = startMs + (session.drill?.durationMs ?? SHOE_DURATION_MS);
  return finishSession({ ...session, id, startedAt: new Date(startMs).toISOString() }, endMs);
}

/**
 * Finished sessions before `epochMs`, newest first, two a day, of a player who improves. Half are
 * full shoes. Any 16 in a row of the first 120 include the practice table, every drill, Hold'em and
 * a deleted preset.
 */
export function createSampleSessions(sessionCount: number, epochMs: number): Session[] {
  const random = createSeededRandom(SAMPLE_SEED);
  const distinctCount = Math.min(sessionCount, MAX_DISTINCT_SESSION_COUNT);
  const distinctSessions = Array.from({ length: distinctCount }, (_, index) =>
    createDistinctSession(index, 0.9 * (1 - index / distinctCount), random),
  );
  return Array.from({ length: sessionCount }, (_, index) => {
    const startMs =
      epochMs - index * SESSION_INTERVAL_MS - pickInteger(random, 30, 180) * MINUTE_MS;
    return moveSession(distinctSessions[index % distinctCount], startMs, random);
  });
}
