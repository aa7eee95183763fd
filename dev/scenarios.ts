import { getSessionKey } from '@/persistence/keys';
import { serializeSession } from '@/persistence/sessionRepository';

import { createMemoryStorage, type MemoryStorage } from '../test/standIns/memoryStorage';
import { createSampleSessions } from './sampleHistory';

interface DemoScenario {
  readonly label: string;
  createStorage(): MemoryStorage;
}

export function createSampleStorage(sessionCount: number): MemoryStorage {
  const sessions = createSampleSessions(sessionCount, Date.now());
  return createMemoryStorage(
    sessions.map((session) => [getSessionKey(session.id), serializeSession(session)]),
  );
}

function createFailingStorage(): MemoryStorage {
  const storage = createSampleStorage(5);
  storage.shouldFailWrite = () => true;
  return storage;
}

function createCorruptStorage(): MemoryStorage {
  const storage = createSampleStorage(5);
  const [sessionKey] = storage.entries.keys();
  storage.corruptValue(sessionKey);
  storage.corruptValue('presets');
  return storage;
}

export const SCENARIOS: readonly DemoScenario[] = [
  { label: 'Sample history', createStorage: () => createSampleStorage(80) },
  { label: '10,000 sessions', createStorage: () => createSampleStorage(10_000) },
  { label: 'Failing writes', createStorage: createFailingStorage },
  { label: 'Corrupt records', createStorage: createCorruptStorage },
];
