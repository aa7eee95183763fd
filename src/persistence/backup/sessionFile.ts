import { ZodError } from 'zod/v3';

import { RECORD_ID_PATTERN } from '@/engine/random/recordId';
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
import { isNewerSessionEntry } from './sessionEntry';
import { normalizeTimestamps } from './timestamps';

/** `restore` is the stored record without the fields that the readable part holds verbatim. */
export function serializeSessionFile(session: Session): string {
  const record = encodeSession(session);
  const { type, preset, label, notes, startedAt, endedAt, ...restore } = record;
  // The readable part is derived from the record, as an import derives it, so the two agree.
  const readableSession = createReadableSession(decodeSession(session.id, record));
  const header = { format: SESSION_FILE_FORMAT, version: FILE_FORMAT_VERSION };
  return `${JSON.stringify({ ...header, ...readableSession, restore }, null, 2)}\n`;
}

/** Names the invalid field as the file does, if `error` is from the record's schema. */
function classifyDecodeError(error: unknown, readableFields: object): FileProblem {
  const [name, ...subpath] = error instanceof ZodError ? error.issues[0].path : [];
  if (name === undefined) return { problem: 'impossibleSession' };
  const root =
    name in readableFields ? [name === 'preset' ? 'presetSnapshot' : name] : ['restore', name];
  return { problem: 'invalidField', fieldPath: [...root, ...subpath].join('.') };
}

/** Refuses a file whose readable fields are not the ones that its `restore` data gives. */
export function parseSessionFile(
  value: Readonly<Record<string, unknown>>,
): FileContent | FileProblem {
  const file = normalizeTimestamps(value);
  const { id, type, presetSnapshot: preset, label, notes, startedAt, endedAt, restore } = file;
  if (!isJsonObject(restore)) return { problem: 'invalidField', fieldPath: 'restore' };
  if (isNewerSessionEntry(restore)) return { problem: 'newerVersion' };
  if (typeof id !== 'string' || !RECORD_ID_PATTERN.test(id)) {
    return { problem: 'invalidField', fieldPath: 'id' };
  }

  const readableFields = { id, type, preset, label, notes, startedAt, endedAt };
  const entry = { ...restore, ...readableFields };
  try {
    const fieldPath = findDifferingPath(createReadableSession(decodeSession(id, entry)), file);
    if (fieldPath !== null) return { problem: 'inconsistentField', fieldPath };
  } catch (error) {
    return classifyDecodeError(error, readableFields);
  }

  const activeSessionId = endedAt === null ? id : null;
  return { settings: {}, presets: [], ranges: [], activeSessionId, sessions: [entry] };
}
