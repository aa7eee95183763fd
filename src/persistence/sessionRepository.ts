import type { Session } from '@/engine/session/session';
import type { LoadedSession } from '@/engine/session/sessionState';

import { getSessionKey, SESSION_KEY_PREFIX } from './keys';
import type { OrderedStorage, ReadResult } from './orderedStorage';
import { decodeSession, encodeSession } from './sessionRecord';

export type SessionReadResult = LoadedSession | 'missing' | 'unreadable';

export interface SessionRepository {
  /** Newest first. Includes the ids of unreadable records. */
  listSessionIds(): Promise<string[]>;
  readSessions(sessionIds: readonly string[]): Promise<SessionReadResult[]>;
  /** Resolves to false if the write failed; it is then retried after later writes. */
  saveSession(session: Session): Promise<boolean>;
  /** `recordText` is from `serializeSession`. A failed write resolves to false and is not retried. */
  saveRecordOnce(sessionId: string, recordText: string): Promise<boolean>;
  deleteSession(sessionId: string): Promise<boolean>;
}

export function serializeSession(session: Session): string {
  return JSON.stringify(encodeSession(session));
}

function parseStoredSession(sessionId: string, text: ReadResult): SessionReadResult {
  if (text === null) return 'missing';
  if (text instanceof Error) return 'unreadable';
  try {
    return decodeSession(sessionId, JSON.parse(text));
  } catch {
    return 'unreadable';
  }
}

export function createSessionRepository(storage: OrderedStorage): SessionRepository {
  return {
    async listSessionIds() {
      const keys = await storage.listKeys();
      return keys
        .filter((key) => key.startsWith(SESSION_KEY_PREFIX))
        .map((key) => key.slice(SESSION_KEY_PREFIX.length))
        .sort()
        .reverse();
    },
    async readSessions(sessionIds) {
      const texts = await storage.readValues(sessionIds.map(getSessionKey));
      return sessionIds.map((sessionId, index) => parseStoredSession(sessionId, texts[index]));
    },
    saveSession: (session) =>
      storage.writeValue(getSessionKey(session.id), serializeSession(session)),
    saveRecordOnce: (sessionId, recordText) =>
      storage.writeValueOnce(getSessionKey(sessionId), recordText),
    deleteSession: (sessionId) => storage.writeValue(getSessionKey(sessionId), null),
  };
}
