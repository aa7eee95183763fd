import type { Session } from '@/engine/session/session';

import { decodeSession, encodeSession } from '../sessionRecord';
import { FILE_FORMAT_VERSION, SESSION_FILE_FORMAT } from './fileFormat';
import { createReadableSession } from './readableSession';

/** `restore` is the stored record without the fields that the readable part holds verbatim. */
export function serializeSessionFile(session: Session): string {
  const record = encodeSession(session);
  const { type, preset, label, notes, startedAt, endedAt, ...restore } = record;
  // The readable part is derived from the record, as an import derives it, so the two agree.
  const readableSession = createReadableSession(decodeSession(session.id, record));
  const header = { format: SESSION_FILE_FORMAT, version: FILE_FORMAT_VERSION };
  return `${JSON.stringify({ ...header, ...readableSession, restore }, null, 2)}\n`;
}
