import { DRILL_KINDS } from '@/engine/drills/drillResult';
import { deriveStrategyProgress } from '@/engine/progress/strategyProgress';
import { runTaskToCompletion } from '@/engine/tasks/task';
import { decodeSession } from '@/persistence/sessionRecord';
import { serializeSession } from '@/persistence/sessionRepository';

import { createSampleSessions, DELETED_SAMPLE_PRESET } from '../../dev/sampleHistory';
import { summarizeHistory } from '../support/historyBuilders';

const EPOCH_MS = Date.UTC(2027, 0, 1);
const sessions = createSampleSessions(16, EPOCH_MS);

test('equal arguments give equal sessions', () => {
  expect(createSampleSessions(2, EPOCH_MS)).toEqual(createSampleSessions(2, EPOCH_MS));
});

test('every sample is unchanged by storage', () => {
  const decoded = sessions.map(
    (session) => decodeSession(session.id, JSON.parse(serializeSession(session))).session,
  );
  expect(decoded).toEqual(sessions);
});

test('the samples include every drill', () => {
  expect(sessions.flatMap(({ drill }) => drill?.kind ?? [])).toEqual(DRILL_KINDS);
});

test.each([
  { type: 'equity' },
  { table: expect.objectContaining({ helpLevel: 'coached' }) },
  { presetSnapshot: DELETED_SAMPLE_PRESET },
])('the samples include a session with %p', (fields) => {
  expect(sessions).toContainEqual(expect.objectContaining(fields));
});

test('the newer half is more accurate than the older half', () => {
  const [newer, older] = [sessions.slice(0, 8), sessions.slice(8)].map((half) =>
    runTaskToCompletion(deriveStrategyProgress(summarizeHistory(half))),
  );
  expect(newer.accuracy).toBeGreaterThan(older.accuracy!);
});
