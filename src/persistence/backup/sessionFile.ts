import type { Session } from '@/engine/session/session';

import { decodeSession, encodeSession } from '../sessionRecord';
import {
  FILE_FORMAT_VERSION,
  SESSION_FILE_FORMAT,
  type FileContent,
  type FileProblem,
} from './fileFormat';
import { findDifferingPath, isJsonObject } from './jsonValue';
import { createReadableSession } from './readableSession';
import { decodeSessionEntry, isNewerSessionEntry } from './sessionEntry';

/** `restore` is the stored record without the fields that the readable part holds verbatim. */
export function serializeSessionFile(session: Session): string {
  const record = encodeSession(session);
  const { type, preset, label, notes, startedAt, endedAt, ...restore } = record;
  // The readable part is derived from the record, as an import derives it, so the two agree.
  const readableSession = createReadableSession(decodeSession(session.id, record));
  const header = { format: SESSION_FILE_FORMAT, version: FILE_FORMAT_VERSION };
  return `${JSON.stringify({ ...header, ...readableSession, restore }, null, 2)}\n`;
}

/** Refuses a file whose readable fields are not the ones that its `restore` data gives. */
export function parseSessionFile(
  file: Readonly<Record<string, unknown>>,
): FileContent | FileProblem {
  const { id, type, presetSnapshot: preset, label, notes, startedAt, endedAt, restore } = file;
  if (!isJsonObject(restore)) return { problem: 'invalidField', fieldPath: 'restore' };
  if (isNewerSessionEntry(restore)) return { problem: 'newerVersion' };

  const entry = { ...restore, id, type, preset, label, notes, startedAt, endedAt };
  const loaded = decodeSessionEntry(entry);
  if (!loaded) return { problem: 'unreadableSession' };
  const fieldPath = findDifferingPath(createReadableSession(loaded), file);
  if (fieldPath !== null) return { problem: 'inconsistentField', fieldPath };

  const activeSessionId = loaded.session.endedAt === null ? loaded.session.id : null;
  return { settings: {}, presets: [], ranges: [], activeSessionId, sessions: [entry] };
}
