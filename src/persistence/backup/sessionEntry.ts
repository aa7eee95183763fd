import type { Session } from '@/engine/session/session';
import type { LoadedSession } from '@/engine/session/sessionState';

import { decodeSession, encodeSession, SESSION_FORMAT_VERSION } from '../sessionRecord';
import { isJsonObject } from './jsonValue';
import { normalizeTimestamps } from './timestamps';

/** An entry is the stored record plus the id, which storage keeps in the key. */
export function serializeSessionEntry(session: Session): string {
  return JSON.stringify({ id: session.id, ...encodeSession(session) });
}

/** Returns null if `entry` is not a possible session. */
export function decodeSessionEntry(entry: unknown): LoadedSession | null {
  if (!isJsonObject(entry) || typeof entry.id !== 'string') return null;
  try {
    return decodeSession(entry.id, normalizeTimestamps(entry));
  } catch {
    return null;
  }
}

export function isNewerSessionEntry(entry: unknown): boolean {
  return (
    isJsonObject(entry) &&
    typeof entry.version === 'number' &&
    entry.version > SESSION_FORMAT_VERSION
  );
}
